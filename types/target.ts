import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';
import type { Mode } from './profile';

export const targetSchema = z.object({
  id: idSchema,
  kind: z.enum(['skill', 'group']),
  name: z.string(),
  note: z.string(),
  /** Position in this phone's list. Sync never changes it. */
  order: z.int(),
  archived: z.boolean(),
  createdAt: timestampSchema,
  /** Incremented by each edit. The highest `(revision, updatedBy)` wins a conflict. */
  revision: z.int(),
  /** The `memberId` of the last editor, or null when the edit was made without one. */
  updatedBy: idSchema.nullable(),
});
export type Target = z.infer<typeof targetSchema>;
export type TargetKind = Target['kind'];

/** `displayName` is `name` with a suffix such as " (2)" when active targets share a name. */
export type NamedTarget = Target & { displayName: string };

export const TARGET_KIND_BY_MODE: Record<Mode, TargetKind> = { athlete: 'skill', coach: 'group' };
