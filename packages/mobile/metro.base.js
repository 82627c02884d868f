const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

/** Metro's settings for an Expo project that runs this app. */
exports.metroConfigFor = (projectRoot) => {
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  // The browser's QR decoder ships with the app.
  config.resolver.assetExts.push('wasm');

  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
