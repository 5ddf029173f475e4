import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Delta } from '@/lib/stats/trend';
import { useThemeColors } from '@/lib/theme/useThemeColors';

const POSITIVE = { icon: ArrowUp, color: 'hit', sign: '+' } as const;
const NEGATIVE = { icon: ArrowDown, color: 'majorFall', sign: '−' } as const;
const ZERO = { icon: ArrowRight, color: 'mutedForeground', sign: '' } as const;

export function DeltaIndicator({ delta }: { delta: Delta }): ReactElement | null {
  const colors = useThemeColors();
  if (delta === null) return null;
  if (delta === 'new') return <Badge label="new" className="px-2 py-0.5" />;

  const nonZeroStyle = delta > 0 ? POSITIVE : NEGATIVE;
  const { icon, color, sign } = delta === 0 ? ZERO : nonZeroStyle;
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon as={icon} color={color} size={14} />
      <Text className="font-semibold text-sm" style={{ color: colors[color] }}>
        {`${sign}${Math.abs(delta)}`}
      </Text>
    </View>
  );
}
