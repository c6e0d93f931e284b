const shared = { moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' } };
const PLAIN_TESTS = ['<rootDir>/{lib,test/project}/**/*.test.ts', '<rootDir>/device/httpRateSource.test.ts'];

/** Packages that ship JSX or ES modules. */
const TRANSFORMED =
  '(jest-)?react-native|@react-native|expo|@expo|reanimated-color-picker|standard-navigation';

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [
    '<rootDir>/{components,device,state,test/app}/**/*.test.{ts,tsx}',
    '!**/httpRateSource.test.ts',
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

module.exports = {
  // The first run compiles React Native inside a test.
  testTimeout: 180_000,
  projects: [
    { ...shared, displayName: 'rules', testEnvironment: 'node', testMatch: PLAIN_TESTS },
    phone('ios'),
    phone('android'),
  ],
};
