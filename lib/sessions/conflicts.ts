import isEqual from 'lodash/isEqual';

import type { Rep } from '@/types/rep';
import type { Session, StoredSession } from '@/types/session';
import type { Target } from '@/types/target';

// Each resolver returns `stored` itself when `incoming` changes nothing.

/** A rep is immutable apart from `deleted`, which only becomes true, and its authorship. */
export function resolveRep(stored: Rep, incoming: Rep): Rep {
  const deleted = stored.deleted || incoming.deleted;
  const isOwnRep = stored.isOwnRep || incoming.isOwnRep;
  const loggedBy = incoming.loggedBy ?? stored.loggedBy;
  const isUnchanged =
    deleted === stored.deleted && isOwnRep === stored.isOwnRep && loggedBy === stored.loggedBy;
  return isUnchanged ? stored : { ...stored, deleted, isOwnRep, loggedBy };
}

/**
 * The latest non-null `endedAt` wins. So does the earliest `startedAt`, because a phone that ends a
 * placeholder knows only its earliest rep.
 */
export function resolveSession(stored: StoredSession, incoming: Session): StoredSession {
  const isStartEarlier = stored.isPlaceholder || incoming.startedAt < stored.startedAt;
  const isEndLater = (incoming.endedAt ?? '') > (stored.endedAt ?? '');
  if (!isStartEarlier && !isEndLater) return stored;
  return {
    ...stored,
    startedAt: isStartEarlier ? incoming.startedAt : stored.startedAt,
    endedAt: isEndLater ? incoming.endedAt : stored.endedAt,
    isPlaceholder: false,
  };
}

/**
 * The highest `revision` wins, and `order` stays local. The server decides between edits of one
 * revision, so its copy wins a tie: a stored `updatedBy` may date from an earlier sharing and cannot
 * be compared. A copy without `updatedBy`, as in a backup, loses a tie.
 */
export function resolveTarget(stored: Target, incoming: Target): Target {
  const hasPrecedence =
    incoming.revision === stored.revision
      ? incoming.updatedBy !== null
      : incoming.revision > stored.revision;
  const replacement = { ...incoming, order: stored.order };
  return hasPrecedence && !isEqual(replacement, stored) ? replacement : stored;
}
