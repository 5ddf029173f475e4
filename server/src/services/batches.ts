import { z } from 'zod';
import type { Database } from '../database/tables.js';
import { ApiError, catchApiError } from '../errors.js';
import type { Caller } from '../rules/identity.js';
import type { BatchResult, Rejection } from '../schemas/batches.js';
import { uuidSchema } from '../schemas/primitives.js';
import { parseInput } from '../validation.js';
import type { Collection, Identified } from './collections.js';
import { writeRecords } from './records.js';

const identifiedSchema = z.object({ id: uuidSchema });

/** Validates and stores each of `items`; one that is rejected does not block the others. */
export async function writeBatch<Input extends Identified, Stored extends Identified>(
  database: Database,
  caller: Caller,
  collection: Collection<Input, Stored>,
  items: unknown[],
): Promise<BatchResult> {
  const rejected: Rejection[] = [];
  function rejectItem(index: number, { errorCode, message }: ApiError): void {
    const id = identifiedSchema.safeParse(items[index]).data?.id ?? null;
    rejected.push({ index, id, errorCode, message });
  }

  const validItems: { index: number; input: Input }[] = [];
  items.forEach((item, index) => {
    const inputName = `body.${collection.table.name}.${index}`;
    const input = catchApiError(() => parseInput(collection.inputSchema, item, inputName));
    if (input instanceof ApiError) rejectItem(index, input);
    else validItems.push({ index, input });
  });

  const inputs = validItems.map(({ input }) => input);
  const results = await writeRecords(database, caller, collection, inputs);
  validItems.forEach(({ index }, resultIndex) => {
    const result = results[resultIndex];
    if (result instanceof ApiError) rejectItem(index, result);
  });

  return { rejected: rejected.sort((first, second) => first.index - second.index) };
}
