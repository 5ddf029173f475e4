import { type Ranking, selectActiveRows } from './ranking';

const MIN_GROUP_COUNT = 2;

export interface AllHitEstimate {
  /** From 0 to 1: the product of the groups' unrounded hit rates, which assumes independence. */
  allHitProbability: number;
  groupCount: number;
}

/** The chance that every active, ranked group hits on the same count. Null with fewer than two. */
export function estimateAllHit({ rankedRows }: Ranking): AllHitEstimate | null {
  const rows = selectActiveRows(rankedRows).filter(({ target }) => target.kind === 'group');
  if (rows.length < MIN_GROUP_COUNT) return null;
  return {
    allHitProbability: rows.reduce((product, row) => (product * row.counts.hit) / row.repCount, 1),
    groupCount: rows.length,
  };
}
