import type { Database, FolderRow } from '../database/tables.js';
import { ApiError, FolderNotFoundError } from '../errors.js';
import { findFolderOfMember } from '../queries/folders.js';
import type { Caller } from '../rules/identity.js';
import { recordContact } from './retention.js';

type FolderWrite<Result> = (transaction: Database, folder: FolderRow) => Promise<Result>;

export async function requireMembership(
  database: Database,
  caller: Caller,
  options = { forUpdate: false },
): Promise<FolderRow> {
  const folder = await findFolderOfMember(database, caller, options);
  if (!folder) throw new FolderNotFoundError();
  await recordContact(database, folder);
  return folder;
}

/** Runs `write` in a transaction that holds the folder's row lock. */
export function writeAsMember<Result>(
  database: Database,
  caller: Caller,
  write: FolderWrite<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const folder = await requireMembership(transaction, caller, { forUpdate: true });
    return write(transaction, folder);
  });
}

export function writeAsOwner<Result>(
  database: Database,
  caller: Caller,
  write: FolderWrite<Result>,
): Promise<Result> {
  return writeAsMember(database, caller, (transaction, folder) => {
    if (caller.memberId !== folder.owner_member_id) {
      throw new ApiError('owner_only', "Only the folder's owner can call this operation");
    }
    return write(transaction, folder);
  });
}
