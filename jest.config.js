const { transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

// Published as ES modules or JSX, and missing from the preset's list of packages to transform.
const UNTRANSPILED_PACKAGES =
  'uilib-native|react-redux|@reduxjs|immer|arktype|arkregex|@ark|memoize-one';

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  clearMocks: true,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
  ),
  // The first test of a run also waits for Babel to transform the routes.
  testTimeout: 180_000,
};
