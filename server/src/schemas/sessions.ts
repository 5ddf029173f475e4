import { z } from 'zod';
import { createBatchArraySchema } from './batches.js';
import { timestampInputSchema, timestampSchema, uuidSchema } from './primitives.js';

export const sessionInputSchema = z
  .object({
    id: uuidSchema,
    startedAt: timestampInputSchema,
    endedAt: timestampInputSchema.nullable(),
  })
  .meta({ id: 'SessionInput' });

export const sessionBatchSchema = z
  .object({ sessions: createBatchArraySchema(sessionInputSchema) })
  .meta({ id: 'SessionBatchRequest' });

/** Leaves the items unparsed, so that each can be rejected separately. */
export const sessionBatchEnvelopeSchema = z.object({
  sessions: createBatchArraySchema(z.unknown()),
});

export const sessionSchema = z
  .object({ id: uuidSchema, startedAt: timestampSchema, endedAt: timestampSchema.nullable() })
  .meta({ id: 'Session' });

export type SessionInput = z.infer<typeof sessionInputSchema>;
export type Session = z.infer<typeof sessionSchema>;
