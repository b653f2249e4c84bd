const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');
const {withNativeWind} = require('nativewind/metro');

const rootPattern = __dirname.replace(/\W/g, '\\$&');
const defaultConfig = getDefaultConfig(__dirname);

const baseConfig = mergeConfig(defaultConfig, {
  // Cached modules hold absolute paths and .env values, so two checkouts must
  // not share entries of the machine-wide cache.
  cacheVersion: __dirname,
  resolver: {
    // Metro need not crawl the benchmarks' packages and built shops.
    blockList: [
      defaultConfig.resolver.blockList,
      new RegExp(`^${rootPattern}/(out/)?bench/`),
    ],
    // @hookform/resolvers requires the CommonJS build of react-hook-form, which
    // would be bundled beside the ES module that the app imports.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        moduleName === 'react-hook-form'
          ? {...context, isESMImport: true}
          : context,
        moduleName,
        platform,
      ),
  },
});

const styledConfig = withNativeWind(baseConfig, {
  input: './global.css',
  inlineRem: 16,
});

// Adds the debug id that matches a crash report to its source map.
module.exports = withSentryConfig(styledConfig, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
