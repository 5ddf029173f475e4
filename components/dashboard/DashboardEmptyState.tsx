import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import type { Dashboard } from '@/lib/services/stats/getDashboard';

const LOG_ACTION = { label: 'Log a rep', icon: Plus, onPress: () => router.navigate('/') };

interface DashboardEmptyStateProps {
  dashboard: Dashboard;
  onShowAllTime: () => void;
}

export function DashboardEmptyState({
  dashboard: { isFolderEmpty, rangeName, selectedSkill },
  onShowAllTime,
}: DashboardEmptyStateProps): ReactElement {
  if (isFolderEmpty) {
    return (
      <EmptyState icon={ChartLine} message="Log your first rep to see stats." action={LOG_ACTION} />
    );
  }
  const reps = selectedSkill ? `${selectedSkill.name} reps` : 'reps';
  return (
    <Card className="p-0">
      <EmptyState
        icon={CalendarClock}
        message={`No ${reps} yet ${rangeName === 'today' ? 'today' : 'this week'}.`}
        action={LOG_ACTION}
        className="gap-3 pb-2"
      >
        <Button
          label="See all-time stats"
          variant="link"
          size="compact"
          className="-mt-2"
          onPress={onShowAllTime}
        />
      </EmptyState>
    </Card>
  );
}
