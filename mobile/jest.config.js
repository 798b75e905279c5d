const ES_MODULE_PACKAGES = [
  '@expo',
  '@react-native',
  '@reduxjs/toolkit',
  'expo',
  'immer',
  'nativewind',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ['<rootDir>/dev/testing/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpTests.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/dev/testing/emptyStylesheet.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also compiles the screens that it opens.
  testTimeout: 120_000,
};
