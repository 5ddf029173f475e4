import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { GoalProgress } from '@/components/cards/collection/GoalProgress';
import { Silhouette } from '@/components/cards/collection/Silhouette';
import { CardFace } from '@/components/cards/face/CardFace';
import { PressableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { describeCard } from '@/lib/cards/cardContent';
import type { CollectedCard, LockedCard } from '@/lib/cards/collection';
import { createMilestoneContent, describeGoal } from '@/lib/cards/milestoneContent';
import { RARITY_NAMES } from '@/lib/cards/rarities';
import { useSettings } from '@/lib/hooks/useSettings';

export function EarnedCardTile({
  collectedCard,
  width,
}: {
  collectedCard: CollectedCard;
  width: number;
}): ReactElement {
  const content = createMilestoneContent(collectedCard, useSettings().labels);
  return (
    <Pressable
      role="button"
      aria-label={describeCard(content)}
      className="active:opacity-70"
      onPress={() => router.navigate(`/card/${collectedCard.card.id}`)}
    >
      <CardFace content={content} width={width} isCompact />
    </Pressable>
  );
}

export function LockedCardTile({
  lockedCard,
  width,
}: {
  lockedCard: LockedCard;
  width: number;
}): ReactElement {
  const { card, count } = lockedCard;
  const goal = describeGoal(card, useSettings().labels);
  return (
    <PressableCard
      aria-label={`${goal}, locked ${RARITY_NAMES[card.rarity]} card, ${count} of ${card.threshold}`}
      className="gap-1.5 rounded-lg border-dashed border-muted-foreground/40 p-2"
      style={{ width }}
      onPress={() => router.navigate(`/card/${card.id}`)}
    >
      <Silhouette card={card} lockSize={13} />
      <Text className="grow font-semibold text-xs">{goal}</Text>
      <GoalProgress lockedCard={lockedCard} />
    </PressableCard>
  );
}
