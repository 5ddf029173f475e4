import fc from 'fast-check';

import { listFolders } from '@/lib/services/folders';
import { createTestServices, openServices } from '@/test/support/createTestServices';
import { MemoryStorage } from '@/test/support/MemoryStorage';
import { expectFiguresToEqualRecount, readRawReps } from '@/test/support/recount';

import {
  operationsArbitrary,
  PROPERTY_OPTIONS,
  PROPERTY_TIMEOUT_MS,
  runOperation,
  START_TIME,
} from './operations';

jest.setTimeout(PROPERTY_TIMEOUT_MS);

/** The reps after a restart, without the ids, which differ between two runs of one operation. */
async function readRepsAfterRestart(storage: MemoryStorage) {
  storage.remainingWriteCount = Infinity;
  await listFolders(openServices(storage));
  return readRawReps(storage)
    .map(({ at, targetId, outcome, deleted }) => [at, targetId, outcome, deleted].join())
    .sort();
}

test('an operation stopped at any write is stored whole if it reported success, and else not at all', () =>
  fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const { services, storage, advanceMinutes } = await createTestServices({ now: START_TIME });

      for (const operation of operations) {
        advanceMinutes(operation.elapsedMinutes);
        const valuesBefore = new Map(storage.values);
        const repsBefore = await readRepsAfterRestart(storage);
        storage.remainingWriteCount = Number.MAX_SAFE_INTEGER;
        await runOperation(services, storage, operation);
        const writeCount = Number.MAX_SAFE_INTEGER - storage.remainingWriteCount;
        const repsAfter = await readRepsAfterRestart(storage);

        for (let writeIndex = 0; writeIndex < writeCount; writeIndex += 1) {
          const stopped = new MemoryStorage(valuesBefore);
          stopped.remainingWriteCount = writeIndex;
          const [{ status }] = await Promise.allSettled([
            runOperation(openServices(stopped, services.getNow), stopped, operation),
          ]);

          const expectedReps = status === 'fulfilled' ? repsAfter : repsBefore;
          expect(await readRepsAfterRestart(stopped)).toEqual(expectedReps);
          await expectFiguresToEqualRecount(stopped);
        }
      }
    }),
    PROPERTY_OPTIONS,
  ));
