import { readFolder } from '@/lib/storage/folderRepository';
import type { Folder } from '@/types/folder';
import type { Rep } from '@/types/rep';

import type { ServiceContext } from './context';
import { RuleViolationError } from './errors';
import { applyLocalRecords } from './mergeRecords';

/**
 * In a shared folder the server lets only the author or the owner delete a rep. A rep without
 * `loggedBy` has yet to be uploaded by this phone, which makes this phone its author.
 */
export function canDeleteRep({ sharing }: Folder, { loggedBy }: Rep): boolean {
  return !sharing || sharing.isOwner || loggedBy === null || loggedBy === sharing.memberId;
}

/** Soft-deletes `reps` in one atomic write. Undo passes the reps that `logReps` returned. */
export function deleteReps(
  { database }: ServiceContext,
  { folderId, reps }: { folderId: string; reps: Rep[] },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const folder = await readFolder(transaction, folderId);
    if (!reps.every((rep) => canDeleteRep(folder, rep))) {
      throw new RuleViolationError(
        'Only the person who logged a rep, or who shared the folder, can delete it.',
      );
    }
    const deletedReps = reps.map((rep) => ({ ...rep, deleted: true }));
    await applyLocalRecords(transaction, folder, { reps: deletedReps });
  });
}
