import takeWhile from 'lodash/takeWhile';

import type { ApiClient, Caller } from '@/lib/api/ApiClient';
import { isRejection } from '@/lib/api/ApiError';
import type { ApiSchemas, BatchResult } from '@/lib/api/responseSchemas';
import type { Rep } from '@/types/rep';
import type { Change, QueueItem } from '@/types/sync';
import type { Target } from '@/types/target';

function toRepInput(rep: Rep): ApiSchemas['RepInput'] {
  const { id, sessionId, targetId, skillId, outcome, at, loggedByName, deleted } = rep;
  return { id, sessionId, targetId, skillId, outcome, at, loggedByName, deleted };
}

function toTargetInput(target: Target): ApiSchemas['TargetInput'] {
  const { id, kind, name, note, order, archived, createdAt, revision } = target;
  return { id, kind, name, note, order, archived, createdAt, revision };
}

/** The leading items that fit one request: consecutive reps, consecutive sessions, or one item. */
export function selectRequestItems(items: readonly QueueItem[]): QueueItem[] {
  const kind = items[0]?.change.kind;
  if (kind !== 'rep' && kind !== 'session') return items.slice(0, 1);
  return takeWhile(items, ({ change }) => change.kind === kind);
}

function sendChange(api: ApiClient, caller: Caller, change: Change): Promise<unknown> {
  switch (change.kind) {
    case 'rep':
      return api.putRep(caller, toRepInput(change.rep));
    case 'session':
      return api.putSession(caller, change.session);
    case 'target':
      return api.putTarget(caller, toTargetInput(change.target));
    case 'folderName':
      return api.renameFolder(caller, { name: change.name });
    case 'displayName':
      return api.renameMember(caller, { displayName: change.displayName });
  }
}

function sendBatch(api: ApiClient, caller: Caller, changes: Change[]): Promise<BatchResult> {
  const reps = changes.flatMap((change) => (change.kind === 'rep' ? toRepInput(change.rep) : []));
  const sessions = changes.flatMap((change) => (change.kind === 'session' ? change.session : []));
  return reps.length > 0 ? api.putRepBatch(caller, reps) : api.putSessionBatch(caller, sessions);
}

/**
 * Sends the changes of `selectRequestItems` in one request and returns those that the server
 * rejected. Throws when the request has to be repeated.
 */
export async function sendChanges(
  api: ApiClient,
  caller: Caller,
  changes: Change[],
): Promise<Change[]> {
  try {
    const [firstChange] = changes;
    if (firstChange && changes.length === 1) {
      await sendChange(api, caller, firstChange);
      return [];
    }
    const { rejected } = await sendBatch(api, caller, changes);
    return rejected.flatMap(({ index }) => changes[index] ?? []);
  } catch (error) {
    if (isRejection(error)) return changes;
    throw error;
  }
}
