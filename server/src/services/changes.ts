import { repTable, sessionTable, targetTable } from '../database/record-tables.js';
import type { Database, FolderRow } from '../database/tables.js';
import type { Subscription } from '../notifications/subscriptions.js';
import { listMembers } from '../queries/members.js';
import { findPageEnd, selectRecordsInRange } from '../queries/records.js';
import type { Caller } from '../rules/identity.js';
import type { Changes, ChangesQuery } from '../schemas/changes.js';
import { requireMembership } from './access.js';
import { toFolder } from './folders.js';

/**
 * Needs no transaction: every write up to `folder.last_change_ms` has committed, and a record
 * that is rewritten between these queries moves past that cursor, to a later page.
 */
async function readPage(
  database: Database,
  folder: FolderRow,
  afterMs: number,
  pageSize: number,
): Promise<Changes> {
  const unreadRange = { afterMs, untilMs: folder.last_change_ms };
  const pageEnd = await findPageEnd(database, folder.id, unreadRange, pageSize);
  const pageRange = pageEnd ? { afterMs, untilMs: pageEnd.changeMs } : unreadRange;
  const [reps, targets, sessions, members] = await Promise.all([
    selectRecordsInRange(database, repTable, folder.id, pageRange),
    selectRecordsInRange(database, targetTable, folder.id, pageRange),
    selectRecordsInRange(database, sessionTable, folder.id, pageRange),
    listMembers(database, folder),
  ]);
  return {
    reps,
    targets,
    sessions,
    members,
    folder: toFolder(folder),
    nextSince: new Date(pageRange.untilMs).toISOString(),
    hasMore: pageEnd !== undefined,
    remainingCount: pageEnd ? folder.write_count - pageEnd.writeNumber : 0,
  };
}

/** Returns a page once the folder's cursor differs from `since` or `subscription` closes. */
export async function pollChanges(
  database: Database,
  caller: Caller,
  { since, limit }: ChangesQuery,
  subscription: Subscription,
): Promise<Changes> {
  const sinceMs = since ? Date.parse(since) : 0;
  let folder = await requireMembership(database, caller);
  while (folder.last_change_ms === sinceMs && !subscription.isClosed) {
    await subscription.waitForNotification();
    folder = await requireMembership(database, caller);
  }
  return readPage(database, folder, sinceMs, limit);
}
