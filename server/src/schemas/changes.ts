import { z } from 'zod';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, MAX_POLL_TIMEOUT_SECONDS } from '../limits.js';
import { folderSchema } from './folders.js';
import { memberSchema } from './members.js';
import { timestampInputSchema, timestampSchema } from './primitives.js';
import { repSchema } from './reps.js';
import { sessionSchema } from './sessions.js';
import { targetSchema } from './targets.js';

export const changesQuerySchema = z.object({
  since: timestampInputSchema
    .optional()
    .meta({ description: 'The previous `nextSince`. Omit it to read from the start.' }),
  timeoutSeconds: z.coerce.number().int().min(0).max(MAX_POLL_TIMEOUT_SECONDS).default(0).meta({
    type: 'integer',
    minimum: 0,
    maximum: MAX_POLL_TIMEOUT_SECONDS,
    description: 'How long to wait when nothing has changed.',
  }),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE)
    .meta({ description: 'Page size, counting reps, targets and sessions together.' }),
});

export const changesSchema = z
  .object({
    reps: z.array(repSchema),
    targets: z.array(targetSchema),
    sessions: z.array(sessionSchema),
    members: z.array(memberSchema).meta({ description: 'All current members, on every page.' }),
    folder: folderSchema,
    nextSince: timestampSchema,
    hasMore: z.boolean(),
    remainingCount: z.int().min(0).meta({
      description:
        'Rows after this page; 0 without `hasMore`. An upper bound: a row counts once per edit.',
    }),
  })
  .meta({ id: 'Changes' });

export type ChangesQuery = z.infer<typeof changesQuerySchema>;
export type Changes = z.infer<typeof changesSchema>;
