import { z } from 'zod';
import { MAX_BATCH_SIZE } from '../limits.js';
import { timestampInputSchema, timestampSchema, uuidSchema } from './primitives.js';

export const sessionInputSchema = z
  .object({
    id: uuidSchema,
    startedAt: timestampInputSchema,
    endedAt: timestampInputSchema.nullable(),
  })
  .meta({ id: 'SessionInput' });

export const sessionBatchSchema = z
  .object({ sessions: z.array(sessionInputSchema).max(MAX_BATCH_SIZE) })
  .meta({ id: 'SessionBatchRequest' });

export const sessionSchema = z
  .object({ id: uuidSchema, startedAt: timestampSchema, endedAt: timestampSchema.nullable() })
  .meta({ id: 'Session' });

export type SessionInput = z.infer<typeof sessionInputSchema>;
export type Session = z.infer<typeof sessionSchema>;
