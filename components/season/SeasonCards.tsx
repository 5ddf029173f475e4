import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { OutcomeSummaryCard } from '@/components/dashboard/OutcomeSummaryCard';
import { ExportCsvButton } from '@/components/export/ExportCsvButton';
import { EmptyState } from '@/components/ui/empty-state';
import { useActiveFolder, useActiveMode } from '@/lib/hooks/useSettings';
import type { Season } from '@/lib/services/stats/getSeason';

import { SeasonTiles } from './SeasonTiles';
import { SkillTableCard } from './SkillTableCard';
import { WeeklyTrendCard } from './WeeklyTrendCard';

export function SeasonCards({ season }: { season: Season }): ReactElement {
  const folder = useActiveFolder();
  const isCoach = useActiveMode() === 'coach';
  const { name, range, target, counts, sessionCount, weeklyTrend, skillTable } = season;

  if (sessionCount === 0) {
    return (
      <EmptyState
        icon={CalendarRange}
        title={`No reps in ${name}`}
        message="Log reps to see the hit rate change week by week."
        action={{ label: 'Log a rep', icon: Plus, onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return (
    <>
      <WeeklyTrendCard key={name} range={range} trend={weeklyTrend} />
      <SeasonTiles season={season} />
      {isCoach && skillTable && (
        <>
          <SkillTableCard table={skillTable} isSingleGroup={target !== null} />
          {!target && <ExportCsvButton folderId={folder.id} includeSkills />}
        </>
      )}
      <OutcomeSummaryCard
        title={target ? `${target.name}, ${name}` : `${name} season`}
        counts={counts}
      />
    </>
  );
}
