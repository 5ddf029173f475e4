import type { OutcomeCounts } from '@/types/outcome';

export function createEmptyCounts(): OutcomeCounts {
  return { hit: 0, bobble: 0, building_fall: 0, major_fall: 0 };
}

/** Adds `counts`, multiplied by `factor`, to `total` in place. */
export function accumulateCounts(total: OutcomeCounts, counts: OutcomeCounts, factor = 1): void {
  total.hit += counts.hit * factor;
  total.bobble += counts.bobble * factor;
  total.building_fall += counts.building_fall * factor;
  total.major_fall += counts.major_fall * factor;
}

export function sumCounts(countsList: readonly OutcomeCounts[]): OutcomeCounts {
  const total = createEmptyCounts();
  for (const counts of countsList) accumulateCounts(total, counts);
  return total;
}

export function countReps(counts: OutcomeCounts): number {
  return counts.hit + counts.bobble + counts.building_fall + counts.major_fall;
}

export function hasMisses(counts: OutcomeCounts): boolean {
  return counts.hit < countReps(counts);
}

export function toPercentage(count: number, total: number): number {
  return Math.round((count * 100) / total);
}

/** The hit rate as a whole percentage, or null with no reps. */
export function getHitRate(counts: OutcomeCounts): number | null {
  const repCount = countReps(counts);
  return repCount === 0 ? null : toPercentage(counts.hit, repCount);
}
