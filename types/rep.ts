import { z } from 'zod';

import { outcomeSchema } from './outcome';
import { idSchema, timestampSchema } from './primitives';

export const repSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  targetId: idSchema,
  /** The skill that a group threw, when the coach tagged it. */
  skillId: idSchema.nullable(),
  outcome: outcomeSchema,
  at: timestampSchema,
  /** The author's `memberId` as the server reported it, or null until it has. Never a `deviceId`. */
  loggedBy: idSchema.nullable(),
  loggedByName: z.string(),
  /** True when this phone's user logged the rep. Unlike `loggedBy`, sync and restore keep it. */
  isOwnRep: z.boolean(),
  deleted: z.boolean(),
});
export type Rep = z.infer<typeof repSchema>;
