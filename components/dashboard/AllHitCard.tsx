import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { AllHitEstimate } from '@/lib/stats/allHitEstimate';
import { formatProbability } from '@/lib/text/format';

export function AllHitCard({ estimate }: { estimate: AllHitEstimate }): ReactElement {
  const { allHitProbability, groupCount } = estimate;
  const probability = formatProbability(allHitProbability);
  const groups = groupCount === 2 ? 'both groups' : `all ${groupCount} groups`;
  const explanation = `Estimated chance that ${groups} hit on the same count.`;
  return (
    <Card
      accessible
      aria-label={`Hit zero: ${probability}. ${explanation}`}
      className="flex-row items-center gap-4"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label">Hit zero</Text>
        <Text variant="caption">{explanation}</Text>
      </View>
      <Text variant="figure" className="text-[38px] leading-[44px] text-accent">
        {probability}
      </Text>
    </Card>
  );
}
