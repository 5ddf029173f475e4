import { useColorScheme } from 'react-native';

import { colorsByScheme, type ThemeColors } from './tokens';

/** The current scheme's colours, for SVG and other props that take no class name. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? colorsByScheme.dark : colorsByScheme.light;
}
