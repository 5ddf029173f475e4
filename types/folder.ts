import { z } from 'zod';

import { outcomeCountsSchema } from './outcome';
import { idSchema, timestampSchema } from './primitives';
import { type Mode, modeSchema, type Profile } from './profile';
import { folderSharingSchema } from './sync';

export const folderSchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  /** Null for a private folder. */
  sharing: folderSharingSchema.nullable(),
  /** Keeps the folder's mode after sharing ends, until the user next chooses a mode. */
  lastSharedMode: modeSchema.optional(),
});
export type Folder = z.infer<typeof folderSchema>;

/** A shared folder keeps the mode that it was shared in; a private one follows the profile. */
export function getFolderMode(folder: Folder, profile: Profile): Mode {
  return folder.sharing?.mode ?? folder.lastSharedMode ?? profile.mode;
}

export const folderSummarySchema = z.object({
  repCount: z.int(),
  ownCounts: outcomeCountsSchema,
  /** Merged sessions that hold at least one of the user's own reps. */
  ownSessionCount: z.int(),
  latestSession: z.object({ startedAt: timestampSchema, partIds: z.array(idSchema) }).nullable(),
});
export type FolderSummary = z.infer<typeof folderSummarySchema>;

export type FolderWithSummary = Folder & { summary: FolderSummary };
