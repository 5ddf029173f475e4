import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import { formatCount, formatHitRate, formatNumber, formatOutcomeCount } from '@/lib/text/format';
import type { OutcomeCounts } from '@/types/outcome';
import type { OutcomeLabels } from '@/types/profile';

import { countReps, getHitRate, hasMisses } from './outcomeCounts';
import {
  getNumericDelta,
  MIN_RANKED_REP_COUNT,
  type Ranking,
  type RankingRow,
  selectActiveRows,
} from './ranking';
import type { SkillCell, SkillTable } from './skillTable';

const MIN_MENTIONED_DELTA = 10;

/** The text is `prefix + targetName + suffix`, split so that the name can be emphasized. */
export interface Takeaway {
  kind: 'highest' | 'lowest' | 'mostImproved' | 'insufficientReps';
  prefix: string;
  targetName: string;
  suffix: string;
}

function describeMisses(counts: OutcomeCounts, labels: OutcomeLabels): string {
  const fall = counts.building_fall > counts.major_fall ? 'building_fall' : 'major_fall';
  return counts[fall] === 0
    ? `No falls, just ${formatOutcomeCount(counts.bobble, 'bobble', labels)}.`
    : `Most common fall: ${labels[fall]} (${formatNumber(counts[fall])}).`;
}

/** A skill above the group's own hit rate is never named: the misses are then mostly elsewhere. */
function findWeakestSkill(skillTable: SkillTable | null, row: RankingRow): SkillCell | undefined {
  const cells = skillTable?.rows.find(({ group }) => group.id === row.target.id)?.cells ?? [];
  const eligibleCells = cells.filter(
    ({ skill, counts }) =>
      skill.status === 'active' &&
      countReps(counts) >= MIN_RANKED_REP_COUNT &&
      counts.hit / countReps(counts) <= row.counts.hit / row.repCount,
  );
  return minBy(eligibleCells, ({ counts }) => getHitRate(counts));
}

function describeHighest({ target, hitRate }: RankingRow): Takeaway {
  const suffix = ` led the way at ${formatHitRate(hitRate)}.`;
  return { kind: 'highest', prefix: '', targetName: target.name, suffix };
}

function describeLowest(
  row: RankingRow,
  labels: OutcomeLabels,
  skillTable: SkillTable | null,
): Takeaway {
  const { target, hitRate, counts } = row;
  const weakest = findWeakestSkill(skillTable, row);
  const skillClause = weakest
    ? `, weakest on ${weakest.skill.name} (${formatHitRate(getHitRate(weakest.counts))})`
    : '';
  const suffix = ` at ${formatHitRate(hitRate)}${skillClause}. ${describeMisses(counts, labels)}`;
  return { kind: 'lowest', prefix: 'Tighten next: ', targetName: target.name, suffix };
}

function describeMostImproved({ target, delta }: RankingRow): Takeaway {
  const suffix = ` is up ${delta} points on last session.`;
  return { kind: 'mostImproved', prefix: '', targetName: target.name, suffix };
}

function describeInsufficientReps(unrankedRows: readonly RankingRow[]): Takeaway {
  const closestRow = maxBy(selectActiveRows(unrankedRows), (row) => row.repCount);
  const missingRepCount = MIN_RANKED_REP_COUNT - (closestRow?.repCount ?? 0);
  return {
    kind: 'insufficientReps',
    prefix: `Log ${formatCount(missingRepCount, 'more rep')} for `,
    targetName: closestRow?.target.name ?? 'a new skill or group',
    suffix: ' to see takeaways.',
  };
}

/** One to three sentences about the active, ranked targets. */
export function buildTakeaways(
  { rankedRows, unrankedRows }: Ranking,
  labels: OutcomeLabels,
  skillTable: SkillTable | null,
): Takeaway[] {
  const rows = selectActiveRows(rankedRows);
  if (rows.length === 0) return [describeInsufficientReps(unrankedRows)];

  const highest = rows.find(({ counts }) => counts.hit > 0);
  const lowest = rows.filter((row) => row !== highest && hasMisses(row.counts)).at(-1);
  const improvedRows = rows.filter((row) => getNumericDelta(row) >= MIN_MENTIONED_DELTA);
  const mostImproved = maxBy(improvedRows, getNumericDelta);

  const takeaways: Takeaway[] = [];
  if (highest) takeaways.push(describeHighest(highest));
  if (lowest) takeaways.push(describeLowest(lowest, labels, skillTable));
  if (mostImproved) takeaways.push(describeMostImproved(mostImproved));
  return takeaways;
}
