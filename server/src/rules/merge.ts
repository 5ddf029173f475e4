import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../errors.js';
import type { Rep, RepInput } from '../schemas/reps.js';
import type { Session, SessionInput } from '../schemas/sessions.js';
import type { Target, TargetInput } from '../schemas/targets.js';
import type { Writer } from './identity.js';

/** A rep is immutable, except that `deleted` can go from false to true. */
export function mergeRep(stored: Rep | undefined, input: RepInput, writer: Writer): Rep {
  if (!stored) {
    const { id, sessionId, targetId, skillId = null, outcome, at, loggedByName, deleted } = input;
    const loggedBy = writer.memberId;
    return { id, sessionId, targetId, skillId, outcome, at, loggedBy, loggedByName, deleted };
  }
  if (stored.deleted || !input.deleted) return stored;
  if (!writer.isOwner && stored.loggedBy !== writer.memberId) {
    throw new ApiError(
      'rep_delete_forbidden',
      "Only the rep's author or the folder's owner can set deleted",
    );
  }
  return { ...stored, deleted: true };
}

/** The earliest `startedAt` and the latest non-null `endedAt` win, in any order of arrival. */
export function mergeSession(stored: Session | undefined, input: SessionInput): Session {
  if (!stored) return input;
  // UTC timestamps of equal precision sort as strings, and all of them sort after ''.
  const isEarlierStart = input.startedAt < stored.startedAt;
  const isLaterEnd = (input.endedAt ?? '') > (stored.endedAt ?? '');
  if (!isEarlierStart && !isLaterEnd) return stored;
  return {
    id: stored.id,
    startedAt: isEarlierStart ? input.startedAt : stored.startedAt,
    endedAt: isLaterEnd ? input.endedAt : stored.endedAt,
  };
}

/** The highest (revision, memberId) wins; on a tie the stored edit stays. */
export function mergeTarget(
  stored: Target | undefined,
  input: TargetInput,
  writer: Writer,
): Target {
  const { id, kind, name, note, order, archived, createdAt } = input;
  const content = { id, kind, name, note, order, archived, createdAt };
  const revision = input.revision ?? (stored?.revision ?? 0) + 1;
  const edit = { ...content, revision, updatedBy: writer.memberId };
  if (!stored) return edit;

  const isRetry =
    input.revision === undefined && isDeepStrictEqual({ ...stored, ...content }, stored);
  if (isRetry) return stored;

  const isNewer =
    revision === stored.revision ? edit.updatedBy > stored.updatedBy : revision > stored.revision;
  return isNewer ? edit : stored;
}
