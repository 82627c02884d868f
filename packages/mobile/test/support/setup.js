import { Platform } from 'react-native';

// For the packages that Babel does not read.
Object.assign(process.env, { EXPO_OS: Platform.OS });

// React takes a stack trace for each element and jest-expo for each module. Jest's have 100 frames.
Error.stackTraceLimit = 12;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-image', () => {
  const { Image: NativeImage } = require('react-native');
  const Image = (props) => <NativeImage {...props} />;
  return {
    Image: Object.assign(Image, { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }),
  };
});

jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'en' }];
  const getLocales = jest.fn(() => locales);
  return {
    getLocales,
    useLocales: getLocales,
    getCalendars: jest.fn(() => [{ timeZone: 'Europe/Bucharest' }]),
  };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// Reanimated takes longer to load than all the rest, and its gestures need a device.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('../../src/components/Zoomable', () => ({ Zoomable: 'Zoomable' }));

jest.mock('../../src/lib/live-updates', () => ({ followChanges: () => () => {} }));

// Jest has no require.context.
jest.mock('../../locales', () => ({
  LOCALE_FILES: require('./locale-files').readLocaleFiles('mobile'),
}));
