import type { ReactElement } from 'react';

import { CardNotFound } from '@/components/cards/viewer/CardNotFound';
import { CardViewer } from '@/components/cards/viewer/CardViewer';
import { CardViewerSkeleton } from '@/components/cards/viewer/CardViewerSkeleton';
import { ErrorState } from '@/components/ui/error-state';
import type { StatCardParams } from '@/lib/cards/statCardParams';
import { useStatCard } from '@/lib/hooks/cards/useStatCards';

export function StatCardDetail({ params }: { params: StatCardParams }): ReactElement {
  const { data: content, isError, isPending, refetch } = useStatCard(params);

  if (isError) return <ErrorState title="Couldn’t load this card" onRetry={refetch} />;
  if (isPending) return <CardViewerSkeleton />;
  if (!content) return <CardNotFound message="This folder has no reps for this card." />;
  return <CardViewer content={content} />;
}
