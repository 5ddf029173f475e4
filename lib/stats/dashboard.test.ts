import { buildMergedSession, buildRep, buildTarget, repeatOutcomes } from '@/test/support/builders';
import { addDisplayNames } from '@/lib/text/names';
import { DEFAULT_LABELS, type Mode } from '@/types/profile';
import type { Target } from '@/types/target';

import { computeDashboardStats } from './dashboard';
import type { RankingRow } from './ranking';

/** `[hitCount, repCount]` by "targetId" or "targetId/skillId". */
type SessionSpec = Record<string, [number, number]>;

function buildGroup(id: string, overrides: Partial<Target> = {}) {
  return buildTarget({ id, name: id, kind: 'group', ...overrides });
}

function buildSession(spec: SessionSpec, dayIndex: number) {
  const at = new Date(2027, 0, 1 + dayIndex, 18).toISOString();
  const reps = Object.entries(spec).flatMap(([key, [hit, repCount]]) => {
    const [targetId, skillId = null] = key.split('/');
    const outcomes = repeatOutcomes({ hit, bobble: repCount - hit });
    return outcomes.map((outcome) => buildRep({ targetId, skillId, outcome, at }));
  });
  return buildMergedSession(reps);
}

/** The all-time figures of one session a day from January 1. */
function computeStats(
  specs: SessionSpec[],
  {
    targets = [buildGroup('A'), buildGroup('B')],
    mode = 'coach' as Mode,
    skillId = null as string | null,
    now = new Date(2027, 1, 1),
  } = {},
) {
  const sessions = specs.map(buildSession);
  return computeDashboardStats({
    sessions,
    rangeSessions: sessions,
    targets: addDisplayNames(targets.map((target, order) => ({ ...target, order }))),
    labels: DEFAULT_LABELS,
    mode,
    skillId,
    now,
  });
}

function getIds(rows: RankingRow[]) {
  return rows.map(({ target }) => target.id);
}

function getDeltaOfA(...parameters: Parameters<typeof computeStats>) {
  const { rankedRows } = computeStats(...parameters).ranking;
  return rankedRows.find(({ target }) => target.id === 'A')?.delta;
}

describe('ranking order', () => {
  it.each<[string, SessionSpec[]]>([
    ['hit rate', [{ A: [10, 20], B: [4, 5] }]],
    ['rep count when hit rates tie', [{ A: [4, 5], B: [8, 10] }]],
    ['delta when both tie', [{ A: [4, 5] }, { B: [2, 5] }, { A: [2, 5], B: [4, 5] }]],
  ])('is by descending %s', (_, specs) => {
    expect(getIds(computeStats(specs).ranking.rankedRows)).toEqual(['B', 'A']);
  });

  it('follows the target order when all figures tie', () => {
    const targets = [buildGroup('B'), buildGroup('A')];

    const { ranking } = computeStats([{ A: [4, 5], B: [4, 5] }], { targets });

    expect(getIds(ranking.rankedRows)).toEqual(['B', 'A']);
  });
});

describe('ranking rows', () => {
  it('leave a target with 4 reps unranked', () => {
    expect(getIds(computeStats([{ A: [4, 4], B: [1, 5] }]).ranking.unrankedRows)).toEqual(['A']);
  });

  it('give an active target without reps no hit rate', () => {
    expect(computeStats([{ A: [5, 5] }]).ranking.unrankedRows).toMatchObject([
      { target: { id: 'B' }, repCount: 0, hitRate: null, delta: null },
    ]);
  });

  describe.each<[string, Partial<Target>]>([
    ['an archived target', { archived: true }],
    ['a target of the other mode', { kind: 'skill' }],
  ])('for %s', (_, overrides) => {
    const targets = [buildGroup('A', overrides)];

    it('exist when it has reps', () => {
      expect(getIds(computeStats([{ A: [5, 5] }], { targets }).ranking.rankedRows)).toEqual(['A']);
    });

    it('do not exist when it has none', () => {
      expect(computeStats([], { targets }).ranking.unrankedRows).toEqual([]);
    });
  });

  it('count the reps of a target that has not synced', () => {
    expect(computeStats([{ unknown: [3, 6] }]).ranking.rankedRows).toMatchObject([
      { target: { name: 'Name not synced yet' }, repCount: 6 },
    ]);
  });
});

describe('delta', () => {
  it('is the difference of the rounded percentages', () => {
    expect(getDeltaOfA([{ A: [1, 3] }, { A: [2, 3] }])).toBe(34);
  });

  it('compares with the most recent session in which the target has reps', () => {
    expect(getDeltaOfA([{ A: [0, 5] }, { A: [5, 5] }, { B: [1, 5] }, { A: [4, 5] }])).toBe(-20);
  });

  it('is "new" without an earlier session', () => {
    expect(getDeltaOfA([{ B: [1, 5] }, { A: [4, 5] }])).toBe('new');
  });

  it('is null without reps in the latest session', () => {
    expect(getDeltaOfA([{ A: [1, 5] }, { A: [4, 5] }, { B: [1, 5] }])).toBeNull();
  });

  it('ignores a session dated in the future', () => {
    const now = new Date(2027, 0, 2, 20);

    expect(getDeltaOfA([{ A: [1, 5] }, { A: [4, 5] }, { B: [1, 5] }], { now })).toBe(60);
  });
});

it('limits the trend to the last 10 sessions, oldest first', () => {
  const specs = Array.from({ length: 11 }, (_, index): SessionSpec => ({ A: [index, 10] }));

  const hitRates = computeStats(specs).trend.map(({ hitRate }) => hitRate);

  expect(hitRates).toEqual([10, 20, 30, 40, 50, 60, 70, 80, 90, 100]);
});

describe('skill filter', () => {
  const specs: SessionSpec[] = [
    { 'A/lib': [2, 5], A: [0, 3] },
    { 'A/lib': [4, 5], 'A/cupie': [0, 5] },
    { 'A/cupie': [1, 5] },
  ];

  it('counts only the reps with that tag', () => {
    expect(computeStats(specs, { skillId: 'lib' }).counts).toMatchObject({ hit: 6, bobble: 4 });
  });

  it('leaves sessions without that tag out of the trend', () => {
    expect(computeStats(specs, { skillId: 'lib' }).trend).toHaveLength(2);
  });

  it('takes the delta from the latest session with that tag', () => {
    expect(getDeltaOfA(specs, { skillId: 'lib' })).toBe(40);
  });

  it('is not applied when no rep has that tag', () => {
    expect(computeStats(specs, { skillId: 'rewind' }).counts.hit).toBe(7);
  });
});

describe('allHitEstimate', () => {
  it('is the product of the unrounded hit rates', () => {
    const { allHitEstimate } = computeStats([{ A: [4, 6], B: [2, 6] }]);

    expect(allHitEstimate?.allHitProbability).toBeCloseTo(2 / 9, 10);
  });

  it('is null with one ranked group', () => {
    expect(computeStats([{ A: [4, 5], B: [4, 4] }]).allHitEstimate).toBeNull();
  });

  it('is null in athlete mode', () => {
    expect(computeStats([{ A: [4, 5], B: [4, 5] }], { mode: 'athlete' }).allHitEstimate).toBeNull();
  });

  it.each<Partial<Target>>([{ archived: true }, { kind: 'skill' }])(
    'omits a target with %j',
    (overrides) => {
      const targets = [buildGroup('A'), buildGroup('B'), buildGroup('C', overrides)];

      const { allHitEstimate } = computeStats([{ A: [5, 5], B: [3, 6], C: [0, 5] }], { targets });

      expect(allHitEstimate).toEqual({ allHitProbability: 0.5, groupCount: 2 });
    },
  );
});
