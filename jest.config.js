const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'd3-',
  'internmap',
  'standard-navigation',
];

const sharedConfig = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1', '^~watch/(.*)$': '<rootDir>/watch/src/$1' },
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

module.exports = {
  // The first UI test of a cold run also waits for Babel to transform React Native.
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: 'unit', testMatch: ['**/*.spec.ts'] },
    {
      ...sharedConfig,
      displayName: 'ui',
      testMatch: ['**/*.spec.tsx'],
      fakeTimers: { enableGlobally: true },
      preset: 'jest-expo/android',
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/support/setupUi.ts'],
    },
  ],
};
