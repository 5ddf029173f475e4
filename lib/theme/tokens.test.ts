import { colorsByScheme } from './tokens';

const WCAG_AA_CONTRAST_RATIO = 4.5;

function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['background', 'card', 'muted', 'selected'];

const SURFACES_BY_TEXT_TOKEN = {
  foreground: SURFACES,
  mutedForeground: SURFACES,
  accent: SURFACES,
  destructive: SURFACES,
  hit: SURFACES,
  bobble: SURFACES,
  buildingFall: SURFACES,
  majorFall: SURFACES,
  primaryForeground: ['primary', 'destructiveFill'],
  outcomeForeground: ['hitFill', 'bobbleFill', 'buildingFallFill', 'majorFallFill'],
};

describe.each(Object.entries(colorsByScheme))('the %s scheme', (_scheme, colors) => {
  it.each(Object.entries(SURFACES_BY_TEXT_TOKEN))(
    'gives %s text WCAG AA contrast',
    (textToken, surfaces) => {
      const lowContrastSurfaces = surfaces.filter(
        (surface) => getContrastRatio(colors[textToken], colors[surface]) < WCAG_AA_CONTRAST_RATIO,
      );
      expect(lowContrastSurfaces).toEqual([]);
    },
  );
});
