import type { ReactElement } from 'react';

import { GoalProgress } from '@/components/cards/collection/GoalProgress';
import { Silhouette } from '@/components/cards/collection/Silhouette';
import { useTileWidth } from '@/components/cards/TileGrid';
import { PressableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { LockedCard } from '@/lib/cards/collection';
import { describeGoal } from '@/lib/cards/milestoneContent';
import { RARITY_NAMES } from '@/lib/cards/rarities';
import { useSettings } from '@/lib/hooks/useSettings';

interface LockedCardTileProps {
  lockedCard: LockedCard;
  onPress: () => void;
}

export function LockedCardTile({ lockedCard, onPress }: LockedCardTileProps): ReactElement {
  const { card, count } = lockedCard;
  const goal = describeGoal(card, useSettings().labels);
  const width = useTileWidth();
  return (
    <PressableCard
      aria-label={`${goal}, locked ${RARITY_NAMES[card.rarity]} card, ${count} of ${card.threshold}`}
      className="gap-1.5 rounded-lg border-dashed border-muted-foreground/40 p-2"
      style={{ width }}
      onPress={onPress}
    >
      <Silhouette card={card} lockSize={13} />
      <Text className="grow font-semibold text-xs">{goal}</Text>
      <GoalProgress lockedCard={lockedCard} />
    </PressableCard>
  );
}
