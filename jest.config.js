// A zone with daylight saving, away from UTC, exposes code that confuses an instant with a local date.
process.env.TZ = 'America/Los_Angeles';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@noble',
  'color',
  'immer',
  'react-error-boundary',
  'react-redux',
  'rn-swipe-button',
  'uuid',
  'yaml',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // With an empty cache, the first screen test waits for Babel to transform React Native.
  testTimeout: 120_000,
};
