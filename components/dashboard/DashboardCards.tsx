import type { ReactElement } from 'react';

import { ExportCsvButton } from '@/components/export/ExportCsvButton';
import { SessionTape } from '@/components/tape/SessionTape';
import type { Dashboard } from '@/lib/services/stats/getDashboard';
import { countReps } from '@/lib/stats/outcomeCounts';
import type { Folder } from '@/types/folder';

import { AllHitCard } from './AllHitCard';
import { DashboardEmptyState } from './DashboardEmptyState';
import { OutcomeSummaryCard } from './OutcomeSummaryCard';
import { RankingCard } from './RankingCard';
import { TakeawaysCard } from './TakeawaysCard';
import { TrendCard } from './TrendCard';

interface DashboardCardsProps {
  folder: Folder;
  dashboard: Dashboard;
  onShowAllTime: () => void;
}

/** The trend and the tape do not depend on the range, so they stay when it has no reps. */
export function DashboardCards({
  folder,
  dashboard,
  onShowAllTime,
}: DashboardCardsProps): ReactElement {
  const { counts, takeaways, trend, ranking, allHitEstimate, latestSession, selectedSkill } =
    dashboard;
  const hasRepsInRange = countReps(counts) > 0;
  return (
    <>
      <OutcomeSummaryCard title={selectedSkill?.name ?? folder.name} counts={counts} />
      {hasRepsInRange ? (
        <TakeawaysCard takeaways={takeaways} />
      ) : (
        <DashboardEmptyState dashboard={dashboard} onShowAllTime={onShowAllTime} />
      )}
      {trend.length > 0 && <TrendCard key={selectedSkill?.id ?? folder.id} trend={trend} />}
      {hasRepsInRange && <RankingCard ranking={ranking} />}
      {allHitEstimate && <AllHitCard estimate={allHitEstimate} />}
      {latestSession && <SessionTape folderId={folder.id} session={latestSession} />}
      <ExportCsvButton folderId={folder.id} />
    </>
  );
}
