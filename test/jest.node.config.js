/** Tests that need no React Native runtime: domain, utils, store, server and dev scripts. */
module.exports = {
  rootDir: '..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/native/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.tsx?$': ['babel-jest', { caller: { name: 'jest', isServer: true, preserveEnvVars: true } }],
  },
  testTimeout: 60_000,
};
