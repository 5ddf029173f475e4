import { z } from 'zod';

import { idSchema } from './primitives';
import { modeSchema } from './profile';
import { repSchema } from './rep';
import { sessionSchema } from './session';
import { targetSchema } from './target';

export const folderSharingSchema = z.object({
  /** The folder's id in API paths, generated each time sharing starts. */
  remoteId: idSchema,
  /** The mode that the folder was shared in. It overrides the profile's mode. */
  mode: modeSchema,
  isOwner: z.boolean(),
  /** Null until the server has registered the folder. */
  memberId: idSchema.nullable(),
});
export type FolderSharing = z.infer<typeof folderSharingSchema>;

const changeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('rep'), rep: repSchema }),
  z.object({ kind: z.literal('target'), target: targetSchema }),
  z.object({ kind: z.literal('session'), session: sessionSchema }),
  z.object({ kind: z.literal('folderName'), name: z.string() }),
  z.object({ kind: z.literal('displayName'), displayName: z.string() }),
]);
export type Change = z.infer<typeof changeSchema>;

export const queueItemSchema = z.object({ id: z.int(), change: changeSchema });

export const queueStateSchema = z.object({ nextItemId: z.int(), pendingCount: z.int() });
