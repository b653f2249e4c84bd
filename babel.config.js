const {version: babelRuntimeVersion} = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Without the version, Babel copies its newer helpers into every module.
    [
      'module:@react-native/babel-preset',
      {enableBabelRuntime: babelRuntimeVersion},
    ],
    // This also adds the worklets plugin.
    'nativewind/babel',
  ],
  plugins: [
    // zod 4 uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    ['module:react-native-dotenv', {moduleName: '@env', quiet: true}],
  ],
};
