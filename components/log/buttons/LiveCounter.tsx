import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLogLayout } from '@/components/log/useLogLayout';
import { HitRate } from '@/components/ui/hit-rate';
import { Text } from '@/components/ui/text';
import { useSettings } from '@/lib/hooks/useSettings';
import { countReps, getHitRate } from '@/lib/stats/outcomeCounts';
import { formatCount, formatOutcomeCount } from '@/lib/text/format';
import type { OutcomeCounts } from '@/types/outcome';

interface LiveCounterProps {
  name: string;
  counts: OutcomeCounts;
}

export function LiveCounter({ name, counts }: LiveCounterProps): ReactElement {
  const { labels } = useSettings();
  const { isCompact } = useLogLayout();
  const hitRate = getHitRate(counts);
  const repsText = formatCount(countReps(counts), 'rep');
  const hitsText = formatOutcomeCount(counts.hit, 'hit', labels);
  const hitRateText = hitRate === null ? 'no hit rate yet' : `${hitRate}%`;

  return (
    <View
      accessible
      role="summary"
      aria-label={`${name} this session: ${repsText}, ${hitsText}, ${hitRateText}`}
      className="flex-1 flex-row items-center gap-2.5"
    >
      <HitRate value={hitRate} size={isCompact ? 'medium' : 'large'} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {repsText} · {hitsText}
        </Text>
      </View>
    </View>
  );
}
