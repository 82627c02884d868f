import { useWindowDimensions } from 'react-native';

const ROOMY_FROM = 375;

/** Whether a small phone or large text leaves no room for things side by side. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_FROM;
}
