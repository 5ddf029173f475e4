import type { LucideIcon } from 'lucide-react-native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, CardHeading } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Takeaway } from '@/lib/stats/takeaways';
import type { ColorToken } from '@/lib/theme/tokens';

const ICONS: Record<Takeaway['kind'], { as: LucideIcon; color: ColorToken }> = {
  highest: { as: Trophy, color: 'hit' },
  lowest: { as: Crosshair, color: 'buildingFall' },
  mostImproved: { as: TrendingUp, color: 'accent' },
  insufficientReps: { as: Hourglass, color: 'mutedForeground' },
};

export function TakeawaysCard({ takeaways }: { takeaways: readonly Takeaway[] }): ReactElement {
  return (
    <Card className="gap-2.5 pb-1">
      <CardHeading title="Takeaways" />
      <View>
        {takeaways.map(({ kind, prefix, targetName, suffix }) => (
          <View key={kind} className="flex-row items-center gap-3 border-t border-border py-2.5">
            <Icon {...ICONS[kind]} />
            <Text className="flex-1">
              {prefix}
              <Text variant="label">{targetName}</Text>
              {suffix}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
