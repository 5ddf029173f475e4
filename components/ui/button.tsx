import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { ColorToken } from '@/lib/theme/tokens';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { Icon } from './icon';
import { Text } from './text';

const CONTENT_COLORS = {
  primary: 'primaryForeground',
  secondary: 'foreground',
  destructive: 'primaryForeground',
  link: 'accent',
  'destructive-link': 'destructive',
} satisfies Record<string, ColorToken>;

const getButtonClasses = cva('flex-row items-center justify-center active:opacity-70', {
  variants: {
    size: {
      regular: 'min-h-[52px] gap-2 rounded-[14px] px-4 py-2',
      compact: 'min-h-11 min-w-11 gap-1.5 rounded-xl px-3 py-1',
    },
    variant: {
      primary: 'bg-primary',
      secondary: 'bg-muted',
      destructive: 'bg-destructive-fill',
      link: 'px-0',
      'destructive-link': 'px-0',
    },
    disabled: { true: 'opacity-40' },
  },
});

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'compact';
  /** Shows a spinner in place of the icon and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  loading = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const colorToken = CONTENT_COLORS[variant];
  const color = useThemeColors()[colorToken];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      className={mergeClasses(getButtonClasses({ size, variant, disabled }), className)}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={color} />}
      {!loading && icon && (
        <Icon as={icon} color={colorToken} size={size === 'regular' ? 20 : 18} />
      )}
      <Text
        variant="label"
        className={mergeClasses('shrink text-center', size === 'regular' && 'text-[16px]')}
        style={{ color }}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Pressable>
  );
}
