import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** Whether there is room for a sidebar and tables, at the device's text size. */
export function useIsWide() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) >= WIDE_FROM;
}

/** Whether a small phone or large text leaves less than the `room` that a layout needs. */
export function useIsCramped(room = 335) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < room;
}

/** Whether the text is so large that nothing else fits beside a word. */
export const useHasLargeText = () => useIsCramped(280);
