import { z } from 'zod';
import { createBatchArraySchema } from './batches.js';
import { textSchema, timestampInputSchema, timestampSchema, uuidSchema } from './primitives.js';

const outcomeSchema = z
  .enum(['hit', 'bobble', 'building_fall', 'major_fall'])
  .meta({ id: 'Outcome' });

export const repInputSchema = z
  .object({
    id: uuidSchema,
    sessionId: uuidSchema,
    targetId: uuidSchema,
    skillId: uuidSchema.nullable().optional(),
    outcome: outcomeSchema,
    at: timestampInputSchema,
    loggedByName: textSchema.min(1).max(30),
    deleted: z.boolean(),
    loggedBy: z.string().optional().meta({ description: 'Ignored; set from the device header.' }),
    syncState: z.string().optional().meta({ description: 'Ignored.' }),
  })
  .meta({ id: 'RepInput' });

export const repBatchSchema = z
  .object({ reps: createBatchArraySchema(repInputSchema) })
  .meta({ id: 'RepBatchRequest' });

/** Leaves the items unparsed, so that each can be rejected separately. */
export const repBatchEnvelopeSchema = z.object({ reps: createBatchArraySchema(z.unknown()) });

export const repSchema = z
  .object({
    id: uuidSchema,
    sessionId: uuidSchema,
    targetId: uuidSchema,
    skillId: uuidSchema.nullable(),
    outcome: outcomeSchema,
    at: timestampSchema,
    loggedBy: z.uuid().meta({ description: 'The memberId that first uploaded the rep.' }),
    loggedByName: z.string(),
    deleted: z.boolean(),
  })
  .meta({ id: 'Rep' });

export type RepInput = z.infer<typeof repInputSchema>;
export type Rep = z.infer<typeof repSchema>;
