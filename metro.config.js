const {getDefaultConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');
const {withNativeWind} = require('nativewind/metro');

const styledConfig = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
});

// Adds the debug id that matches a crash report to its source map.
module.exports = withSentryConfig(styledConfig, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
