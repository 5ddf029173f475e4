import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';

import { DashboardCards } from '@/components/dashboard/DashboardCards';
import { DashboardSkeleton } from '@/components/dashboard/DashboardSkeleton';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TitleBar } from '@/components/layout/TitleBar';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { FilterChips } from '@/components/ui/filter-chips';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useDashboard } from '@/lib/hooks/stats/useStats';
import { useActiveFolder, useActiveMode } from '@/lib/hooks/useSettings';
import { getErrorMessage } from '@/lib/services/errors';
import type { RangeName } from '@/lib/stats/timeRanges';

const RANGE_OPTIONS: { value: RangeName; label: string }[] = [
  { value: 'today', label: 'Today' },
  { value: 'week', label: 'This week' },
  { value: 'allTime', label: 'All-time' },
];

export default function DashboardRoute(): ReactElement {
  const folder = useActiveFolder();
  const mode = useActiveMode();
  const [rangeName, setRangeName] = useState<RangeName>('today');
  const [skillId, setSkillId] = useState<string | null>(null);
  const { data, error, refetch } = useDashboard({ folderId: folder.id, mode, rangeName, skillId });
  const dashboard = error ? undefined : data;

  return (
    <ScreenFrame hasTabBar>
      <TitleBar
        title="Dashboard"
        trailing={
          <Button
            label="History"
            icon={History}
            variant="link"
            size="compact"
            onPress={() => router.navigate('/history')}
          />
        }
      />
      <ScrollBody key={folder.id}>
        <SegmentedControl
          label="Range"
          options={RANGE_OPTIONS}
          value={rangeName}
          onChange={setRangeName}
        />
        {dashboard && dashboard.skills.length > 0 && (
          <FilterChips
            options={[
              { value: null, label: 'All skills' },
              ...dashboard.skills.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={dashboard.selectedSkill?.id ?? null}
            onChange={setSkillId}
          />
        )}
        {dashboard && (
          <DashboardCards
            folder={folder}
            dashboard={dashboard}
            onShowAllTime={() => setRangeName('allTime')}
          />
        )}
        {!dashboard && !error && <DashboardSkeleton />}
        {error && (
          <ErrorState
            title="Couldn’t load your stats"
            message={getErrorMessage(error)}
            onRetry={refetch}
          />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
