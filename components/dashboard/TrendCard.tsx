import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { buildSessionChart } from '@/components/charts/trendCharts';
import { Card, CardHeading } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useNow } from '@/lib/hooks/useNow';
import type { TrendPoint } from '@/lib/stats/trend';

function SeasonLink(): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label="Season"
      className="min-h-11 flex-row items-center gap-0.5 active:opacity-70"
      onPress={() => router.navigate('/season')}
    >
      <Text variant="label" className="text-accent">
        Season
      </Text>
      <Icon as={ChevronRight} color="accent" size={18} />
    </Pressable>
  );
}

export function TrendCard({ trend }: { trend: readonly TrendPoint[] }): ReactElement {
  const now = useNow();
  const title = trend.length === 1 ? 'First session' : `Last ${trend.length} sessions`;
  return (
    <Card className="pb-3 pt-1">
      <CardHeading title={title} trailing={<SeasonLink />} />
      <LineChart height={108} {...buildSessionChart(trend, now)} />
    </Card>
  );
}
