import { useWindowDimensions } from 'react-native';

/** Whether a small phone or large text leaves less than the `room` that a layout needs. */
export function useIsCramped(room = 335) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < room;
}

/** Whether the text is so large that nothing else fits beside a word. */
export const useHasLargeText = () => useIsCramped(280);
