import { z } from 'zod';

import {
  displayNameSchema,
  folderNameSchema,
  labelsSchema,
  noteSchema,
  targetNameSchema,
} from '@/lib/text/inputSchemas';
import { earnedCardSchema } from '@/types/card';
import { outcomeSchema } from '@/types/outcome';
import { idSchema, timestampSchema } from '@/types/primitives';
import { profileSchema } from '@/types/profile';
import { sessionSchema } from '@/types/session';
import { targetSchema } from '@/types/target';

// A backup is JSON Lines: the signature, then one record a line. See docs/file-formats.md.
// Fields are listed one by one, so that a field added to a stored record does not enter the file.

export const BACKUP_FORMAT = 'backspot-backup';
export const BACKUP_VERSION = 1;

/** A restore reads the file into one string, which on Android must fit the Java heap. */
export const MAX_BACKUP_BYTES = 40_000_000;
export const MAX_BACKUP_REP_COUNT = 300_000;
export const MAX_ROWS_PER_RECORD = 1000;

/** The sync server's limit, which a shared folder can reach. */
const MAX_BACKUP_TARGETS_PER_FOLDER = 2000;
const MAX_CARD_COUNT = 1000;
const MAX_CARD_ID_LENGTH = 100;

/** The first line, which keeps this shape in every version. */
export const signatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const backupSettingsSchema = profileSchema
  .pick({
    mode: true,
    weekStart: true,
    seasonStartMonth: true,
    hideDubiousCards: true,
    isFloorViewEnabled: true,
    activeFolderId: true,
  })
  .extend({ displayName: displayNameSchema, labels: labelsSchema });
export type BackupSettings = z.infer<typeof backupSettingsSchema>;

export const backupTargetSchema = targetSchema
  .pick({ id: true, kind: true, order: true, archived: true, createdAt: true, revision: true })
  .extend({ name: targetNameSchema, note: noteSchema });

export const profileRecordSchema = z.object({
  type: z.literal('profile'),
  createdAt: timestampSchema,
  settings: backupSettingsSchema,
  cards: z
    .array(earnedCardSchema.extend({ cardId: z.string().max(MAX_CARD_ID_LENGTH) }))
    .max(MAX_CARD_COUNT),
});

const folderRecordSchema = z.object({
  type: z.literal('folder'),
  id: idSchema,
  name: folderNameSchema,
  createdAt: timestampSchema,
  targets: z.array(backupTargetSchema).max(MAX_BACKUP_TARGETS_PER_FOLDER),
});

const sessionRecordSchema = sessionSchema
  .pick({ id: true, startedAt: true, endedAt: true })
  .extend({ type: z.literal('session') });

/** `[id, at, outcome, targetIndex, skillIndex, loggerIndex, isOwnRep, deleted]` */
const repRowSchema = z.tuple([
  idSchema,
  timestampSchema,
  outcomeSchema,
  z.number(),
  z.number().nullable(),
  z.number(),
  z.boolean(),
  z.boolean(),
]);

/** Rows refer to ids and names by index, which makes the file less than half the size. */
const repsRecordSchema = z.object({
  type: z.literal('reps'),
  sessionId: idSchema,
  targetIds: z.array(idSchema),
  // A name from another API client may be blank, and the backup must still restore.
  loggerNames: z.array(displayNameSchema.or(z.string().max(30).regex(/^\s+$/))),
  rows: z.array(repRowSchema).max(MAX_ROWS_PER_RECORD),
});
export type RepsRecord = z.infer<typeof repsRecordSchema>;

/** A session or reps record belongs to the folder record before it. */
export const contentRecordSchema = z.compile(
  z.discriminatedUnion('type', [folderRecordSchema, sessionRecordSchema, repsRecordSchema]),
);
export type ContentRecord = z.infer<typeof contentRecordSchema>;

export const endRecordSchema = z.object({
  type: z.literal('end'),
  /** Of the whole file, this line included. */
  lineCount: z.int(),
});

export type BackupRecord =
  | ContentRecord
  | z.infer<typeof signatureSchema | typeof profileRecordSchema | typeof endRecordSchema>;
