import { z } from 'zod';
import {
  displayNameSchema,
  nameSchema,
  textSchema,
  timestampSchema,
  uuidSchema,
} from './primitives.js';

const modeSchema = z.enum(['athlete', 'coach']).meta({ id: 'Mode' });

export const folderSchema = z
  .object({ folderId: uuidSchema, originFolderId: uuidSchema, name: z.string(), mode: modeSchema })
  .meta({ id: 'Folder' });

export const invitationSchema = z
  .object({ code: z.string().length(6), codeExpiresAt: timestampSchema })
  .meta({ id: 'Invitation' });

export const shareRequestSchema = z
  .object({
    originFolderId: uuidSchema.optional().meta({ description: 'Defaults to the path folderId.' }),
    name: nameSchema.optional().meta({ description: 'Defaults to "Shared folder".' }),
    mode: modeSchema.optional(),
    displayName: displayNameSchema.optional().meta({ description: 'Defaults to "Owner".' }),
  })
  .meta({ id: 'ShareRequest', description: 'Used only by the call that creates the folder.' });

export const shareResponseSchema = z
  .object({ ...invitationSchema.shape, memberId: z.uuid() })
  .meta({ id: 'ShareResponse' });

export const joinRequestSchema = z
  .object({
    code: textSchema.min(1).max(64),
    deviceId: uuidSchema,
    displayName: displayNameSchema,
  })
  .meta({ id: 'JoinRequest' });

export const joinResponseSchema = z
  .object({ ...folderSchema.shape, memberId: z.uuid() })
  .meta({ id: 'JoinResponse' });

export const renameFolderRequestSchema = z
  .object({ name: nameSchema })
  .meta({ id: 'RenameFolderRequest' });

export type Folder = z.infer<typeof folderSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type ShareRequest = z.infer<typeof shareRequestSchema>;
export type ShareResponse = z.infer<typeof shareResponseSchema>;
export type JoinRequest = z.infer<typeof joinRequestSchema>;
export type JoinResponse = z.infer<typeof joinResponseSchema>;
