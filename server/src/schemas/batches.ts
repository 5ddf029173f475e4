import { z } from 'zod';
import { errorCodeSchema } from './errors.js';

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
