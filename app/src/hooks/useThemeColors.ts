import { useColorScheme } from 'react-native';

import { COLORS, type ThemeColors } from '../config/theme';

/** Returns the raw colors of the current scheme, for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
}
