import partition from 'lodash/partition';

import type { OutcomeCounts } from '@/types/outcome';
import type { Mode } from '@/types/profile';
import type { MergedSession, TargetCounts } from '@/types/session';
import { type NamedTarget, TARGET_KIND_BY_MODE } from '@/types/target';

import { countReps, getHitRate } from './outcomeCounts';
import { sumMatchingCounts } from './targetCounts';
import { listTargetDetails, type TargetDetails } from './targetDetails';
import { type Delta, getDelta } from './trend';

/** A hit rate over fewer reps is too noisy to compare. */
export const MIN_RANKED_REP_COUNT = 5;

export interface RankingRow {
  target: TargetDetails;
  counts: OutcomeCounts;
  repCount: number;
  hitRate: number | null;
  delta: Delta;
}

export interface Ranking {
  rankedRows: RankingRow[];
  /** Targets with fewer than `MIN_RANKED_REP_COUNT` reps in the range. */
  unrankedRows: RankingRow[];
}

interface RankingInput {
  rangeTotals: readonly TargetCounts[];
  /** Sessions of any date, oldest first. A delta does not depend on the range. */
  sessions: readonly MergedSession[];
  targets: readonly NamedTarget[];
  mode: Mode;
  skillId: string | null;
}

/** A row that is new or has no delta counts as unchanged. */
export function getNumericDelta({ delta }: RankingRow): number {
  return typeof delta === 'number' ? delta : 0;
}

function compareRows(first: RankingRow, second: RankingRow): number {
  return (
    (second.hitRate ?? 0) - (first.hitRate ?? 0) ||
    second.repCount - first.repCount ||
    getNumericDelta(second) - getNumericDelta(first) ||
    first.target.order - second.target.order
  );
}

/** Lists every target with reps in the range, and the mode's active targets without any. */
export function rankTargets({
  rangeTotals,
  sessions,
  targets,
  mode,
  skillId,
}: RankingInput): Ranking {
  const ids = [...targets.map(({ id }) => id), ...rangeTotals.map(({ targetId }) => targetId)];
  const rows: RankingRow[] = [];
  for (const target of listTargetDetails(targets, ids)) {
    const counts = sumMatchingCounts(rangeTotals, { targetId: target.id, skillId });
    const repCount = countReps(counts);
    const isLoggable = target.status === 'active' && target.kind === TARGET_KIND_BY_MODE[mode];
    if (repCount === 0 && !isLoggable) continue;
    const delta = repCount === 0 ? null : getDelta(sessions, target.id, skillId);
    rows.push({ target, counts, repCount, hitRate: getHitRate(counts), delta });
  }
  const [rankedRows, unrankedRows] = partition(
    rows.sort(compareRows),
    (row) => row.repCount >= MIN_RANKED_REP_COUNT,
  );
  return { rankedRows, unrankedRows };
}

export function selectActiveRows(rows: readonly RankingRow[]): RankingRow[] {
  return rows.filter(({ target }) => target.status === 'active');
}
