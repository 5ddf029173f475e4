import type { ReactElement } from 'react';

import { LockedCardDetail } from '@/components/cards/collection/LockedCardDetail';
import { CardNotFound } from '@/components/cards/viewer/CardNotFound';
import { CardViewer } from '@/components/cards/viewer/CardViewer';
import { CardViewerSkeleton } from '@/components/cards/viewer/CardViewerSkeleton';
import { ErrorState } from '@/components/ui/error-state';
import { buildCollection } from '@/lib/cards/collection';
import { createMilestoneContent } from '@/lib/cards/milestoneContent';
import { useSettings } from '@/lib/hooks/useSettings';
import { useCardProgress } from '@/lib/hooks/useStoredData';

export function MilestoneCardDetail({ cardId }: { cardId: string }): ReactElement {
  const { labels } = useSettings();
  const { data: progress, isError, isFetching, isFetchedAfterMount, refetch } = useCardProgress();

  if (isError) return <ErrorState title="Couldn’t load this card" onRetry={refetch} />;
  // Cached progress may predate the rep that earned this card, and would show it as locked.
  if (!progress || (isFetching && !isFetchedAfterMount)) return <CardViewerSkeleton />;

  const { earned, locked } = buildCollection(progress);
  const collectedCard = earned.find(({ card }) => card.id === cardId);
  if (collectedCard) return <CardViewer content={createMilestoneContent(collectedCard, labels)} />;

  const lockedCard = locked.find(({ card }) => card.id === cardId);
  return lockedCard ? <LockedCardDetail lockedCard={lockedCard} /> : <CardNotFound />;
}
