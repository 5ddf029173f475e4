import type { OutcomeCounts } from '@/types/outcome';
import { DEFAULT_LABELS } from '@/types/profile';

import { countReps, createEmptyCounts, getHitRate } from './outcomeCounts';
import type { RankingRow } from './ranking';
import type { SkillTable } from './skillTable';
import { buildTakeaways } from './takeaways';
import type { Delta } from './trend';

function buildRow(name: string, partial: Partial<OutcomeCounts>, delta: Delta = null): RankingRow {
  const counts = { ...createEmptyCounts(), ...partial };
  return {
    target: { id: name, name, note: '', kind: 'group', status: 'active', order: 0 },
    counts,
    repCount: countReps(counts),
    hitRate: getHitRate(counts),
    delta,
  };
}

function archiveRow(row: RankingRow): RankingRow {
  return { ...row, target: { ...row.target, status: 'archived' } };
}

function getSentences(
  rankedRows: RankingRow[],
  {
    unrankedRows = [] as RankingRow[],
    labels = DEFAULT_LABELS,
    skillTable = null as SkillTable | null,
  } = {},
) {
  return buildTakeaways({ rankedRows, unrankedRows }, labels, skillTable).map(
    ({ prefix, targetName, suffix }) => prefix + targetName + suffix,
  );
}

const topRow = buildRow('Center', { hit: 9, bobble: 1 });

describe('"led the way"', () => {
  it('is the only sentence about a single ranked target', () => {
    expect(getSentences([topRow])).toEqual(['Center led the way at 90%.']);
  });

  it('skips an archived target', () => {
    const rows = [archiveRow(buildRow('Old', { hit: 10 })), topRow];

    expect(getSentences(rows)).toEqual(['Center led the way at 90%.']);
  });

  it('is replaced with "tighten next" for a target without a hit', () => {
    expect(getSentences([buildRow('Left', { major_fall: 5 })])).toEqual([
      'Tighten next: Left at 0%. Most common fall: Major fall (5).',
    ]);
  });
});

describe('"tighten next"', () => {
  it('names the lowest target and its most common fall', () => {
    const lowestRow = buildRow('Left', { hit: 3, bobble: 4, building_fall: 2, major_fall: 1 });

    expect(getSentences([topRow, buildRow('Right', { hit: 4, bobble: 1 }), lowestRow])[1]).toBe(
      'Tighten next: Left at 30%. Most common fall: Building fall (2).',
    );
  });

  it('names the major fall when the fall counts are equal', () => {
    const row = buildRow('Left', { hit: 1, building_fall: 2, major_fall: 2 });

    expect(getSentences([topRow, row])[1]).toContain('Major fall (2)');
  });

  it('names bobbles when there are no falls', () => {
    expect(getSentences([topRow, buildRow('Left', { hit: 3, bobble: 2 })])[1]).toBe(
      'Tighten next: Left at 60%. No falls, just 2 bobbles.',
    );
  });

  it('never names a target with only hits', () => {
    const rows = [buildRow('Center', { hit: 8 }), buildRow('Left', { hit: 5 })];

    expect(getSentences(rows)).toEqual(['Center led the way at 100%.']);
  });

  it.each([
    [{ hit: 3, major_fall: 2 }, 'Most common fall: Mat (2).'],
    [{ hit: 3, bobble: 2 }, 'No falls, just 2 Shaky.'],
  ])('uses the custom label for %j', (counts, expected) => {
    const labels = { ...DEFAULT_LABELS, bobble: 'Shaky', major_fall: 'Mat' };

    expect(getSentences([topRow, buildRow('Left', counts)], { labels })[1]).toContain(expected);
  });
});

describe('the weakest skill', () => {
  function getTightenSentence(skillRows: RankingRow[]) {
    const row = buildRow('Left', { hit: 6, bobble: 6 });
    const cells = skillRows.map(({ target, counts }) => ({ skill: target, counts }));
    const skills = cells.map(({ skill }) => skill);
    const skillTable = { skills, rows: [{ group: row.target, cells }] };
    return getSentences([topRow, row], { skillTable })[1];
  }

  it('is named with 5 reps', () => {
    const skills = [
      buildRow('Lib', { hit: 5, bobble: 2 }),
      buildRow('Full-up', { hit: 1, bobble: 4 }),
    ];

    expect(getTightenSentence(skills)).toContain('Left at 50%, weakest on Full-up (20%).');
  });

  it('is not named with 4 reps', () => {
    const skills = [buildRow('Lib', { hit: 5, bobble: 1 }), buildRow('Full-up', { bobble: 4 })];

    expect(getTightenSentence(skills)).toContain('Left at 50%.');
  });

  it('is not an archived skill', () => {
    const skills = [archiveRow(buildRow('Full-up', { bobble: 6 }))];

    expect(getTightenSentence(skills)).toContain('Left at 50%.');
  });
});

describe('the largest delta', () => {
  it('is mentioned at 10 points', () => {
    expect(getSentences([{ ...topRow, delta: 10 }])).toContain(
      'Center is up 10 points on last session.',
    );
  });

  it.each<Delta>([9, -40, 'new'])('is not mentioned when it is %s', (delta) => {
    expect(getSentences([{ ...topRow, delta }])).toEqual(['Center led the way at 90%.']);
  });

  it('is chosen among all ranked targets', () => {
    const rows = [{ ...topRow, delta: 12 }, buildRow('Left', { hit: 3, bobble: 2 }, 25)];

    expect(getSentences(rows)[2]).toBe('Left is up 25 points on last session.');
  });
});

describe('with no eligible target', () => {
  it('says how many more reps the closest target needs', () => {
    const unrankedRows = [buildRow('Center', { hit: 1 }), buildRow('Left', { hit: 1, bobble: 3 })];

    expect(getSentences([], { unrankedRows })).toEqual([
      'Log 1 more rep for Left to see takeaways.',
    ]);
  });

  it('suggests a new target when all are archived', () => {
    expect(getSentences([archiveRow(topRow)])).toEqual([
      'Log 5 more reps for a new skill or group to see takeaways.',
    ]);
  });
});
