module.exports = {
  displayName: 'native',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  testEnvironmentOptions: {customExportConditions: ['require', 'react-native']},
  resolver: 'react-native-reanimated/jest/resolver',
  globalSetup: '<rootDir>/test/native/compile-styles.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/native/setup.js',
  ],
  transform: {
    // These load their libraries with import(), which Jest's CommonJS runtime lacks.
    '/src/(domain/import|screens/dashboard|services/spreadsheet)/': [
      'babel-jest',
      {plugins: ['@babel/plugin-transform-dynamic-import']},
    ],
    '\\.mjs$': 'babel-jest',
    '\\.css$': '<rootDir>/test/native/css-transformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|standard-navigation|nativewind|@shopify|uuid|@?firebase|immer|react-redux|@reduxjs|@exodus|@noble|@point-of-sale|@sentry|react-error-boundary))',
  ],
};
