import { useColorScheme } from 'react-native';
import colors from './colors.json';

export { useHasLargeText, useIsCramped, useIsWide } from './room';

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
