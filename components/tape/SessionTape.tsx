import type { ReactElement } from 'react';

import { Card, CardHeading } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useNow } from '@/lib/hooks/useNow';
import { useSessionReps, useTargets } from '@/lib/hooks/useStoredData';
import { getErrorMessage } from '@/lib/services/errors';
import { countReps } from '@/lib/stats/outcomeCounts';
import { formatCount, formatDay } from '@/lib/text/format';
import type { MergedSession } from '@/types/session';

import { TapeViewer } from './TapeViewer';

interface SessionTapeProps {
  folderId: string;
  session: MergedSession;
}

function TapeContent({ folderId, session }: SessionTapeProps): ReactElement {
  const repsQuery = useSessionReps(folderId, session);
  const targetsQuery = useTargets(folderId);

  const failedQuery = [repsQuery, targetsQuery].find((query) => query.isError);
  if (failedQuery) {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(failedQuery.error)}
        action={{ label: 'Try again', onPress: () => void failedQuery.refetch() }}
      />
    );
  }
  if (!repsQuery.data || !targetsQuery.data) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-16 rounded-xl" />
        <Skeleton className="h-[72px] rounded-xl" />
      </SkeletonGroup>
    );
  }
  return <TapeViewer reps={repsQuery.data} counts={session.counts} targets={targetsQuery.data} />;
}

export function SessionTape({ folderId, session }: SessionTapeProps): ReactElement {
  const day = formatDay(session.startedAt, useNow());
  const repCountText = formatCount(countReps(session.counts), 'rep');
  return (
    <Card className="gap-3">
      <CardHeading
        title="Session tape"
        trailing={<Text variant="caption">{`${day} · ${repCountText}`}</Text>}
      />
      <TapeContent key={session.id} folderId={folderId} session={session} />
    </Card>
  );
}
