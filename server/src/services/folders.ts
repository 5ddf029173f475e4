import type { Database, FolderRow } from '../database/tables.js';
import { advanceCursor } from '../queries/cursor.js';
import { deleteFolder, hasFolderWith, insertFolder, updateFolder } from '../queries/folders.js';
import { upsertMember } from '../queries/members.js';
import type { Caller } from '../rules/identity.js';
import { computeCodeExpiry } from '../rules/join-codes.js';
import type { Folder, Invitation, ShareRequest, ShareResponse } from '../schemas/folders.js';
import { writeAsOwner } from './access.js';
import { generateUnusedCode, issueInvitation } from './invitations.js';
import type { Quota } from './rate-limiter.js';

export function toFolder(row: FolderRow): Folder {
  return { folderId: row.id, originFolderId: row.origin_folder_id, name: row.name, mode: row.mode };
}

/** Does nothing if a concurrent request created the folder first. */
function createFolder(database: Database, caller: Caller, request: ShareRequest): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const isInserted = await insertFolder(transaction, {
      id: caller.folderId,
      origin_folder_id: request.originFolderId ?? caller.folderId,
      name: request.name ?? 'Shared folder',
      mode: request.mode ?? 'coach',
      owner_member_id: caller.memberId,
      join_code: await generateUnusedCode(transaction),
      code_expires_at: computeCodeExpiry(Date.now()),
      last_change_ms: Date.now(),
    });
    if (isInserted) await upsertMember(transaction, caller, request.displayName ?? 'Owner');
  });
}

export async function shareFolder(
  database: Database,
  caller: Caller,
  request: ShareRequest,
  creationQuota: Quota,
): Promise<ShareResponse> {
  if (!(await hasFolderWith(database, 'id', caller.folderId))) {
    await creationQuota.consume();
    await createFolder(database, caller, request);
  }
  const invitation = await writeAsOwner(database, caller, (transaction, folder) =>
    issueInvitation(transaction, folder.id, folder.join_code),
  );
  return { ...invitation, memberId: caller.memberId };
}

export function replaceCode(database: Database, caller: Caller): Promise<Invitation> {
  return writeAsOwner(database, caller, async (transaction, folder) =>
    issueInvitation(transaction, folder.id, await generateUnusedCode(transaction)),
  );
}

export function renameFolder(database: Database, caller: Caller, name: string): Promise<Folder> {
  return writeAsOwner(database, caller, async (transaction, folder) => {
    await updateFolder(transaction, folder.id, { name });
    await advanceCursor(transaction, folder);
    return toFolder({ ...folder, name });
  });
}

export function eraseFolder(database: Database, caller: Caller): Promise<void> {
  return writeAsOwner(database, caller, async (transaction, folder) => {
    // Wakes the members' long polls, which then find no folder.
    await advanceCursor(transaction, folder);
    await deleteFolder(transaction, folder.id);
  });
}
