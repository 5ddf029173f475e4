import { countReps } from '@/lib/stats/outcomeCounts';
import type { RangeName } from '@/lib/stats/timeRanges';
import { createTestServices, openServices } from '@/test/support/createTestServices';

import { deleteReps } from '../deleteReps';
import { updateProfile } from '../profile';
import { getDashboard } from './getDashboard';

/** Logs one hit at each local time. `loadDashboard` starts with an empty read cache. */
async function seedHits(...localTimes: string[]) {
  const seeded = await createTestServices();
  const targetId = await seeded.addTarget('Lib');
  const reps = [];
  for (const localTime of localTimes) {
    seeded.clock.now = new Date(localTime);
    reps.push(...(await seeded.logOutcomes(targetId, ['hit'])));
  }

  function loadDashboard(rangeName: RangeName, localTime: string) {
    const services = openServices(seeded.storage, () => new Date(localTime));
    return getDashboard(services, { folderId: seeded.folderId, mode: 'athlete', rangeName });
  }
  return { ...seeded, reps, loadDashboard };
}

describe('Today', () => {
  it('counts only the reps after midnight of a session that crosses it', async () => {
    const { loadDashboard } = await seedHits(
      '2027-01-08T23:59',
      '2027-01-09T00:00',
      '2027-01-09T00:10',
    );

    const { counts } = await loadDashboard('today', '2027-01-09T00:30');

    expect(countReps(counts)).toBe(2);
  });

  it('keeps a session that crosses midnight whole in the trend', async () => {
    const { loadDashboard } = await seedHits('2027-01-08T23:59', '2027-01-09T00:10');

    const { trend } = await loadDashboard('today', '2027-01-09T00:30');

    expect(trend).toMatchObject([{ repCount: 2 }]);
  });

  it('excludes a rep dated tomorrow', async () => {
    const { loadDashboard } = await seedHits('2027-01-09T10:00', '2027-01-10T10:00');

    const { counts } = await loadDashboard('today', '2027-01-09T12:00');

    expect(countReps(counts)).toBe(1);
  });
});

describe('This week', () => {
  it.each([
    ['2027-03-14T12:00', 1],
    ['2027-03-13T23:30', 0],
  ])('after daylight saving time starts, counts a rep at %s as %i', async (localTime, expected) => {
    const { loadDashboard } = await seedHits(localTime);

    const { counts } = await loadDashboard('week', '2027-03-15T00:30');

    expect(countReps(counts)).toBe(expected);
  });

  it.each([
    [0, 1],
    [1, 0],
  ] as const)(
    'on Monday with weekStart %i, counts a Sunday rep as %i',
    async (weekStart, expected) => {
      const { services, loadDashboard } = await seedHits('2027-01-10T15:00');
      await updateProfile(services, { weekStart });

      const { counts } = await loadDashboard('week', '2027-01-11T09:00');

      expect(countReps(counts)).toBe(expected);
    },
  );
});

it('leaves out a session whose reps were all deleted', async () => {
  const { services, folderId, reps, loadDashboard } = await seedHits(
    '2027-01-08T18:00',
    '2027-01-09T18:00',
  );
  await deleteReps(services, { folderId, reps: reps.slice(1) });

  const { trend } = await loadDashboard('allTime', '2027-01-09T19:00');

  expect(trend).toMatchObject([{ sessionId: reps[0]?.sessionId }]);
});

it.each<RangeName>(['today', 'week', 'allTime'])(
  'reads no reps for %s when no session crosses its bounds',
  async (rangeName) => {
    const { storage, loadDashboard } = await seedHits('2026-12-01T18:00', '2027-01-09T18:00');
    const getMany = jest.spyOn(storage, 'getMany');

    await loadDashboard(rangeName, '2027-01-09T19:00');

    expect(getMany.mock.calls.flat(2).filter((key) => key.includes('/reps/'))).toEqual([]);
  },
);

it('reads the reps of only the session that crosses the start of the range', async () => {
  const { storage, reps, loadDashboard } = await seedHits(
    '2027-01-08T23:50',
    '2027-01-09T00:10',
    '2027-01-09T18:00',
  );
  const getMany = jest.spyOn(storage, 'getMany');

  await loadDashboard('today', '2027-01-09T19:00');

  expect(getMany.mock.calls.flat(2).filter((key) => key.includes('/reps/'))).toEqual([
    expect.stringContaining(reps[0]!.sessionId),
  ]);
});
