import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { useSessions } from '@/lib/hooks/useStoredData';
import { getErrorMessage } from '@/lib/services/errors';

import { HistoryCalendar } from './HistoryCalendar';
import { HistoryList } from './HistoryList';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'calendar', label: 'Calendar' },
] as const;

function HistorySkeleton(): ReactElement {
  return (
    <SkeletonGroup className="px-4 pt-3">
      <Skeleton className="h-[46px] rounded-xl" />
      <Skeleton className="h-4 w-28" />
      <Skeleton className="h-[86px]" />
      <Skeleton className="h-[86px]" />
      <Skeleton className="h-[86px]" />
    </SkeletonGroup>
  );
}

export function HistoryContent(): ReactElement {
  const { data: sessions, error, refetch } = useSessions(useActiveFolder().id);
  const [view, setView] = useState<'list' | 'calendar'>('list');

  if (error) {
    return (
      <ScrollBody>
        <ErrorState
          title="Couldn’t load your history"
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      </ScrollBody>
    );
  }
  if (!sessions) return <HistorySkeleton />;
  if (sessions.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon={CalendarDays}
          title="No sessions yet"
          message="Every practice you log in this folder shows up here with its hit rate."
          action={{ label: 'Log a rep', onPress: () => router.dismissTo('/') }}
        />
      </ScrollBody>
    );
  }
  return (
    <>
      <SegmentedControl
        label="History view"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
        className="mx-4 mb-2 mt-3"
      />
      {view === 'list' ? (
        <HistoryList sessions={sessions} />
      ) : (
        <HistoryCalendar sessions={sessions} />
      )}
    </>
  );
}
