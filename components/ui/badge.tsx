import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { ColorToken } from '@/lib/theme/tokens';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps extends ViewProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorToken;
}

export function Badge({
  label,
  icon,
  color = 'mutedForeground',
  className,
  ...props
}: BadgeProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-1 rounded-full bg-muted px-2.5 py-1',
        className,
      )}
      {...props}
    >
      {icon && <Icon as={icon} color={color} size={14} />}
      <Text
        className="shrink font-semibold text-xs"
        style={{ color: colors[color] }}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </View>
  );
}
