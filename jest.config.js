// A zone behind UTC, with DST, exposes code that confuses local and UTC dates.
process.env.TZ = 'America/New_York';

const PACKAGES_TO_TRANSFORM = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'react-freeze',
  '@gorhom',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  resolver: '<rootDir>/test-support/resolver.js',
  // Jest matches the wrong one of chrono-node's two subpath patterns.
  moduleNameMapper: {
    '^chrono-node/(en|es|ru)$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1/index.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test-support/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')})/)`],
};
