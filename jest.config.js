const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  // The first render in a file compiles React Native's lazily loaded modules.
  testTimeout: 60_000,
};
