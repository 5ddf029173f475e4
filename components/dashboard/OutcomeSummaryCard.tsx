import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { HitRate } from '@/components/ui/hit-rate';
import { OutcomeBar } from '@/components/ui/outcome-bar';
import { OutcomeIcon } from '@/components/ui/outcome-icon';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/lib/hooks/stats/useIsNarrowLayout';
import { useSettings } from '@/lib/hooks/useSettings';
import { countReps, getHitRate } from '@/lib/stats/outcomeCounts';
import { formatCount, formatNumber, formatOutcomeCount } from '@/lib/text/format';
import { OUTCOMES, type OutcomeCounts } from '@/types/outcome';

/** The total length of the four labels that fits in one row. */
const MAX_ROW_CHARACTER_COUNT = 34;

function OutcomeCountList({ counts }: { counts: OutcomeCounts }): ReactElement {
  const { labels } = useSettings();
  const isNarrow = useIsNarrowLayout();
  const hasTwoRows = isNarrow || Object.values(labels).join('').length > MAX_ROW_CHARACTER_COUNT;
  return (
    <View className="flex-row flex-wrap justify-between gap-y-2">
      {OUTCOMES.map((outcome) => (
        <View
          key={outcome}
          accessible
          aria-label={`${labels[outcome]}: ${formatNumber(counts[outcome])}`}
          className={hasTwoRows ? 'w-1/2 pr-2' : undefined}
        >
          <View className="flex-row items-center gap-1">
            <OutcomeIcon outcome={outcome} size={16} />
            <Text variant="figure" className="text-[24px] leading-[29px]">
              {formatNumber(counts[outcome])}
            </Text>
          </View>
          <Text variant="caption">{labels[outcome]}</Text>
        </View>
      ))}
    </View>
  );
}

interface OutcomeSummaryCardProps {
  title: string;
  counts: OutcomeCounts;
}

export function OutcomeSummaryCard({ title, counts }: OutcomeSummaryCardProps): ReactElement {
  const { labels } = useSettings();
  const repCount = countReps(counts);
  const hits = formatOutcomeCount(counts.hit, 'hit', labels);
  return (
    <Card className="gap-3 pt-1">
      <View className="flex-row items-end gap-3">
        <HitRate value={getHitRate(counts)} size="hero" className="-mb-2" />
        <View className="flex-1 pt-3">
          <Text variant="label" className="text-right" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text variant="caption" className="text-right" maxFontSizeMultiplier={1.4}>
            {repCount === 0 ? 'No reps' : `${hits} in ${formatCount(repCount, 'rep')}`}
          </Text>
        </View>
      </View>
      <OutcomeBar counts={counts} className="h-2.5" />
      {repCount > 0 && <OutcomeCountList counts={counts} />}
    </Card>
  );
}
