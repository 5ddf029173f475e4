import { z } from 'zod';

import { idSchema, timestampSchema } from '@/types/primitives';
import { modeSchema } from '@/types/profile';
import { repSchema } from '@/types/rep';
import { sessionSchema } from '@/types/session';
import { invitationSchema, memberSchema } from '@/types/sync';
import { targetSchema } from '@/types/target';

import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];

const remoteRepSchema = repSchema.omit({ isOwnRep: true }).extend({ loggedBy: idSchema });
const remoteTargetSchema = targetSchema.extend({ updatedBy: idSchema });
const remoteFolderSchema = z.object({
  folderId: idSchema,
  originFolderId: idSchema,
  name: z.string(),
  mode: modeSchema,
});
const changesSchema = z.object({
  reps: z.array(remoteRepSchema),
  targets: z.array(remoteTargetSchema),
  sessions: z.array(sessionSchema),
  members: z.array(memberSchema),
  folder: remoteFolderSchema,
  nextSince: timestampSchema,
  hasMore: z.boolean(),
  remainingCount: z.int(),
});

/** Validators of response bodies. The compiler checks each against its generated type. */
export const responseSchemas = {
  Rep: remoteRepSchema,
  Target: remoteTargetSchema,
  Session: sessionSchema,
  Folder: remoteFolderSchema,
  Member: memberSchema,
  Invitation: invitationSchema,
  ShareResponse: invitationSchema.extend({ memberId: idSchema }),
  JoinResponse: remoteFolderSchema.extend({ memberId: idSchema }),
  Changes: z.compile(changesSchema),
} satisfies { [Name in keyof ApiSchemas]?: z.ZodType<ApiSchemas[Name]> };

/** Reads only `index`, so that an `errorCode` from a newer server cannot fail a whole batch. */
export const batchResultSchema = z.object({
  rejected: z.array(
    z.object({ index: z.int() }) satisfies z.ZodType<Pick<ApiSchemas['Rejection'], 'index'>>,
  ),
});
export type BatchResult = z.infer<typeof batchResultSchema>;
