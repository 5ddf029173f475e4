import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { buildWeeklyChart } from '@/components/charts/trendCharts';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useNow } from '@/lib/hooks/useNow';
import { formatSeasonMonths } from '@/lib/stats/seasonLabels';
import type { TimeRange } from '@/lib/stats/timeRanges';
import type { TrendPoint } from '@/lib/stats/trend';
import { formatHitRate } from '@/lib/text/format';

interface WeeklyTrendCardProps {
  range: TimeRange;
  trend: readonly TrendPoint[];
}

/** Hidden from screen readers, since the chart's summary gives the same two figures. */
function HitRateChange({ trend }: Pick<WeeklyTrendCardProps, 'trend'>): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-1">
      {trend.length > 1 && (
        <>
          <Text variant="figure" className="text-[32px] leading-[40px] text-muted-foreground">
            {trend[0]?.hitRate}
          </Text>
          <Icon as={ArrowRight} color="mutedForeground" size={18} strokeWidth={3} />
        </>
      )}
      <Text variant="figure" className="text-[32px] leading-[40px]">
        {formatHitRate(trend.at(-1)?.hitRate ?? null)}
      </Text>
    </View>
  );
}

export function WeeklyTrendCard({ range, trend }: WeeklyTrendCardProps): ReactElement {
  const now = useNow();
  return (
    <Card className="gap-2 pb-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink">
          <Text role="heading" variant="label">
            Hit rate by week
          </Text>
          <Text variant="caption">{formatSeasonMonths(range)}</Text>
        </View>
        <HitRateChange trend={trend} />
      </View>
      <LineChart height={140} {...buildWeeklyChart(trend, now)} />
    </Card>
  );
}
