import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GoalProgress } from '@/components/cards/collection/GoalProgress';
import { Silhouette } from '@/components/cards/collection/Silhouette';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { LockedCard } from '@/lib/cards/collection';
import { describeGoal } from '@/lib/cards/milestoneContent';
import { RARITY_NAMES } from '@/lib/cards/rarities';
import { useSettings } from '@/lib/hooks/useSettings';

export function LockedCardDetail({ lockedCard }: { lockedCard: LockedCard }): ReactElement {
  const { labels } = useSettings();
  const { card } = lockedCard;
  const isDubious = card.rarity === 'dubious';

  return (
    <ScrollBody>
      <View className="w-[82%] max-w-sm grow justify-center gap-4 self-center">
        <Card className="gap-3 border-2 border-dashed border-muted-foreground/40">
          <Silhouette card={card} lockSize={22} />
          <View>
            <Text variant="overline">{RARITY_NAMES[card.rarity]} · Locked</Text>
            <Text role="heading" variant="wordmark" className="text-[32px]">
              {card.title}
            </Text>
            <Text className="font-medium">{describeGoal(card, labels)}</Text>
          </View>
          <GoalProgress lockedCard={lockedCard} />
        </Card>
        <Text variant="caption" className="text-center">
          {isDubious
            ? 'No need to chase this one. Stay safe up there.'
            : 'Every rep you log on this phone counts, in any folder.'}
        </Text>
      </View>
      {!isDubious && <Button label="Log reps" onPress={() => router.dismissTo('/')} />}
    </ScrollBody>
  );
}
