import { LONG_POLL_SECONDS } from '@/lib/api/ApiClient';
import { readSyncState } from '@/lib/storage/syncState';

import type { PollState, SyncContext } from './context';
import { CHANGES_PAGE_SIZE } from './limits';
import { awaitMemberResponse, type Membership, runIfCurrent } from './membership';
import { storeChanges } from './storeChanges';

function setPollState(context: SyncContext, membershipId: string, pollState: PollState): void {
  context.runtimeStore.setState(({ pollStates }) => ({
    pollStates: { ...pollStates, [membershipId]: pollState },
  }));
}

/** Downloads and stores the page after the stored cursor. Resolves to false if nothing changed. */
export async function downloadNextPage(
  context: SyncContext,
  membership: Membership,
  { timeoutSeconds = 0, signal }: { timeoutSeconds?: number; signal?: AbortSignal } = {},
): Promise<boolean> {
  const state = await runIfCurrent(context, membership, (transaction) =>
    readSyncState(transaction, membership),
  );
  if (!state) return false;

  const query = { since: state.cursor ?? undefined, timeoutSeconds, limit: CHANGES_PAGE_SIZE };
  const response = context.api.getChanges(membership, query, signal);
  const page = await awaitMemberResponse(context, membership, response);
  // Every commit reloads the focused screen, so an idle poll must not write.
  if (page.nextSince === state.cursor) return false;
  await storeChanges(context, membership, state.cursor, page);
  return true;
}

/** `downloadNextPage` as a long poll, which also records whether the server is reachable. */
export async function pollChanges(
  context: SyncContext,
  membership: Membership,
  { signal, canWait = true }: { signal?: AbortSignal; canWait?: boolean } = {},
): Promise<boolean> {
  const { membershipId } = membership;
  const previous = context.runtimeStore.getState().pollStates[membershipId];
  // The first poll, and one after a failure, use `timeoutSeconds` 0 to update the badge at once.
  const timeoutSeconds = canWait && previous && !previous.isFailing ? LONG_POLL_SECONDS : 0;
  try {
    const hasChanges = await downloadNextPage(context, membership, { timeoutSeconds, signal });
    const lastSuccessAt = context.getNow().toISOString();
    setPollState(context, membershipId, { isFailing: false, lastSuccessAt });
    return hasChanges;
  } catch (error) {
    const lastSuccessAt = previous?.lastSuccessAt ?? null;
    if (!signal?.aborted) setPollState(context, membershipId, { isFailing: true, lastSuccessAt });
    throw error;
  }
}
