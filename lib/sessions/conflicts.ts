import { compareStrings } from '@/lib/text/compareStrings';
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

/** The latest non-null `endedAt` wins. */
export function resolveSession(stored: StoredSession, incoming: Session): StoredSession {
  const { startedAt, endedAt } = incoming;
  if (stored.isPlaceholder) return { ...stored, startedAt, endedAt, isPlaceholder: false };
  return (endedAt ?? '') > (stored.endedAt ?? '') ? { ...stored, endedAt } : stored;
}

/** The highest `(revision, updatedBy)` wins, and `order` stays local. */
export function resolveTarget(stored: Target, incoming: Target): Target {
  const precedence =
    incoming.revision - stored.revision ||
    compareStrings(incoming.updatedBy ?? '', stored.updatedBy ?? '');
  return precedence > 0 ? { ...incoming, order: stored.order } : stored;
}
