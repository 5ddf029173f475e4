import { useMemo, useState } from 'react';

import { getSessionFigures, type SessionFigures } from '@/lib/history/sessionFigures';
import { useActiveFolder, useActiveMode } from '@/lib/hooks/useSettings';
import { useSessionReps, useSessions, useTargets } from '@/lib/hooks/useStoredData';
import type { Rep } from '@/types/rep';
import type { MergedSession } from '@/types/session';
import type { NamedTarget } from '@/types/target';

export interface SessionDetails {
  session: MergedSession;
  reps: Rep[];
  targets: NamedTarget[];
  figures: SessionFigures;
}

export type SessionDetailsState =
  | { status: 'loading' }
  | { status: 'error'; error: Error; retry: () => void }
  | { status: 'not_found' }
  | { status: 'loaded'; details: SessionDetails };

/** Finds a session by any of its parts, and keeps it when that part loses its last rep. */
function useSessionWithPart(sessions: MergedSession[], partId: string): MergedSession | null {
  const [knownPartIds, setKnownPartIds] = useState<string[]>([]);
  const session =
    sessions.find(({ partIds }) => partIds.includes(partId)) ??
    sessions.find(({ partIds }) => partIds.some((id) => knownPartIds.includes(id)));
  if (session && session.partIds !== knownPartIds) setKnownPartIds(session.partIds);
  return session ?? null;
}

export function useSessionDetails(sessionId: string): SessionDetailsState {
  const folderId = useActiveFolder().id;
  const mode = useActiveMode();
  const sessionsQuery = useSessions(folderId);
  const targetsQuery = useTargets(folderId);
  const session = useSessionWithPart(sessionsQuery.data ?? [], sessionId);
  const repsQuery = useSessionReps(folderId, session);

  const { data: sessions } = sessionsQuery;
  const { data: targets } = targetsQuery;
  const { data: reps } = repsQuery;
  const details = useMemo((): SessionDetails | null => {
    if (!sessions || !session || !targets || !reps) return null;
    const figures = getSessionFigures({ session, sessions, reps, targets, mode });
    return { session, reps, targets, figures };
  }, [sessions, session, targets, reps, mode]);

  const queries = [sessionsQuery, targetsQuery, repsQuery];
  const error = queries.find((query) => query.isError)?.error;
  if (error) {
    return {
      status: 'error',
      error,
      retry: () => queries.forEach((query) => void query.refetch()),
    };
  }
  if (details) return { status: 'loaded', details };
  // A cached list may predate the session, so only a current one shows that it is gone.
  return { status: sessions && !session && !sessionsQuery.isFetching ? 'not_found' : 'loading' };
}
