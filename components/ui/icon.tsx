import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme/tokens';
import { useThemeColors } from '@/lib/theme/useThemeColors';

interface IconProps {
  as: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon; the control or text beside it carries the accessibility label. */
export function Icon({
  as: Glyph,
  color = 'foreground',
  size = 20,
  strokeWidth,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
