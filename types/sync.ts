import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';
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
export type QueueItem = z.infer<typeof queueItemSchema>;

/** A queue holds the items from `firstItemId` up to, but not including, `nextItemId`. */
export const queueStateSchema = z.object({
  firstItemId: z.int(),
  nextItemId: z.int(),
  repCount: z.int(),
});
export type QueueState = z.infer<typeof queueStateSchema>;

export const invitationSchema = z.object({ code: z.string(), codeExpiresAt: timestampSchema });
export type Invitation = z.infer<typeof invitationSchema>;

export const memberSchema = z.object({
  memberId: idSchema,
  displayName: z.string(),
  isOwner: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

/** The part of the folder's history, from before sharing started, that is not queued yet. */
const backlogSchema = z.object({
  /** Index, in insertion order, of the session to queue next. It counts down to -1. */
  sessionIndex: z.int(),
  /** Index of that session's next rep. */
  repIndex: z.int(),
  remainingRepCount: z.int(),
  totalRepCount: z.int(),
});

const progressSchema = z.object({ completedCount: z.int(), totalCount: z.int() });

export const syncStateSchema = z.object({
  /** Generated at each share or join. A response that was requested under another is ignored. */
  membershipId: idSchema,
  /** The server's last `nextSince`. */
  cursor: timestampSchema.nullable(),
  lastSyncAt: timestampSchema.nullable(),
  backlog: backlogSchema.nullable(),
  /** Null unless the last page of changes had `hasMore`. */
  downloadProgress: progressSchema.nullable(),
  /** Only the owner has one. */
  invitation: invitationSchema.nullable(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export type SyncProgress = z.infer<typeof progressSchema> & { direction: 'upload' | 'download' };

export interface SyncStatus {
  state: 'synced' | 'pending' | 'offline' | 'failed';
  /** Logged or deleted reps that await upload. It is 0 when only other changes are pending. */
  pendingCount: number;
  /** Changes of any kind that the server rejected. */
  failedCount: number;
  /** Set during a transfer that takes several requests. */
  progress: SyncProgress | null;
  lastSyncAt: string | null;
}
