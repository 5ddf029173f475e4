import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Season } from '@/lib/services/stats/getSeason';
import { countReps } from '@/lib/stats/outcomeCounts';
import { formatHitRate, formatNumber } from '@/lib/text/format';

interface TileProps {
  label: string;
  value: string;
  onPress?: () => void;
}

function Tile({ label, value, onPress }: TileProps): ReactElement {
  const cardProps = { 'aria-label': `${label}: ${value}`, className: 'grow px-3 py-2.5' };
  const content = (
    <>
      <View className="flex-row items-center justify-between">
        <Text variant="figure" className="text-[28px] leading-[34px]">
          {value}
        </Text>
        {onPress && <Icon as={ChevronRight} color="mutedForeground" size={16} />}
      </View>
      <Text variant="caption">{label}</Text>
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

export function SeasonTiles({ season }: { season: Season }): ReactElement {
  const { counts, bestSession, bestStreak } = season;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Tile label="Total reps" value={formatNumber(countReps(counts))} />
      {bestSession && (
        <Tile
          label="Best session"
          value={formatHitRate(bestSession.hitRate)}
          onPress={() => router.push(`/session/${bestSession.sessionId}`)}
        />
      )}
      <Tile label="Best streak" value={formatNumber(bestStreak)} />
    </View>
  );
}
