const {mergeConfig} = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

// A debug build always requests /index.bundle. This serves it the entry in
// this directory; every module resolves as it does for the shipped entry.
module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(
        /^(https?:\/\/[^/]+)?\/index\.(bundle|map)/,
        '$1/dev/phone/index.$2',
      ),
  },
});
