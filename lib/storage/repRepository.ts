import chunk from 'lodash/chunk';

import { selectVisibleReps } from '@/lib/sessions/repOrder';
import { summarizeStreaks } from '@/lib/stats/streaks';
import type { Rep } from '@/types/rep';
import type { MergedSession, SessionStreaks, StoredSession } from '@/types/session';

import { getRepChunkKey, getStreaksKey } from './keys';
import { readStoredSessions } from './sessionRepository';
import type { Transaction } from './Transaction';

/** About 10 KB of JSON, which bounds what one tap rewrites. Part of the storage format. */
const REPS_PER_CHUNK = 32;

/** The reps of one stored session from `firstChunkIndex` on, deleted ones included, as inserted. */
export async function readStoredReps(
  transaction: Transaction,
  folderId: string,
  session: StoredSession,
  firstChunkIndex = 0,
): Promise<Rep[]> {
  const keys = Array.from({ length: session.chunkCount - firstChunkIndex }, (_, offset) =>
    getRepChunkKey(folderId, session.id, firstChunkIndex + offset),
  );
  return (await transaction.getManyRequired(keys)).flat();
}

interface RepReplacement {
  sessionId: string;
  firstChunkIndex: number;
  /** The result of `readStoredReps` for `firstChunkIndex`. */
  storedReps: readonly Rep[];
  /** `storedReps` with some reps replaced in place and new ones appended. */
  reps: readonly Rep[];
}

/** Writes the chunks that differ from the stored ones. Returns the session's new `chunkCount`. */
export function writeChangedChunks(
  transaction: Transaction,
  folderId: string,
  { sessionId, firstChunkIndex, storedReps, reps }: RepReplacement,
): number {
  const chunks = chunk(reps, REPS_PER_CHUNK);
  chunks.forEach((chunkReps, offset) => {
    const firstRepIndex = offset * REPS_PER_CHUNK;
    if (chunkReps.some((rep, index) => rep !== storedReps[firstRepIndex + index])) {
      transaction.set(getRepChunkKey(folderId, sessionId, firstChunkIndex + offset), chunkReps);
    }
  });
  return firstChunkIndex + chunks.length;
}

/** The non-deleted reps of a practice in time order. */
export async function readSessionReps(
  transaction: Transaction,
  folderId: string,
  { partIds }: Pick<MergedSession, 'partIds'>,
): Promise<Rep[]> {
  const repsByPart: Rep[][] = [];
  for (const part of await readStoredSessions(transaction, folderId, partIds)) {
    repsByPart.push(await readStoredReps(transaction, folderId, part));
  }
  return selectVisibleReps(repsByPart.flat());
}

/** The hit streaks of a practice. Reps are read only when several parts interleave. */
export async function readSessionStreaks(
  transaction: Transaction,
  folderId: string,
  session: MergedSession,
): Promise<SessionStreaks> {
  const storedStreaks =
    session.partIds.length === 1
      ? await transaction.get(getStreaksKey(folderId, session.id))
      : null;
  return storedStreaks ?? summarizeStreaks(await readSessionReps(transaction, folderId, session));
}
