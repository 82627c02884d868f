/** The API's address. A browser with none set finds it under the page's own origin. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL || ownOriginApi()).replace(/\/+$/, '');

export const SENTRY_DSN = process.env.EXPO_PUBLIC_SENTRY_DSN;

function ownOriginApi() {
  if (process.env.EXPO_OS !== 'web') throw new Error('Set EXPO_PUBLIC_API_URL to build the app.');
  return `${window.location.origin}/api`;
}
