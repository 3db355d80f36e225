const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** App layers from top to bottom. A directory may import only from the layers below its own. */
const APP_LAYERS = [
  ['index.ts'],
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['store'],
  ['services'],
  ['utils'],
  ['theme', 'constants', 'locales', 'assets'],
  ['domain'],
];

const importZones = [
  ...APP_LAYERS.map((layer, index) => ({
    target: layer,
    from: ['test', 'dev', 'server', ...APP_LAYERS.slice(0, index).flat()],
  })),
  { target: 'server', from: ['test', 'dev', ...APP_LAYERS.slice(0, -1).flat()] },
  { target: 'dev', from: 'test' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', '**/test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // These rules parse every imported package to repeat checks that tsc already makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
  { files: ['**/*.js', '**/*.cjs'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
