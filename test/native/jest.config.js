module.exports = {
  displayName: 'native',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|standard-navigation|nativewind|@shopify|uuid|@?firebase|immer|react-redux|@reduxjs|@exodus|@noble|@point-of-sale|@sentry|react-error-boundary))',
  ],
};
