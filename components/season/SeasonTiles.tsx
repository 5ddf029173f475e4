import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FigureTile } from '@/components/ui/figure-tile';
import type { Season } from '@/lib/services/stats/getSeason';
import { countReps } from '@/lib/stats/outcomeCounts';
import { formatHitRate, formatNumber } from '@/lib/text/format';

export function SeasonTiles({ season }: { season: Season }): ReactElement {
  const { counts, bestSession, bestStreak } = season;
  return (
    <View className="flex-row flex-wrap gap-2">
      <FigureTile label="Total reps" value={formatNumber(countReps(counts))} />
      {bestSession && (
        <FigureTile
          label="Best session"
          value={formatHitRate(bestSession.hitRate)}
          onPress={() => router.navigate(`/session/${bestSession.sessionId}`)}
        />
      )}
      <FigureTile label="Best streak" value={formatNumber(bestStreak)} />
    </View>
  );
}
