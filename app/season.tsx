import { Stack, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { openStatCard } from '@/components/cards/stats/openStatCard';
import { closeScreen } from '@/components/layout/closeScreen';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TitleBar } from '@/components/layout/TitleBar';
import { SeasonCards } from '@/components/season/SeasonCards';
import { SeasonSkeleton } from '@/components/season/SeasonSkeleton';
import { TargetNoteCard } from '@/components/season/TargetNoteCard';
import { Badge } from '@/components/ui/badge';
import { ErrorState } from '@/components/ui/error-state';
import { FilterChips } from '@/components/ui/filter-chips';
import { IconButton } from '@/components/ui/icon-button';
import { useSeason } from '@/lib/hooks/stats/useStats';
import { useActiveFolder, useSettings } from '@/lib/hooks/useSettings';
import { getErrorMessage } from '@/lib/services/errors';
import type { Season } from '@/lib/services/stats/getSeason';
import { formatSeasonName } from '@/lib/stats/seasonLabels';

function openSeasonCard({ target, startYear: seasonStartYear }: Season): void {
  if (target) openStatCard({ kind: 'target', targetId: target.id, seasonStartYear });
  else openStatCard({ kind: 'season', seasonStartYear });
}

export default function SeasonRoute(): ReactElement {
  const { targetId } = useLocalSearchParams<{ targetId?: string }>();
  const folder = useActiveFolder();
  const { seasonStartMonth } = useSettings();
  const [seasonStartYear, setSeasonStartYear] = useState<number>();
  const { data, error, refetch } = useSeason({ folderId: folder.id, targetId, seasonStartYear });
  const season = error ? undefined : data;
  const target = season?.target;

  return (
    <ScreenFrame>
      {/* From iOS 26 a swipe anywhere goes back by default, which competes with a chart drag. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <TitleBar
        title={target?.name ?? 'Season'}
        onBack={closeScreen}
        trailing={
          <>
            {target?.status === 'archived' && <Badge label="Archived" />}
            {season && season.sessionCount > 0 && (
              <IconButton
                icon={Share}
                label="Share as a card"
                className="-mr-2.5"
                onPress={() => openSeasonCard(season)}
              />
            )}
          </>
        }
      />
      <ScrollBody>
        {season && season.availableStartYears.length > 1 && (
          <FilterChips
            options={season.availableStartYears.map((year) => ({
              value: year,
              label: formatSeasonName(year, seasonStartMonth),
            }))}
            value={season.startYear}
            onChange={setSeasonStartYear}
          />
        )}
        {target && target.note !== '' && <TargetNoteCard note={target.note} />}
        {season && <SeasonCards season={season} />}
        {!season && !error && <SeasonSkeleton />}
        {error && (
          <ErrorState
            title="Couldn’t load the season"
            message={getErrorMessage(error)}
            onRetry={refetch}
          />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
