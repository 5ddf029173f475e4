import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, CardHeading } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Ranking, RankingRow } from '@/lib/stats/ranking';

import { RankingListItem } from './RankingListItem';

/** A folder that was used in both modes has reps of both kinds. */
function getTitle(rows: readonly RankingRow[]): string {
  const kinds = new Set(rows.map(({ target }) => target.kind));
  if (kinds.has('skill')) return kinds.has('group') ? 'Skills and groups' : 'Skills';
  return kinds.has('group') ? 'Groups' : 'Ranking';
}

export function RankingCard({ ranking }: { ranking: Ranking }): ReactElement {
  const { rankedRows, unrankedRows } = ranking;
  const rows = [...rankedRows, ...unrankedRows];
  const hasArrows = rows.some(({ delta }) => typeof delta === 'number');
  return (
    <Card className="gap-2.5 pb-1.5">
      <CardHeading
        title={getTitle(rows)}
        trailing={hasArrows && <Text variant="caption">Change vs. previous session</Text>}
      />
      <View>
        {rankedRows.map((row, index) => (
          <RankingListItem key={row.target.id} row={row} rank={index + 1} />
        ))}
        {unrankedRows.length > 0 && (
          <View className="border-t border-border pt-3">
            <Text role="heading" variant="overline">
              Needs reps
            </Text>
          </View>
        )}
        {unrankedRows.map((row) => (
          <RankingListItem key={row.target.id} row={row} />
        ))}
      </View>
    </Card>
  );
}
