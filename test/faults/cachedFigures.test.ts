import fc from 'fast-check';

import { createTestServices } from '@/test/support/createTestServices';
import { expectFiguresToEqualRecount } from '@/test/support/recount';

import {
  operationsArbitrary,
  PROPERTY_OPTIONS,
  PROPERTY_TIMEOUT_MS,
  runOperation,
  START_TIME,
} from './operations';

jest.setTimeout(PROPERTY_TIMEOUT_MS);

test('cached figures equal a recount after any sequence of logs, undos, deletions and merges', () =>
  fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const { services, storage, advanceMinutes } = await createTestServices({ now: START_TIME });
      for (const operation of operations) {
        advanceMinutes(operation.elapsedMinutes);
        await runOperation(services, storage, operation);
        await expectFiguresToEqualRecount(storage, services);
      }
    }),
    PROPERTY_OPTIONS,
  ));
