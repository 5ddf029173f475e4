import { sql, type Updateable } from 'kysely';
import type { Database, FolderRow, FolderTable } from '../database/tables.js';

export const CHANGE_CHANNEL = 'folder_changes';

export interface ChangePosition {
  changeMs: number;
  writeNumber: number;
}

/**
 * Reserves the `recordCount` positions after the returned one, stores `folderValues`, and wakes
 * the folder's long polls on commit. `transaction` must hold the lock on `folder`: that is what
 * puts positions in commit order. A change without records still advances the cursor by 1 ms.
 */
export async function advanceCursor(
  transaction: Database,
  folder: FolderRow,
  recordCount = 0,
  folderValues: Updateable<FolderTable> = {},
): Promise<ChangePosition> {
  const changeMs = Math.max(folder.last_change_ms, Date.now());
  await transaction
    .updateTable('folders')
    .set({
      ...folderValues,
      last_change_ms: changeMs + Math.max(recordCount, 1),
      write_count: folder.write_count + recordCount,
    })
    .where('id', '=', folder.id)
    .returning(sql`pg_notify(${CHANGE_CHANNEL}, id::text)`.as('notification'))
    .execute();
  return { changeMs, writeNumber: folder.write_count };
}
