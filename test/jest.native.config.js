/** Name prefixes of the packages that ship ES modules, Flow or JSX. */
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  '@native-html',
  'stringify-entities',
  'character-entities',
  'uuid',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  // Babel applies the React Compiler only when it is called as Metro calls it.
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: `${__dirname}/..`,
    testMatch: ['<rootDir>/test/native/*.test.ts?(x)'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Metro resolves this subpath by its "react-native" field, which Jest ignores.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/test/native/support/mockNativeModules.ts'],
    transform: { ...transform, '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
    clearMocks: true,
  };
}

/** Runs each test under both of jest-expo's phone presets. */
module.exports = {
  rootDir: '..',
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 240_000,
};
