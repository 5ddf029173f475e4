import { z } from 'zod';
import {
  nameSchema,
  textSchema,
  timestampInputSchema,
  timestampSchema,
  uuidSchema,
} from './primitives.js';

const targetKindSchema = z.enum(['skill', 'group']).meta({ id: 'TargetKind' });

export const targetInputSchema = z
  .object({
    id: uuidSchema,
    kind: targetKindSchema,
    name: nameSchema,
    note: textSchema.max(200),
    order: z.int32(),
    archived: z.boolean(),
    createdAt: timestampInputSchema,
    revision: z.int().min(0).max(1_000_000_000).optional().meta({
      description: 'The last revision seen plus 1. Defaults to the stored revision plus 1.',
    }),
    folderId: z.string().optional().meta({ description: 'Ignored; the path names the folder.' }),
  })
  .meta({ id: 'TargetInput' });

export const targetSchema = z
  .object({
    id: uuidSchema,
    kind: targetKindSchema,
    name: z.string(),
    note: z.string(),
    order: z.int32(),
    archived: z.boolean(),
    createdAt: timestampSchema,
    revision: z.int().min(0),
    updatedBy: z.uuid().meta({ description: 'The memberId of the winning edit.' }),
  })
  .meta({ id: 'Target' });

export type TargetInput = z.infer<typeof targetInputSchema>;
export type Target = z.infer<typeof targetSchema>;
