import { z } from 'zod';

const seasonStartYearSchema = z.coerce.number().int().min(1970).max(9998).optional();

/** The query parameters of the `/stat-card` route. */
export const statCardParamsSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('session'), sessionId: z.string() }),
  z.object({
    kind: z.literal('target'),
    targetId: z.string().min(1),
    seasonStartYear: seasonStartYearSchema,
  }),
  z.object({ kind: z.literal('season'), seasonStartYear: seasonStartYearSchema }),
]);
export type StatCardParams = z.infer<typeof statCardParamsSchema>;
