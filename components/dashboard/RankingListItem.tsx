import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { HitRate } from '@/components/ui/hit-rate';
import { OutcomeBar } from '@/components/ui/outcome-bar';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/lib/hooks/layout/useIsNarrowLayout';
import type { RankingRow } from '@/lib/stats/ranking';
import type { Delta } from '@/lib/stats/trend';
import { formatCount, formatHitRate } from '@/lib/text/format';
import { mergeClasses } from '@/lib/theme/mergeClasses';

import { DeltaIndicator } from './DeltaIndicator';

interface RankingListItemProps {
  row: RankingRow;
  /** Counts from 1. Absent for a row that has too few reps to rank. */
  rank?: number;
}

function describeDelta(delta: Delta): string | null {
  if (typeof delta !== 'number') return delta;
  if (delta === 0) return 'no change';
  return `${delta > 0 ? 'up' : 'down'} ${formatCount(Math.abs(delta), 'point')}`;
}

function describeRow({ row, rank }: RankingListItemProps): string {
  const phrases = [
    row.target.name,
    row.target.status === 'archived' && 'archived',
    rank ? `rank ${rank}` : 'needs reps',
    row.hitRate !== null && formatHitRate(row.hitRate),
    formatCount(row.repCount, 'rep'),
    describeDelta(row.delta),
  ];
  return phrases.filter(Boolean).join(', ');
}

export function RankingListItem({ row, rank }: RankingListItemProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const { target, counts, repCount, hitRate, delta } = row;
  const isRanked = rank !== undefined;
  const name = (
    <Text variant="label" className={mergeClasses('shrink', !isRanked && 'text-muted-foreground')}>
      {target.name}
    </Text>
  );
  return (
    <Pressable
      role="button"
      aria-label={describeRow({ row, rank })}
      accessibilityHint="Opens its season"
      className={mergeClasses(
        'min-h-11 flex-row items-center gap-2 active:opacity-60',
        isRanked ? 'border-t border-border py-2.5' : 'py-1',
      )}
      onPress={() => router.navigate({ pathname: '/season', params: { targetId: target.id } })}
    >
      {isRanked && (
        <Text variant="figure" className="min-w-4 text-[18px] text-muted-foreground">
          {rank}
        </Text>
      )}
      <View className="flex-1">
        {isNarrow && name}
        <View className="flex-row items-center gap-2">
          <View className="flex-1 gap-1.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              {!isNarrow && name}
              <Text variant="caption" className="shrink">
                {target.status === 'archived' && 'Archived · '}
                {formatCount(repCount, 'rep')}
              </Text>
              {isNarrow && <DeltaIndicator delta={delta} />}
            </View>
            {isRanked && <OutcomeBar counts={counts} />}
          </View>
          {!isNarrow && (
            <View className="min-w-11 items-start">
              <DeltaIndicator delta={delta} />
            </View>
          )}
          <HitRate
            value={hitRate}
            size="row"
            muted={!isRanked}
            className="min-w-[54px] text-right"
          />
        </View>
      </View>
    </Pressable>
  );
}
