const { light, dark } = require('./src/theme/colors.json');
const { version } = require('./package.json');

const APP_ID = 'ro.ograda.app';
const LANGUAGES = ['ro', 'en', 'ru', 'de'];
const { PUBLIC_URL, GOOGLE_MAPS_API_KEY, APPLE_TEAM_ID, BUILD_NUMBER = '1' } = process.env;

// Phones open only https links in an app.
const linkHost = PUBLIC_URL?.startsWith('https://') ? new URL(PUBLIC_URL).hostname : undefined;
const promptsIn = (language) => require(`./locales/${language}/permissions.json`);
const prompts = promptsIn('en');

// Expo's template and the libraries under its modules ask for these, and the app uses none.
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // A number on the app's icon, for each make of launcher.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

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
    appleTeamId: APPLE_TEAM_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkHost && [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // The offline cache holds neighbours' names and plates.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: light.brand,
    },
    blockedPermissions: UNUSED_PERMISSIONS,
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
        // Never shown. The module links Core Motion, so the App Store refuses a build without it.
        motionUsagePermission: prompts.NSMotionUsageDescription,
      },
    ],
  ],
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
};
