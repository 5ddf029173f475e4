import { cva, type VariantProps } from 'class-variance-authority';
import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

const MAX_FONT_SCALE = 2;
const MAX_DISPLAY_FONT_SCALE = 1.3;

const getTextClasses = cva('text-foreground', {
  variants: {
    variant: {
      body: 'font-normal text-base',
      label: 'font-semibold text-base',
      caption: 'font-normal text-sm text-muted-foreground',
      overline: 'font-semibold text-xs uppercase tracking-[0.6px] text-muted-foreground',
      heading: 'font-semibold text-lg',
      title: 'font-semibold text-xl',
      figure: 'font-display text-[26px]',
      wordmark: 'font-display-italic text-[52px] uppercase',
    },
  },
});

type TextProps = ComponentProps<typeof NativeText> & VariantProps<typeof getTextClasses>;

/**
 * Inside a fixed height, use a size such as `text-[13px]`, which sets no line height. Android scales
 * a line height past `maxFontSizeMultiplier`, and iOS cannot shrink it for `adjustsFontSizeToFit`.
 */
export function Text({ variant = 'body', className, ...props }: TextProps): ReactElement {
  const isDisplayVariant = variant === 'figure' || variant === 'wordmark';
  return (
    <NativeText
      className={mergeClasses(getTextClasses({ variant }), className)}
      maxFontSizeMultiplier={isDisplayVariant ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
    />
  );
}
