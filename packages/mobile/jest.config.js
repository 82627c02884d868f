const path = require('node:path');

// Babel takes most of a cold run, so it reads only the packages that Node cannot run as they are.
const UNTRANSPILED = [
  'react-native/(?!Libraries/Renderer/implementations)',
  'react-native-(css-interop/dist/doctor|otp-textinput|qrcode-svg|toast-message)',
  'react-native-[^/]+/(src|jest)',
  '@react-native',
  'expo(?!-router/build|/virtual/streams)',
  '@expo',
  'standard-navigation',
];

const LUCIDE_FOR_NODE = path.dirname(require.resolve('lucide-react-native/icons/x'));

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  moduleNameMapper: {
    // With no styles, `className` stays a plain prop.
    '\\.css$': '<rootDir>/test/support/nothing.js',
    // The router's toolbars, which the app does not draw, would take a third of each file's time.
    '^@expo/ui/': '<rootDir>/test/support/nothing.js',
    '^lucide-react-native/icons/(.*)': path.join(LUCIDE_FOR_NODE, '$1'),
  },
  // Told the phone's engine, as Metro tells it, Babel leaves modern syntax as it is.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
});

process.env.EXPO_PUBLIC_API_URL = 'https://ograda.test/api';

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // Left alone, Jest would use one core of two.
  maxWorkers: 2,
  // The first test of a run also waits while Babel reads the whole app.
  testTimeout: 120_000,
};
