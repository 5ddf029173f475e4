import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';

import type { ApiSchemas } from '@/lib/api/responseSchemas';
import type { ServiceContext } from '@/lib/services/context';
import { mergeRecords } from '@/lib/services/mergeRecords';
import { writeFolder } from '@/lib/storage/folderRepository';
import { getSessionKey } from '@/lib/storage/keys';
import { readProfile } from '@/lib/storage/profileRepository';
import { readStoredReps } from '@/lib/storage/repRepository';
import { getMembersKey, patchSyncState, readSyncState } from '@/lib/storage/syncState';
import type { Transaction } from '@/lib/storage/Transaction';
import type { Rep } from '@/types/rep';
import type { SyncState } from '@/types/sync';

import { MAX_SESSIONS_PER_TRANSACTION } from './limits';
import { type Membership, runIfCurrent, type SharedFolder } from './membership';

type Page = ApiSchemas['Changes'];
type PagePart = Pick<Page, 'targets' | 'sessions' | 'reps'>;

/** Splits `page` by session into parts that each fit one transaction. There is at least one. */
function splitPage({ targets, sessions, reps }: Page): PagePart[] {
  const sessionIds = uniq([...sessions.map(({ id }) => id), ...reps.map((rep) => rep.sessionId)]);
  if (sessionIds.length === 0) return [{ targets, sessions, reps }];
  return chunk(sessionIds, MAX_SESSIONS_PER_TRANSACTION).map((ids, partIndex) => {
    const partSessionIds = new Set(ids);
    return {
      targets: partIndex === 0 ? targets : [],
      sessions: sessions.filter(({ id }) => partSessionIds.has(id)),
      reps: reps.filter((rep) => partSessionIds.has(rep.sessionId)),
    };
  });
}

/**
 * Sets `isOwnRep` on the user's reps that this phone no longer holds, as after deleting the folder
 * and rejoining. `loggedBy` alone is not enough: it names the first uploader, who may have sent
 * other people's reps. A rep that is stored already keeps its stored flag.
 */
async function markOwnReps(
  transaction: Transaction,
  folder: SharedFolder,
  reps: Page['reps'],
): Promise<Rep[]> {
  const { displayName } = await readProfile(transaction);
  const candidates = reps.filter(
    (rep) => rep.loggedBy === folder.sharing.memberId && rep.loggedByName === displayName,
  );
  const ownRepIds = new Set(candidates.map(({ id }) => id));
  for (const sessionId of uniq(candidates.map((rep) => rep.sessionId))) {
    const session = await transaction.get(getSessionKey(folder.id, sessionId));
    const storedReps = session ? await readStoredReps(transaction, folder.id, session) : [];
    for (const { id } of storedReps) ownRepIds.delete(id);
  }
  return reps.map((rep) => ({ ...rep, isOwnRep: ownRepIds.has(rep.id) }));
}

async function writeFolderDetails(
  transaction: Transaction,
  membership: Membership,
  folder: SharedFolder,
  { members, folder: { name } }: Page,
): Promise<void> {
  const membersKey = getMembersKey(membership);
  if (!isEqual(await transaction.get(membersKey), members)) transaction.set(membersKey, members);
  // Only the owner renames, so the owner's name is never older than the server's.
  if (!folder.sharing.isOwner && folder.name !== name) {
    await writeFolder(transaction, { ...folder, name });
  }
}

function advanceProgress(
  { downloadProgress }: SyncState,
  page: Page,
): SyncState['downloadProgress'] {
  if (!page.hasMore) return null;
  const rowCount = page.reps.length + page.sessions.length + page.targets.length;
  const completedCount = (downloadProgress?.completedCount ?? 0) + rowCount;
  return { completedCount, totalCount: completedCount + page.remainingCount };
}

/**
 * Merges `page`, the response to the cursor `since`. The new cursor is stored with the last part,
 * so an interrupted page is downloaded again. A page whose `since` is out of date is ignored.
 */
export async function storeChanges(
  context: ServiceContext,
  membership: Membership,
  since: string | null,
  page: Page,
): Promise<void> {
  const parts = splitPage(page);
  for (const part of parts) {
    await runIfCurrent(context, membership, async (transaction, folder) => {
      const state = await readSyncState(transaction, membership);
      if (state.cursor !== since) return;
      const reps = await markOwnReps(transaction, folder, part.reps);
      await mergeRecords(transaction, folder.id, { ...part, reps });
      if (part !== parts.at(-1)) return;

      await writeFolderDetails(transaction, membership, folder, page);
      await patchSyncState(transaction, membership, {
        cursor: page.nextSince,
        lastSyncAt: context.getNow().toISOString(),
        downloadProgress: advanceProgress(state, page),
      });
    });
  }
}
