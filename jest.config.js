const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'nativewind',
];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  // The Jest resolver of React Native ignores package exports.
  '^chrono-node/en$': require.resolve('chrono-node/en'),
};

/** Screens and device implementations run once per phone platform. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/services/device/*.test.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setupLog.ts',
      '<rootDir>/test/support/setupPhone.ts',
    ],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    moduleNameMapper,
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupLog.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/services/device/'],
      moduleNameMapper,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
