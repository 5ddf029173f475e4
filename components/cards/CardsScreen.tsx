import type { ReactElement } from 'react';

import { MilestoneGrid, MilestoneGridSkeleton } from '@/components/cards/collection/MilestoneGrid';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TitleBar } from '@/components/layout/TitleBar';
import { Badge } from '@/components/ui/badge';
import { ErrorState } from '@/components/ui/error-state';
import { buildCollection, type CardCollection } from '@/lib/cards/collection';
import { useSettings } from '@/lib/hooks/useSettings';
import { useCardProgress } from '@/lib/hooks/useStoredData';

function EarnedCountBadge({
  collection: { earned, locked },
}: {
  collection: CardCollection;
}): ReactElement {
  const label = `${earned.length} of ${earned.length + locked.length}`;
  return <Badge accessible aria-label={`${label} cards earned`} label={label} color="foreground" />;
}

export function CardsScreen(): ReactElement {
  const { hideDubiousCards } = useSettings();
  const { data: progress, isError, refetch } = useCardProgress();
  const collection = progress && buildCollection(progress, hideDubiousCards);

  function renderSection(): ReactElement {
    if (isError) return <ErrorState title="Couldn’t load your cards" onRetry={refetch} />;
    return collection ? <MilestoneGrid collection={collection} /> : <MilestoneGridSkeleton />;
  }

  return (
    <ScreenFrame hasTabBar>
      <TitleBar
        title="Cards"
        trailing={collection && <EarnedCountBadge collection={collection} />}
      />
      <ScrollBody>{renderSection()}</ScrollBody>
    </ScreenFrame>
  );
}
