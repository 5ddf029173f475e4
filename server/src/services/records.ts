import assert from 'node:assert/strict';
import type { Database } from '../database/tables.js';
import { ApiError, catchApiError, FolderLimitError } from '../errors.js';
import { advanceCursor } from '../queries/cursor.js';
import { selectRecordsById, upsertRecords } from '../queries/records.js';
import type { Caller } from '../rules/identity.js';
import { writeAsMember } from './access.js';
import type { Collection, Identified } from './collections.js';

/**
 * Merges `inputs` in order, in one transaction. Returns, for each input, the stored record or the
 * error that rejected it. Only records that changed are written and given a new cursor.
 */
export function writeRecords<Input extends Identified, Stored extends Identified>(
  database: Database,
  caller: Caller,
  collection: Collection<Input, Stored>,
  inputs: Input[],
): Promise<(Stored | ApiError)[]> {
  return writeAsMember(database, caller, async (transaction, folder) => {
    const { memberId } = caller;
    const writer = { memberId, isOwner: memberId === folder.owner_member_id };
    const ids = inputs.map((input) => input.id);
    const storedRecords = await selectRecordsById(transaction, collection.table, folder.id, ids);
    const storedById = new Map(storedRecords.map((record) => [record.id, record]));
    const changedById = new Map<string, Stored>();
    let recordCount = folder[collection.countColumn];

    function applyInput(input: Input): Stored {
      const stored = changedById.get(input.id) ?? storedById.get(input.id);
      if (!stored && recordCount >= collection.maxCount) {
        throw new FolderLimitError(collection.table.name, collection.maxCount);
      }
      const merged = collection.mergeRecord(stored, input, writer);
      if (merged !== stored) changedById.set(input.id, merged);
      if (!stored) recordCount += 1;
      return merged;
    }

    const results = inputs.map((input) => catchApiError(() => applyInput(input)));
    if (changedById.size > 0) {
      const folderValues = { [collection.countColumn]: recordCount };
      await upsertRecords(transaction, collection.table, folder.id, {
        records: [...changedById.values()],
        start: await advanceCursor(transaction, folder, changedById.size, folderValues),
        areAllNew: storedById.size === 0,
      });
    }
    return results;
  });
}

export async function writeRecord<Input extends Identified, Stored extends Identified>(
  database: Database,
  caller: Caller,
  collection: Collection<Input, Stored>,
  input: Input,
): Promise<Stored> {
  const [result] = await writeRecords(database, caller, collection, [input]);
  assert(result);
  if (result instanceof ApiError) throw result;
  return result;
}
