import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import type { ServiceContext } from '@/lib/services/context';
import { deleteReps } from '@/lib/services/deleteReps';
import { createFolder, deleteFolder, listFolders } from '@/lib/services/folders';
import { logReps } from '@/lib/services/logReps';
import { endSession } from '@/lib/services/sessions';
import { writeFolder } from '@/lib/storage/folderRepository';
import { buildRep } from '@/test/support/builders';
import type { MemoryStorage } from '@/test/support/MemoryStorage';
import { readRawReps } from '@/test/support/recount';
import { storeRecords } from '@/test/support/storeRecords';
import { OUTCOMES } from '@/types/outcome';

export const START_TIME = new Date('2027-01-09T18:00:00Z');

export const PROPERTY_OPTIONS = { seed: 2027, numRuns: Number(process.env.FAULT_SEED_COUNT ?? 40) };
export const PROPERTY_TIMEOUT_MS = 60_000 + PROPERTY_OPTIONS.numRuns * 1000;

const TARGET_IDS = [1, 2, 3].map((index) => `00000000-0000-4000-8000-00000000000${index}`);

const entriesArbitrary = fc.array(
  fc.record({
    targetId: fc.constantFrom(...TARGET_IDS),
    skillId: fc.constantFrom(null, TARGET_IDS[0]!),
    outcome: fc.constantFrom('hit' as const, 'hit' as const, ...OUTCOMES),
  }),
  { minLength: 1, maxLength: 20, size: 'max' },
);

const operationArbitrary = fc.record({
  type: fc.oneof(
    { weight: 4, arbitrary: fc.constant('log') },
    { weight: 5, arbitrary: fc.constantFrom('undo', 'deleteRep', 'mergeReps', 'mergeSession') },
    { weight: 2, arbitrary: fc.constantFrom('endSession', 'deleteSessionReps') },
    { weight: 1, arbitrary: fc.constantFrom('createFolder', 'shareFolder', 'deleteFolder') },
  ),
  entries: entriesArbitrary,
  /** Selects a folder and a rep, modulo their counts. */
  index: fc.nat(1000),
  /** How far the clock moves before the operation. */
  elapsedMinutes: fc.constantFrom(1, 1, 1, 50, 179, 181, 1500),
  /** How long ago merged records were created on the other phone. */
  ageMinutes: fc.constantFrom(1, 30, 200, 2000),
});

export const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 25, size: 'max' });

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export async function runOperation(
  services: ServiceContext,
  storage: MemoryStorage,
  { type, entries, index, ageMinutes }: Operation,
) {
  const folders = await listFolders(services);
  const { id: folderId, name, createdAt } = folders[index % folders.length]!;
  const reps = readRawReps(storage, folderId).filter((rep) => !rep.deleted);
  const selectedRep = reps[index % reps.length];
  const remoteTimeMs = services.getNow().getTime() - ageMinutes * 60_000 + 500;

  switch (type) {
    case 'log':
      return logReps(services, { folderId, entries });
    case 'undo':
      return deleteReps(services, { folderId, reps: reps.filter((rep) => rep.isOwnRep).slice(-1) });
    case 'deleteRep':
      return deleteReps(services, { folderId, reps: selectedRep ? [selectedRep] : [] });
    case 'deleteSessionReps': {
      const sessionReps = reps.filter((rep) => rep.sessionId === selectedRep?.sessionId);
      return deleteReps(services, { folderId, reps: sessionReps });
    }
    case 'endSession':
      return endSession(services, folderId);
    case 'mergeReps': {
      const sessionId = selectedRep && index % 2 === 0 ? selectedRep.sessionId : randomUUID();
      const remoteReps = entries.map((entry, offsetMs) => {
        const at = new Date(remoteTimeMs + offsetMs).toISOString();
        return buildRep({ ...entry, sessionId, at, isOwnRep: false });
      });
      return storeRecords(services, folderId, { reps: remoteReps });
    }
    case 'mergeSession': {
      const id = selectedRep?.sessionId ?? randomUUID();
      const startedAt = new Date(remoteTimeMs - 60_000).toISOString();
      return storeRecords(services, folderId, {
        sessions: [{ id, startedAt, endedAt: new Date(remoteTimeMs).toISOString() }],
      });
    }
    case 'createFolder':
      return createFolder(services, 'Camp');
    case 'shareFolder': {
      const sharing = { remoteId: folderId, mode: 'coach', isOwner: true, memberId: null } as const;
      return services.database.runTransaction((transaction) =>
        writeFolder(transaction, { id: folderId, name, createdAt, sharing }),
      );
    }
    case 'deleteFolder':
      return deleteFolder(services, folderId);
  }
}
