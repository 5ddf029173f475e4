import { UnreadableValueError } from '@/lib/storage/errors';
import { readFolder } from '@/lib/storage/folderRepository';
import { getLogSelectionKey } from '@/lib/storage/keys';
import type { Transaction } from '@/lib/storage/Transaction';
import type { LogSelection } from '@/types/logSelection';

import type { ServiceContext } from './context';

const EMPTY_SELECTION: LogSelection = {
  activeSkillId: null,
  activeGroupId: null,
  exclusions: [],
};

/** An unreadable selection reads as empty, so that it cannot block logging. */
export async function readLogSelection(
  transaction: Transaction,
  folderId: string,
): Promise<LogSelection> {
  try {
    return (await transaction.get(getLogSelectionKey(folderId))) ?? EMPTY_SELECTION;
  } catch (error) {
    if (error instanceof UnreadableValueError) return EMPTY_SELECTION;
    throw error;
  }
}

/** Rejects, and overwrites nothing, when the stored selection is unreadable. */
export function updateLogSelection(
  { database }: ServiceContext,
  { folderId, changes }: { folderId: string; changes: Partial<LogSelection> },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const folder = await readFolder(transaction, folderId);
    const key = getLogSelectionKey(folder.id);
    transaction.set(key, { ...EMPTY_SELECTION, ...(await transaction.get(key)), ...changes });
  });
}
