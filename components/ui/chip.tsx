import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

import { Icon } from './icon';
import { Text } from './text';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  selected?: boolean;
}

export function Chip({ label, icon, selected, className, ...props }: ChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      className={mergeClasses(
        'min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full active:opacity-70',
        selected
          ? 'border-2 border-accent bg-selected px-[15px]'
          : 'border border-border bg-card px-4',
        className,
      )}
      {...props}
    >
      {icon && <Icon as={icon} color="accent" size={16} />}
      <Text variant="label" className="shrink" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Pressable>
  );
}
