import { InteractionManager } from 'react-native';

// With no deadline a list adds rows only in idle time, and Chromium may give none while a wheel turns.
InteractionManager.setDeadline(16);

// A browser draws rows on the thread that also answers keys, so it takes fewer and more often.
export const PACE = {
  windowSize: 3,
  maxToRenderPerBatch: 2,
  updateCellsBatchingPeriod: 4,
  scrollEventThrottle: 8,
};
