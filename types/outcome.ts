import { z } from 'zod';

export const OUTCOMES = ['hit', 'bobble', 'building_fall', 'major_fall'] as const;

export const outcomeSchema = z.enum(OUTCOMES);
export type Outcome = z.infer<typeof outcomeSchema>;

export const outcomeCountsSchema = z.object({
  hit: z.number(),
  bobble: z.number(),
  building_fall: z.number(),
  major_fall: z.number(),
});
export type OutcomeCounts = z.infer<typeof outcomeCountsSchema>;
