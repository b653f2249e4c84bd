const {mergeConfig} = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

// React Native's start-up module needs native modules, which the CLI lacks.
module.exports = mergeConfig(appConfig, {
  serializer: {getModulesRunBeforeMainModule: () => []},
});
