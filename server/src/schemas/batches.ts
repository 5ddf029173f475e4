import { z } from 'zod';
import { MAX_BATCH_SIZE } from '../limits.js';
import { errorCodeSchema } from './errors.js';

export function createBatchArraySchema<Item extends z.ZodType>(itemSchema: Item): z.ZodArray<Item> {
  return z.array(itemSchema).max(MAX_BATCH_SIZE);
}

const rejectionSchema = z
  .object({
    index: z.int().min(0).meta({ description: 'Index of the item in the request array.' }),
    id: z.uuid().nullable().meta({ description: 'Null when the item has no valid id.' }),
    errorCode: errorCodeSchema,
    message: z.string(),
  })
  .meta({ id: 'Rejection' });

export const batchResultSchema = z
  .object({ rejected: z.array(rejectionSchema) })
  .meta({ id: 'BatchResult', description: 'Every item that is not in `rejected` is stored.' });

export type Rejection = z.infer<typeof rejectionSchema>;
export type BatchResult = z.infer<typeof batchResultSchema>;
