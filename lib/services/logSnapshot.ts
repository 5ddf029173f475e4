import { isWithinLeadTime } from '@/lib/rounds/exclusions';
import { isSessionOpen } from '@/lib/sessions/mergeSessions';
import { readSessionReps } from '@/lib/storage/repRepository';
import { readCurrentSession, readMergedSessions } from '@/lib/storage/sessionRepository';
import { readTargets } from '@/lib/storage/targetRepository';
import { addDisplayNames } from '@/lib/text/names';
import type { LogSelection } from '@/types/logSelection';
import type { Rep } from '@/types/rep';
import type { MergedSession } from '@/types/session';
import type { NamedTarget } from '@/types/target';

import type { ServiceContext } from './context';
import { readLogSelection } from './logSelection';

export interface LogSnapshot {
  targets: NamedTarget[];
  selection: LogSelection;
  openSession: MergedSession | null;
  /** The reps of `openSession` in time order. */
  reps: Rep[];
  /** The end of the latest closed session. Null when there is none or no exclusion depends on it. */
  previousSessionEndsAt: string | null;
}

/** Reads all that Log shows in one transaction, so that its figures agree with one another. */
export function getLogSnapshot(
  context: ServiceContext,
  folderId: string,
  now = context.getNow(),
): Promise<LogSnapshot> {
  return context.database.runTransaction(async (transaction) => {
    const targets = addDisplayNames(await readTargets(transaction, folderId));
    const selection = await readLogSelection(transaction, folderId);
    const session = await readCurrentSession(transaction, folderId, now);
    if (!session || !isSessionOpen(session, now)) {
      const previousSessionEndsAt = session?.endsAt ?? null;
      return { targets, selection, openSession: null, reps: [], previousSessionEndsAt };
    }

    // Only an exclusion from shortly before this session may belong to the previous one, so the
    // history is not read otherwise.
    const needsHistory = selection.exclusions.some((exclusion) =>
      isWithinLeadTime(exclusion, session.startedAt),
    );
    const history = needsHistory ? await readMergedSessions(transaction, folderId) : [];
    const previousSession = history.findLast(({ endsAt }) => endsAt <= session.startedAt);
    return {
      targets,
      selection,
      openSession: session,
      reps: await readSessionReps(transaction, folderId, session),
      previousSessionEndsAt: previousSession?.endsAt ?? null,
    };
  });
}
