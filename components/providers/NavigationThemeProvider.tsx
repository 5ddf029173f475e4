import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { useThemeColors } from '@/lib/theme/useThemeColors';

/** Gives the navigators the app's colours, which show behind screens during transitions. */
export function NavigationThemeProvider({ children }: PropsWithChildren): ReactElement {
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = useThemeColors();
  const theme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background, card: background } }),
    [baseTheme, background],
  );
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
