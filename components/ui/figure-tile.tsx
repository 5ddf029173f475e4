import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout } from '@/lib/hooks/layout/useIsNarrowLayout';

import { Card, PressableCard } from './card';
import { Icon } from './icon';
import { Text } from './text';

interface FigureTileProps {
  label: string;
  value: string;
  onPress?: () => void;
}

/** Grows to share a wrapping row with other tiles. */
export function FigureTile({ label, value, onPress }: FigureTileProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const cardProps = {
    'aria-label': `${label}: ${value}`,
    className: isNarrow ? 'grow px-2.5 py-2.5' : 'grow px-3 py-2.5',
  };
  const content = (
    <>
      <View className="flex-row items-center justify-between">
        <Text variant="figure" className="text-[28px] leading-[34px]">
          {value}
        </Text>
        {onPress && <Icon as={ChevronRight} color="mutedForeground" size={16} />}
      </View>
      <Text variant="caption" className={isNarrow ? 'text-xs' : 'text-sm'}>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <PressableCard {...cardProps} onPress={onPress}>
      {content}
    </PressableCard>
  ) : (
    <Card {...cardProps} accessible>
      {content}
    </Card>
  );
}
