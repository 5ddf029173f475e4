import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { HitRate } from '@/components/ui/hit-rate';
import { OutcomeBar } from '@/components/ui/outcome-bar';
import { Text } from '@/components/ui/text';
import { useEffectiveCardWidth } from '@/lib/hooks/layout/useEffectiveCardWidth';
import { useSettings } from '@/lib/hooks/useSettings';
import { countReps, getHitRate } from '@/lib/stats/outcomeCounts';
import { formatCount, formatOutcomeCount } from '@/lib/text/format';
import type { OutcomeCounts } from '@/types/outcome';

import { OutcomeCountList } from './OutcomeCountList';

/** Below this, a word of the title would not fit beside "100%". */
const MIN_SIDE_BY_SIDE_WIDTH = 240;

interface OutcomeSummaryCardProps {
  title: string;
  counts: OutcomeCounts;
}

export function OutcomeSummaryCard({ title, counts }: OutcomeSummaryCardProps): ReactElement {
  const { labels } = useSettings();
  const isStacked = useEffectiveCardWidth() < MIN_SIDE_BY_SIDE_WIDTH;
  const alignmentClass = isStacked ? 'text-left' : 'text-right';
  const repCount = countReps(counts);
  const hits = formatOutcomeCount(counts.hit, 'hit', labels);
  return (
    <Card className="gap-3 pt-1">
      <View className={isStacked ? 'flex-col' : 'flex-row items-end gap-3'}>
        <HitRate value={getHitRate(counts)} size="hero" className="-mb-2" />
        <View accessible className={isStacked ? 'pt-1' : 'flex-1 pt-3'}>
          <Text variant="label" className={alignmentClass}>
            {title}
          </Text>
          <Text variant="caption" className={alignmentClass}>
            {repCount === 0 ? 'No reps' : `${hits} in ${formatCount(repCount, 'rep')}`}
          </Text>
        </View>
      </View>
      <OutcomeBar counts={counts} className="h-2.5" />
      {repCount > 0 && <OutcomeCountList counts={counts} labels={labels} />}
    </Card>
  );
}
