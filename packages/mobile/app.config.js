const { light, dark } = require('./src/theme/colors.json');
const { version } = require('./package.json');

const APP_ID = 'ro.ograda.app';
const LANGUAGES = ['ro', 'en', 'ru', 'de'];
const { PUBLIC_URL, GOOGLE_MAPS_API_KEY } = process.env;

// Phones open only https links in an app.
const linkHost = PUBLIC_URL?.startsWith('https://') ? new URL(PUBLIC_URL).hostname : undefined;
const promptsIn = (language) => require(`./locales/${language}/permissions.json`);
const prompts = promptsIn('en');

module.exports = {
  name: 'Ograda',
  slug: 'ograda',
  scheme: 'ograda',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((code) => [code, { ios: promptsIn(code) }])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkHost && [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // The offline cache holds neighbours' names and plates.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: light.brand,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: linkHost, pathPrefix: '/join/' }],
      },
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    '@sentry/react-native/expo',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: light.brand }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 96,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: prompts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: prompts.NSCameraUsageDescription,
        photosPermission: prompts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
};
