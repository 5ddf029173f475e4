import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { countReps, getHitRate } from '@/lib/stats/outcomeCounts';
import { MIN_RANKED_REP_COUNT } from '@/lib/stats/ranking';
import { formatCount, formatHitRate } from '@/lib/text/format';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { OutcomeCounts } from '@/types/outcome';

const HIGH_HIT_RATE = 80;
const MEDIUM_HIT_RATE = 60;

const LEVELS = {
  high: { label: `${HIGH_HIT_RATE}%+`, fill: 'bg-primary', text: 'text-primary-foreground' },
  medium: { label: `${MEDIUM_HIT_RATE}%+`, fill: 'bg-primary/40', text: 'text-foreground' },
  low: { label: `Under ${MEDIUM_HIT_RATE}%`, fill: 'bg-primary/10', text: 'text-foreground' },
  unranked: {
    label: 'Needs reps',
    fill: 'border border-dashed border-muted-foreground/40',
    text: 'text-muted-foreground',
  },
};

function getLevelName(hitRate: number | null, repCount: number): keyof typeof LEVELS {
  if (hitRate === null || repCount < MIN_RANKED_REP_COUNT) return 'unranked';
  if (hitRate >= HIGH_HIT_RATE) return 'high';
  return hitRate >= MEDIUM_HIT_RATE ? 'medium' : 'low';
}

interface HeatmapCellProps {
  /** Names the row and the column for a screen reader. */
  label: string;
  counts: OutcomeCounts;
}

export function HeatmapCell({ label, counts }: HeatmapCellProps): ReactElement {
  const hitRate = getHitRate(counts);
  const repCount = countReps(counts);
  const { fill, text } = LEVELS[getLevelName(hitRate, repCount)];
  const figures =
    repCount === 0 ? 'no reps' : `${formatHitRate(hitRate)} of ${formatCount(repCount, 'rep')}`;
  return (
    <View
      accessible
      aria-label={`${label}: ${figures}`}
      className={mergeClasses('min-h-11 items-center justify-center rounded-[10px]', fill)}
    >
      <Text variant="figure" className={mergeClasses('text-[20px]', text)}>
        {hitRate ?? '—'}
      </Text>
    </View>
  );
}

export function HeatmapLegend(): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1">
      {Object.values(LEVELS).map(({ label, fill }) => (
        <View key={label} className="flex-row items-center gap-1">
          <View className={mergeClasses('h-3 w-3 rounded', fill)} />
          <Text variant="caption" className="text-xs">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
