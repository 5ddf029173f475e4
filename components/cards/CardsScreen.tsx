import { type ReactElement, useMemo, useState } from 'react';

import { MilestoneGrid } from '@/components/cards/collection/MilestoneGrid';
import { StatCardGrid } from '@/components/cards/stats/StatCardGrid';
import { TileGridSkeleton } from '@/components/cards/TileGrid';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TitleBar } from '@/components/layout/TitleBar';
import { Badge } from '@/components/ui/badge';
import { ErrorState } from '@/components/ui/error-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { buildCollection, type CardCollection } from '@/lib/cards/collection';
import { useSettings } from '@/lib/hooks/useSettings';
import { useCardProgress } from '@/lib/hooks/useStoredData';

const SECTIONS = [
  { value: 'milestones', label: 'Milestones' },
  { value: 'stats', label: 'Stat cards' },
] as const;
type Section = (typeof SECTIONS)[number]['value'];

function EarnedCountBadge({ earned, locked }: CardCollection): ReactElement {
  const label = `${earned.length} of ${earned.length + locked.length}`;
  return <Badge accessible aria-label={`${label} cards earned`} label={label} color="foreground" />;
}

export function CardsScreen(): ReactElement {
  const [section, setSection] = useState<Section>('milestones');
  const { hideDubiousCards } = useSettings();
  const { data: progress, isError, refetch } = useCardProgress();
  // Each focus change renders this screen; a stable collection keeps the grid out of those renders.
  const collection = useMemo(
    () => progress && buildCollection(progress, hideDubiousCards),
    [progress, hideDubiousCards],
  );

  function renderSection(): ReactElement {
    if (section === 'stats') return <StatCardGrid />;
    if (isError) return <ErrorState title="Couldn’t load your cards" onRetry={refetch} />;
    return collection ? <MilestoneGrid {...collection} /> : <TileGridSkeleton />;
  }

  return (
    <ScreenFrame hasTabBar>
      <TitleBar title="Cards" trailing={collection && <EarnedCountBadge {...collection} />} />
      <ScrollBody>
        <SegmentedControl
          label="Kind of card"
          options={SECTIONS}
          value={section}
          onChange={setSection}
        />
        {renderSection()}
      </ScrollBody>
    </ScreenFrame>
  );
}
