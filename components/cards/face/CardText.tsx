import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { PLATE_TEXT_COLOR } from '@/components/cards/face/finishes';
import { fontFamilies } from '@/lib/theme/tokens';

const VARIANT_STYLES = {
  display: (size) => ({
    fontFamily: fontFamilies.displayItalic,
    lineHeight: size * 1.2,
    textTransform: 'uppercase',
    // The last italic glyph overhangs its advance width, and would be clipped without padding.
    paddingRight: size * 0.1,
  }),
  label: (size) => ({
    fontFamily: fontFamilies.semibold,
    lineHeight: size * 1.3,
    letterSpacing: size * 0.08,
    textTransform: 'uppercase',
  }),
  body: (size) => ({ fontFamily: fontFamilies.medium, lineHeight: size * 1.3 }),
} satisfies Record<string, (size: number) => TextStyle>;

interface CardTextProps extends TextProps {
  variant?: keyof typeof VARIANT_STYLES;
  size: number;
  color?: string;
}

/** Text that is part of the artwork: it scales with the card and ignores the system font size. */
export function CardText({
  variant = 'body',
  size,
  color = PLATE_TEXT_COLOR,
  style,
  ...props
}: CardTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      style={[
        { fontSize: size, color, includeFontPadding: false },
        VARIANT_STYLES[variant](size),
        style,
      ]}
      {...props}
    />
  );
}
