import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FirstRepPrompt } from '@/components/cards/FirstRepPrompt';
import { CardTile, TileGrid, TileGridSkeleton } from '@/components/cards/TileGrid';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { Text } from '@/components/ui/text';
import { useStatCardList } from '@/lib/hooks/cards/useStatCards';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import type { StatCard } from '@/lib/services/statCards';

import { openStatCard } from './openStatCard';

function renderTile({ params, content }: StatCard): ReactElement {
  return (
    <CardTile key={JSON.stringify(params)} content={content} onPress={() => openStatCard(params)} />
  );
}

export function StatCardGrid(): ReactElement {
  const folder = useActiveFolder();
  const { data, isError, refetch } = useStatCardList();

  if (isError) return <ErrorState title="Couldn’t load your stat cards" onRetry={refetch} />;
  if (!data) return <TileGridSkeleton />;

  const { seasonName, seasonCards, sessionCards } = data;
  if (sessionCards.length === 0) {
    return (
      <FirstRepPrompt
        title="Put your stats on a card"
        message="Log a rep in this folder to get cards for your session and your season."
      />
    );
  }
  return (
    <>
      <Text variant="caption">
        Live figures from {folder.name}. From 5 reps, a higher hit rate earns a rarer foil.
      </Text>
      {seasonCards.length > 0 && (
        <TileGrid title={`${seasonName} season`}>{seasonCards.map(renderTile)}</TileGrid>
      )}
      <TileGrid title="Recent sessions">{sessionCards.map(renderTile)}</TileGrid>
      <Button
        label="See all sessions"
        variant="secondary"
        onPress={() => router.navigate('/history')}
      />
    </>
  );
}
