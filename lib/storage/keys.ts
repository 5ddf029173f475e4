import { z } from 'zod';

import { earnedCardSchema } from '@/types/card';
import { folderSchema, folderSummarySchema } from '@/types/folder';
import { logSelectionSchema } from '@/types/logSelection';
import { profileSchema } from '@/types/profile';
import { repSchema } from '@/types/rep';
import { sessionStreaksSchema, storedSessionSchema } from '@/types/session';
import { targetSchema } from '@/types/target';

/** An AsyncStorage key with the schema of its JSON value. */
export interface StorageKey<Value> {
  name: string;
  schema: z.ZodType<Value, Value>;
}

/** "Delete all data" removes every key with this prefix. */
export const DATA_PREFIX = 'data/';

export function getFolderPrefix(folderId: string): string {
  return `${DATA_PREFIX}folder/${folderId}/`;
}

/** Defines the keys `data/folder/<folderId>/<name>[/<segment>…]`, which are deleted with the folder. */
export function defineFolderKey<Value>(
  name: string,
  schema: z.ZodType<Value, Value>,
): (folderId: string, ...segments: (string | number)[]) => StorageKey<Value> {
  return (folderId, ...segments) => ({
    name: getFolderPrefix(folderId) + [name, ...segments].join('/'),
    schema,
  });
}

export const schemaVersionKey = { name: 'schemaVersion', schema: z.int().positive() };
export const deletedPrefixesKey = { name: 'deletedPrefixes', schema: z.array(z.string()) };

export const profileKey = { name: `${DATA_PREFIX}profile`, schema: profileSchema };
export const foldersKey = { name: `${DATA_PREFIX}folders`, schema: z.array(folderSchema) };
export const earnedCardsKey = { name: `${DATA_PREFIX}cards`, schema: z.array(earnedCardSchema) };
export const hitStreakKey = { name: `${DATA_PREFIX}hitStreak`, schema: z.int() };

export const getSummaryKey = defineFolderKey('summary', folderSummarySchema);
export const getTargetsKey = defineFolderKey('targets', z.array(targetSchema));
export const getLogSelectionKey = defineFolderKey('logSelection', logSelectionSchema);
export const getSessionCountKey = defineFolderKey('sessionCount', z.int());
/** Segment: `pageIndex`. */
export const getSessionIdsKey = defineFolderKey('sessionIds', z.array(z.string()));

// These are read by the thousand, and a compiled schema parses several times faster.

/** Segment: `sessionId`. */
export const getSessionKey = defineFolderKey('session', z.compile(storedSessionSchema));
/** Segment: `sessionId`. */
export const getStreaksKey = defineFolderKey('streaks', z.compile(sessionStreaksSchema));
/** Segments: `sessionId`, `chunkIndex`. */
export const getRepChunkKey = defineFolderKey('reps', z.compile(z.array(repSchema)));
