import { splitIntoBatches } from '@/lib/rounds/repBatches';
import { StorageWriteError, UnreadableValueError } from '@/lib/storage/errors';
import { getSummaryKey } from '@/lib/storage/keys';
import { createTestServices, openServices } from '@/test/support/createTestServices';
import { expectFiguresToEqualRecount, readRawReps } from '@/test/support/recount';
import { OUTCOMES } from '@/types/outcome';

import { createFolder } from './folders';
import { logReps } from './logReps';
import { endSession, getCurrentSession, listSessions } from './sessions';

async function setUpFolder() {
  const testServices = await createTestServices({ now: new Date('2027-01-09T18:00:00Z') });
  return { ...testServices, targetId: await testServices.addTarget('Lib') };
}

test('taps in the same millisecond keep their order', async () => {
  const { storage, targetId, logOutcomes } = await setUpFolder();
  await Promise.all(OUTCOMES.map((outcome) => logOutcomes(targetId, [outcome])));
  expect(readRawReps(storage).map((rep) => rep.outcome)).toEqual(OUTCOMES);
});

test('the reps of one tap are one write', async () => {
  const { services, storage, folderId, targetId } = await setUpFolder();
  const setMany = jest.spyOn(storage, 'setMany');
  await logReps(services, {
    folderId,
    entries: OUTCOMES.map((outcome) => ({ targetId, outcome })),
  });
  expect(setMany).toHaveBeenCalledTimes(1);
});

test('the reps of one tap are 1 ms apart', async () => {
  const { services, clock, folderId, targetId } = await setUpFolder();
  const entries = OUTCOMES.map((outcome) => ({ targetId, outcome }));
  const { reps } = await logReps(services, { folderId, entries });
  expect(reps.map((rep) => Date.parse(rep.at) - clock.now.getTime())).toEqual([0, 1, 2, 3]);
});

test('taps on a clock that runs behind the last rep are not taken for one batch', async () => {
  const { storage, targetId, addTarget, logOutcomes, advanceMinutes } = await setUpFolder();
  await logOutcomes(targetId, ['hit']);
  advanceMinutes(-5);
  await logOutcomes(await addTarget('Prep'), ['hit']);
  expect(splitIntoBatches(readRawReps(storage))).toHaveLength(2);
});

test.each([
  [179, 1],
  [181, 2],
])('a tap %i minutes after the last rep leaves %i sessions', async (minutes, sessionCount) => {
  const { services, folderId, targetId, logOutcomes, advanceMinutes } = await setUpFolder();
  await logOutcomes(targetId, ['hit']);
  advanceMinutes(minutes);
  await logOutcomes(targetId, ['hit']);
  expect(await listSessions(services, folderId)).toHaveLength(sessionCount);
});

test('a tap in the same millisecond as "End session" starts a new session', async () => {
  const { services, folderId, targetId, logOutcomes } = await setUpFolder();
  await logOutcomes(targetId, ['hit']);
  await endSession(services, folderId);
  await logOutcomes(targetId, ['hit']);
  expect(await listSessions(services, folderId)).toHaveLength(2);
});

test('a session dated in the future by a wrong clock collects no later reps', async () => {
  const { services, folderId, targetId, logOutcomes, advanceMinutes } = await setUpFolder();
  advanceMinutes(100_000);
  await logOutcomes(targetId, ['bobble']);
  advanceMinutes(-100_000);
  await logOutcomes(targetId, ['hit', 'hit']);
  const session = await getCurrentSession(services, folderId);
  expect(session?.counts).toMatchObject({ hit: 2, bobble: 0 });
});

test('figures equal a recount after the clock is set back within a session', async () => {
  const { storage, targetId, logOutcomes, advanceMinutes } = await setUpFolder();
  await logOutcomes(targetId, ['hit']);
  advanceMinutes(120);
  await logOutcomes(targetId, ['hit', 'bobble']);
  advanceMinutes(-60);
  await logOutcomes(targetId, ['bobble']);
  await expectFiguresToEqualRecount(storage);
});

test('logging resumes when full storage has room again', async () => {
  const { storage, targetId, logOutcomes } = await setUpFolder();
  storage.isFull = true;
  await expect(logOutcomes(targetId, ['bobble'])).rejects.toThrow(StorageWriteError);
  storage.isFull = false;
  await logOutcomes(targetId, ['hit']);
  expect(readRawReps(storage).map((rep) => rep.outcome)).toEqual(['hit']);
});

describe('with an unreadable folder summary', () => {
  async function damageSummary() {
    const { storage, folderId, targetId, logOutcomes } = await setUpFolder();
    await logOutcomes(targetId, ['hit']);
    storage.values.set(getSummaryKey(folderId).name, '{');
    return { services: openServices(storage), folderId, entries: [{ targetId, outcome: 'hit' }] };
  }

  test('logging in another folder works', async () => {
    const { services, entries } = await damageSummary();
    const { id: folderId } = await createFolder(services, 'Camp');
    expect((await logReps(services, { folderId, entries })).reps).toHaveLength(1);
  });

  test('logging in its own folder is refused', async () => {
    const { services, folderId, entries } = await damageSummary();
    await expect(logReps(services, { folderId, entries })).rejects.toThrow(UnreadableValueError);
  });
});
