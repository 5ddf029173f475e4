import { cva, type VariantProps } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { ColorToken } from '@/lib/theme/tokens';

import { Icon } from './icon';

const getIconButtonClasses = cva(
  'h-11 w-11 items-center justify-center rounded-xl active:opacity-60',
  {
    variants: { variant: { filled: 'bg-muted' } },
  },
);

interface IconButtonProps
  extends Omit<PressableProps, 'children'>, VariantProps<typeof getIconButtonClasses> {
  icon: LucideIcon;
  /** The accessibility label; it is not drawn. */
  label: string;
  color?: ColorToken;
}

export function IconButton({
  icon,
  label,
  color,
  variant,
  disabled,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={mergeClasses(
        getIconButtonClasses({ variant }),
        disabled && 'opacity-30',
        className,
      )}
      {...props}
    >
      <Icon as={icon} color={color} size={22} />
    </Pressable>
  );
}
