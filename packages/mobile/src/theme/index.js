import { useColorScheme, useWindowDimensions } from 'react-native';
import colors from './colors.json';

const WIDE_FROM = 900;

export const FONT_FILES = {
  'Manrope-Light': require('../../assets/fonts/Manrope-Light.ttf'),
  'Manrope-Medium': require('../../assets/fonts/Manrope-Medium.ttf'),
  'Manrope-SemiBold': require('../../assets/fonts/Manrope-SemiBold.ttf'),
  'Manrope-Bold': require('../../assets/fonts/Manrope-Bold.ttf'),
};

/** The colours of what is printed, whatever the device's appearance. */
export const PRINT_COLORS = colors.light;

/** The tokens as values, for a prop that takes no class. */
export const useColors = () => (useColorScheme() === 'dark' ? colors.dark : colors.light);

/** Whether there is room for a sidebar and tables, at the device's text size. */
export function useIsWide() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) >= WIDE_FROM;
}
