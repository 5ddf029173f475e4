import { compareStrings } from '@/lib/text/compareStrings';
import type { Rep } from '@/types/rep';

/** Time order. The id breaks ties, so every phone shows the same tape. */
export function compareReps(first: Rep, second: Rep): number {
  return compareStrings(first.at, second.at) || compareStrings(first.id, second.id);
}

/** The non-deleted reps in time order. */
export function selectVisibleReps(reps: readonly Rep[]): Rep[] {
  return reps.filter((rep) => !rep.deleted).sort(compareReps);
}
