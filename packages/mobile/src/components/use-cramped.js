import { useWindowDimensions } from 'react-native';

/** Whether a small phone or large text leaves less than the `room` that a layout needs. */
export function useIsCramped(room = 350) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < room;
}
