const sharedColors = {
  primary: '#7c3aed',
  primaryForeground: '#ffffff',
  destructiveFill: '#be123c',
  hitFill: '#34d399',
  bobbleFill: '#fcd34d',
  buildingFallFill: '#fb923c',
  majorFallFill: '#fb6480',
  /** Text and icons on an outcome fill. */
  outcomeForeground: '#09090b',
};

const lightColors = {
  ...sharedColors,
  background: '#f7f7f9',
  card: '#ffffff',
  muted: '#ececf0',
  border: '#e1e1e6',
  foreground: '#09090b',
  mutedForeground: '#62626c',
  accent: '#6d28d9',
  selected: '#f0eaff',
  destructive: '#be123c',
  hit: '#047857',
  bobble: '#955a06',
  buildingFall: '#b93d0b',
  majorFall: '#be123c',
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...sharedColors,
  background: '#09090b',
  card: '#141419',
  muted: '#232329',
  border: '#2a2a31',
  foreground: '#fafafa',
  mutedForeground: '#a1a1aa',
  accent: '#b69cff',
  selected: '#221741',
  destructive: sharedColors.majorFallFill,
  hit: sharedColors.hitFill,
  bobble: sharedColors.bobbleFill,
  buildingFall: sharedColors.buildingFallFill,
  majorFall: sharedColors.majorFallFill,
};

/** Each token is also a Tailwind colour in kebab case: `hitFill` is `bg-hit-fill`. */
export const colorsByScheme = { light: lightColors, dark: darkColors };

/** One family a weight, because Android replaces a synthetic bold with the system font. */
export const fontFamilies = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  display: 'BarlowCondensed_700Bold',
  displayItalic: 'BarlowCondensed_700Bold_Italic',
};
