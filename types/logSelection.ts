import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';

/** An interval in which this phone leaves a group out of its rounds. */
const groupExclusionSchema = z.object({
  groupId: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
});
export type GroupExclusion = z.infer<typeof groupExclusionSchema>;

/** What the user has selected on Log in one folder. It is never synced. */
export const logSelectionSchema = z.object({
  activeSkillId: idSchema.nullable(),
  activeGroupId: idSchema.nullable(),
  /** Stored as `skillId` on each group rep. Absent until the user chooses; null is "No skill". */
  skillTagId: idSchema.nullish(),
  exclusions: z.array(groupExclusionSchema),
});
export type LogSelection = z.infer<typeof logSelectionSchema>;

export const ACTIVE_ID_FIELD_BY_KIND = { skill: 'activeSkillId', group: 'activeGroupId' } as const;
