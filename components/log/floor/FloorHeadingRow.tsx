import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useSettings } from '@/lib/hooks/useSettings';
import { OUTCOMES } from '@/types/outcome';

import { NAME_COLUMN_CLASS } from './FloorRow';

export function FloorHeadingRow({ roundNumber }: { roundNumber: number }): ReactElement {
  const { labels } = useSettings();
  return (
    <View className="min-h-9 flex-row items-center gap-1.5 px-4 py-1">
      <Text
        role="heading"
        variant="overline"
        className={NAME_COLUMN_CLASS}
        maxFontSizeMultiplier={1.2}
      >
        Round {roundNumber}
      </Text>
      {OUTCOMES.map((outcome) => (
        <Text
          key={outcome}
          aria-hidden
          variant="caption"
          className="min-w-0 flex-1 text-center text-[11px] leading-[13px]"
          maxFontSizeMultiplier={1}
        >
          {labels[outcome]}
        </Text>
      ))}
    </View>
  );
}
