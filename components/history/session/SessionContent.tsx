import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import { closeScreen } from '@/components/layout/closeScreen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import type { SessionDetailsState } from '@/lib/hooks/history/useSessionDetails';
import { getErrorMessage } from '@/lib/services/errors';

import { SessionOverview } from './SessionOverview';
import { SessionRepList } from './SessionRepList';

interface SessionContentProps {
  state: SessionDetailsState;
  isRecap: boolean;
}

export function SessionContent({ state, isRecap }: SessionContentProps): ReactElement {
  switch (state.status) {
    case 'loading':
      return (
        <SkeletonGroup className="px-4 pt-3">
          <Skeleton className="h-[202px]" />
          <Skeleton className="h-[74px]" />
          <Skeleton className="h-[214px]" />
        </SkeletonGroup>
      );
    case 'error':
      return (
        <ScrollBody>
          <ErrorState
            title="Couldn’t load this session"
            message={getErrorMessage(state.error)}
            onRetry={state.retry}
          />
        </ScrollBody>
      );
    case 'not_found':
      return (
        <ScrollBody>
          <EmptyState
            icon={CalendarX}
            title="This session isn’t here anymore"
            message="All of its reps were deleted, or it belongs to another folder."
            action={{ label: 'Go back', onPress: closeScreen }}
          />
        </ScrollBody>
      );
    case 'loaded':
      return (
        <SessionRepList
          reps={state.details.reps}
          targets={state.details.targets}
          header={<SessionOverview details={state.details} isRecap={isRecap} />}
        />
      );
  }
}
