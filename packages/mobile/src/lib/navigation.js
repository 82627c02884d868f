import { router } from 'expo-router';

/** Goes back, or to `fallback` from a screen that was opened by its link. */
export const leaveScreen = (fallback = '/') =>
  router.canGoBack() ? router.back() : router.replace(fallback);
