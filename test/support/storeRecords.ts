import { randomUUID } from 'node:crypto';

import type { ServiceContext } from '@/lib/services/context';
import { type FolderRecords, mergeRecords } from '@/lib/services/mergeRecords';
import { offsetTimestamp } from '@/lib/sessions/timestamps';
import { readFolder } from '@/lib/storage/folderRepository';
import { startMembership } from '@/lib/sync/membership';
import type { Rep } from '@/types/rep';

import { buildRep } from './builders';

/** Stores records as a download from another phone does, without queueing them. */
export function storeRecords(
  { database }: ServiceContext,
  folderId: string,
  records: Partial<FolderRecords>,
) {
  return database.runTransaction((transaction) => mergeRecords(transaction, folderId, records));
}

/** A session with `repCount` reps, one second apart. */
export function buildSessionRecords(startedAt: string, repCount: number, rep: Partial<Rep> = {}) {
  const session = { id: randomUUID(), startedAt, endedAt: null };
  const reps = Array.from({ length: repCount }, (_, index) =>
    buildRep({ sessionId: session.id, at: offsetTimestamp(startedAt, index * 1000), ...rep }),
  );
  return { sessions: [session], reps };
}

/** Gives the folder the `sharing` of a registered member, without a server. */
export async function markFolderShared(
  services: ServiceContext,
  folderId: string,
  { isOwner = true } = {},
) {
  const sharing = {
    remoteId: randomUUID(),
    memberId: randomUUID(),
    mode: 'coach' as const,
    isOwner,
  };
  await services.database.runTransaction(async (transaction) =>
    startMembership(services, transaction, {
      ...(await readFolder(transaction, folderId)),
      sharing,
    }),
  );
  return sharing;
}
