const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry/react-native',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
];

function projectFor(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/no-styles.js' },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  };
}

process.env.EXPO_PUBLIC_API_URL = 'https://ograda.test/api';

// The first test of a run also waits while Babel reads the whole app.
module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(projectFor) };
