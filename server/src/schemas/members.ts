import { z } from 'zod';
import { displayNameSchema } from './primitives.js';

export const memberSchema = z
  .object({ memberId: z.uuid(), displayName: z.string(), isOwner: z.boolean() })
  .meta({ id: 'Member' });

export const renameMemberRequestSchema = z
  .object({ displayName: displayNameSchema })
  .meta({ id: 'RenameMemberRequest' });

export type Member = z.infer<typeof memberSchema>;
