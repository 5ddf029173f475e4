import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { LockedCardTile } from '@/components/cards/collection/LockedCardTile';
import { FirstRepPrompt } from '@/components/cards/FirstRepPrompt';
import { CardTile, TileGrid } from '@/components/cards/TileGrid';
import type { CardDefinition } from '@/lib/cards/catalog';
import type { CardCollection } from '@/lib/cards/collection';
import { createMilestoneContent } from '@/lib/cards/milestoneContent';
import { useSettings } from '@/lib/hooks/useSettings';

function openCard(card: CardDefinition): void {
  router.navigate(`/card/${card.id}`);
}

export const MilestoneGrid = memo(function MilestoneGrid({
  earned,
  locked,
}: CardCollection): ReactElement {
  const { labels } = useSettings();
  return (
    <>
      {earned.length === 0 ? (
        <FirstRepPrompt
          title="Start your collection"
          message="Your first rep earns your first card."
        />
      ) : (
        <TileGrid title="Earned">
          {earned.map((entry) => (
            <CardTile
              key={entry.card.id}
              content={createMilestoneContent(entry, labels)}
              onPress={() => openCard(entry.card)}
            />
          ))}
        </TileGrid>
      )}
      {locked.length > 0 && (
        <TileGrid title="Up next">
          {locked.map((entry) => (
            <LockedCardTile
              key={entry.card.id}
              lockedCard={entry}
              onPress={() => openCard(entry.card)}
            />
          ))}
        </TileGrid>
      )}
    </>
  );
});
