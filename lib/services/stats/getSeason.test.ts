import { repeatOutcomes } from '@/test/support/builders';
import { createTestServices, openServices } from '@/test/support/createTestServices';
import type { OutcomeCounts } from '@/types/outcome';

import { updateProfile } from '../profile';
import { getSeason, type SeasonQuery } from './getSeason';

const NOW = new Date('2027-01-09T20:00');

let seeded: Awaited<ReturnType<typeof createTestServices>>;
let centerId: string;
let leftId: string;

beforeEach(async () => {
  seeded = await createTestServices({ mode: 'coach' });
  centerId = await seeded.addTarget('Center');
  leftId = await seeded.addTarget('Left');
});

function logAt(
  localTime: string,
  counts: Partial<OutcomeCounts>,
  targetId = centerId,
  skillId?: string,
) {
  seeded.clock.now = new Date(localTime);
  return seeded.logOutcomes(targetId, repeatOutcomes(counts), skillId);
}

function loadSeason(query: Partial<SeasonQuery> = {}) {
  const services = openServices(seeded.storage, () => NOW);
  return getSeason(services, { folderId: seeded.folderId, ...query });
}

describe('season selection', () => {
  it('defaults to the current season in an empty folder', async () => {
    expect((await loadSeason()).startYear).toBe(2026);
  });

  it('defaults to the latest season with reps', async () => {
    await logAt('2024-06-01T18:00', { hit: 1 });

    expect((await loadSeason()).startYear).toBe(2024);
  });

  it('does not default to a season in the future', async () => {
    await logAt('2031-06-01T18:00', { hit: 1 });

    expect((await loadSeason()).startYear).toBe(2026);
  });

  it('offers the current season and those with reps, newest first', async () => {
    await logAt('2022-06-01T18:00', { hit: 1 });
    await logAt('2025-02-01T18:00', { hit: 1 });

    expect((await loadSeason()).availableStartYears).toEqual([2026, 2024, 2022]);
  });

  it('follows seasonStartMonth', async () => {
    await logAt('2026-07-31T18:00', { hit: 1 });
    await logAt('2026-08-01T18:00', { hit: 2 });
    await updateProfile(seeded.services, { seasonStartMonth: 7 });

    expect((await loadSeason()).counts.hit).toBe(2);
  });

  it.each([
    [2025, 3],
    [2026, 2],
  ])(
    'gives season %i its %i reps of a session that crosses May 1',
    async (seasonStartYear, hitCount) => {
      await logAt('2026-04-30T23:50', { hit: 3 });
      await logAt('2026-05-01T00:10', { hit: 2 });

      expect(await loadSeason({ seasonStartYear })).toMatchObject({
        counts: { hit: hitCount },
        bestStreak: hitCount,
      });
    },
  );
});

describe('weeklyTrend', () => {
  it('has one point for each week with reps', async () => {
    await logAt('2026-12-01T18:00', { hit: 3 });
    await logAt('2026-12-03T18:00', { bobble: 1 });
    await logAt('2027-01-05T18:00', { hit: 1, bobble: 1 });

    expect((await loadSeason()).weeklyTrend).toEqual([
      { startedAt: new Date('2026-11-29T00:00').toISOString(), hitRate: 75, repCount: 4 },
      { startedAt: new Date('2027-01-03T00:00').toISOString(), hitRate: 50, repCount: 2 },
    ]);
  });

  it('splits a session that crosses the start of a week', async () => {
    await logAt('2027-01-02T23:50', { hit: 2 });
    await logAt('2027-01-03T00:10', { bobble: 1 });

    expect((await loadSeason()).weeklyTrend).toMatchObject([{ hitRate: 100 }, { hitRate: 0 }]);
  });
});

describe('bestSession', () => {
  it('has the highest hit rate among sessions with at least 5 reps', async () => {
    await logAt('2026-12-01T18:00', { hit: 4, bobble: 1 });
    await logAt('2026-12-02T18:00', { hit: 6, bobble: 4 });
    await logAt('2026-12-03T18:00', { hit: 4 });

    expect((await loadSeason()).bestSession?.hitRate).toBe(80);
  });

  it('is a shorter session when there is no other', async () => {
    await logAt('2026-12-03T18:00', { hit: 1, bobble: 1 });

    expect((await loadSeason()).bestSession?.hitRate).toBe(50);
  });
});

describe('with two groups and two sessions', () => {
  beforeEach(async () => {
    await logAt('2026-12-01T18:00', { bobble: 1, hit: 2 });
    await logAt('2026-12-02T18:00', { hit: 1, bobble: 1 }, leftId);
    await logAt('2026-12-02T18:05', { hit: 2 });
  });

  it('continues the best streak across groups and sessions', async () => {
    expect((await loadSeason()).bestStreak).toBe(3);
  });

  it('ignores other groups in the best streak of one group', async () => {
    expect((await loadSeason({ targetId: centerId })).bestStreak).toBe(4);
  });

  it('limits the totals to targetId', async () => {
    expect(await loadSeason({ targetId: leftId })).toMatchObject({
      counts: { hit: 1, bobble: 1 },
      sessionCount: 1,
    });
  });

  it('reads no reps', async () => {
    const getMany = jest.spyOn(seeded.storage, 'getMany');

    await loadSeason();

    expect(getMany.mock.calls.flat(2).filter((key) => key.includes('/reps/'))).toEqual([]);
  });
});

describe('skillTable', () => {
  it('is null without tagged reps', async () => {
    await logAt('2026-12-01T18:00', { hit: 1 });

    expect((await loadSeason()).skillTable).toBeNull();
  });

  it('has a cell for each group and tagged skill, in target order', async () => {
    const libId = await seeded.addTarget('Lib', 'skill');
    const cupieId = await seeded.addTarget('Cupie', 'skill');
    await logAt('2026-12-01T18:00', { hit: 3 }, leftId, cupieId);
    await logAt('2026-12-01T18:05', { hit: 1 }, centerId, libId);
    await logAt('2026-12-02T18:00', { hit: 1 }, centerId, libId);

    const { skillTable } = await loadSeason();

    expect(skillTable?.rows.map(({ cells }) => cells.map(({ counts }) => counts.hit))).toEqual([
      [2, 0],
      [0, 3],
    ]);
  });
});
