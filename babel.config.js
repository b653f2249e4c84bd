module.exports = {
  // nativewind/babel also adds the worklets plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod 4 uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    ['module:react-native-dotenv', {moduleName: '@env', quiet: true}],
  ],
};
