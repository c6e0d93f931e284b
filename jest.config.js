const shared = { moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' } };
const PLAIN_TESTS = ['<rootDir>/{lib,test/project}/**/*.test.ts', '<rootDir>/device/httpRateSource.test.ts'];

/** Packages that ship JSX or ES modules. */
const TRANSFORMED =
  '(jest-)?react-native|@react-native|expo|@expo|reanimated-color-picker|standard-navigation';

const phone = (platform, testMatch) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [testMatch, '!**/httpRateSource.test.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

module.exports = {
  // The first run compiles React Native inside a test.
  testTimeout: 180_000,
  maxWorkers: 2,
  projects: [
    { ...shared, displayName: 'rules', testEnvironment: 'node', testMatch: PLAIN_TESTS },
    phone('android', '<rootDir>/{device,state,test/app}/**/*.test.{ts,tsx}'),
    // Only these depend on the platform. Between them they draw every tab.
    phone('ios', '<rootDir>/{device/speech/*,test/app/{calculator,keypad,phone,readout}}.test.{ts,tsx}'),
  ],
};
