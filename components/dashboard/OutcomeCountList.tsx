import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OutcomeIcon } from '@/components/ui/outcome-icon';
import { Text } from '@/components/ui/text';
import { useEffectiveCardWidth } from '@/lib/hooks/layout/useEffectiveCardWidth';
import { formatNumber } from '@/lib/text/format';
import { OUTCOMES, type OutcomeCounts } from '@/types/outcome';
import type { OutcomeLabels } from '@/types/profile';

const LABEL_CHARACTER_WIDTH = 6.4;
const DIGIT_WIDTH = 11;
const ICON_WIDTH = 20;
const MIN_GAP = 6;

function estimateItemWidth({ label, count }: { label: string; count: string }): number {
  const countWidth = ICON_WIDTH + count.length * DIGIT_WIDTH;
  return Math.max(label.length * LABEL_CHARACTER_WIDTH, countWidth) + MIN_GAP;
}

interface OutcomeCountListProps {
  counts: OutcomeCounts;
  labels: OutcomeLabels;
}

/** One row of four when they fit, or else two rows of two. */
export function OutcomeCountList({ counts, labels }: OutcomeCountListProps): ReactElement {
  const effectiveWidth = useEffectiveCardWidth();
  const items = OUTCOMES.map((outcome) => ({
    outcome,
    label: labels[outcome],
    count: formatNumber(counts[outcome]),
  }));
  const fitsOneRow = sumBy(items, estimateItemWidth) <= effectiveWidth;
  return (
    <View className="flex-row flex-wrap justify-between gap-y-2">
      {items.map(({ outcome, label, count }) => (
        <View
          key={outcome}
          accessible
          aria-label={`${label}: ${count}`}
          className={fitsOneRow ? 'shrink' : 'min-w-[50%] shrink pr-2'}
        >
          <View className="flex-row items-center gap-1">
            <OutcomeIcon outcome={outcome} size={16} />
            <Text variant="figure" className="text-[24px] leading-[29px]">
              {count}
            </Text>
          </View>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
