import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { PressableCard } from '@/components/ui/card';
import { HitRate } from '@/components/ui/hit-rate';
import { Icon } from '@/components/ui/icon';
import { OutcomeBar } from '@/components/ui/outcome-bar';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/lib/hooks/layout/useIsNarrowLayout';
import { isSessionOpen } from '@/lib/sessions/mergeSessions';
import { countReps, getHitRate } from '@/lib/stats/outcomeCounts';
import { formatCount, formatDay, formatElapsedTime, formatTimeOfDay } from '@/lib/text/format';
import type { MergedSession } from '@/types/session';

export function SessionCard({ session, now }: { session: MergedSession; now: Date }): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const { id, startedAt, lastRepAt, counts } = session;
  const day = formatDay(startedAt, now, { withWeekday: true });
  const hitRate = getHitRate(counts);
  const isOpen = isSessionOpen(session, now);
  const details = [
    formatTimeOfDay(startedAt),
    formatElapsedTime(startedAt, lastRepAt),
    formatCount(countReps(counts), 'rep'),
  ];
  const label = [day, ...details, `${hitRate}% hit rate`].join(', ');
  const caption = <Text variant="caption">{details.join(' · ')}</Text>;

  return (
    <PressableCard
      aria-label={isOpen ? `${label}, in progress` : label}
      className="py-3.5"
      onPress={() => router.navigate(`/session/${id}`)}
    >
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="label">{day}</Text>
            {isOpen && <Badge label="In progress" color="accent" className="bg-selected py-0.5" />}
          </View>
          {!isNarrow && caption}
        </View>
        <HitRate value={hitRate} size="row" />
        <Icon as={ChevronRight} color="mutedForeground" size={18} />
      </View>
      {isNarrow && caption}
      <OutcomeBar counts={counts} className="mt-2.5" />
    </PressableCard>
  );
}
