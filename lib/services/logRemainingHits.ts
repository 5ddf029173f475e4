import { getCurrentRound } from '@/lib/rounds/currentRound';
import type { GroupExclusion } from '@/types/logSelection';

import type { ServiceContext } from './context';
import { logReps, type LogRepsResult } from './logReps';
import { getLogSnapshot } from './logSnapshot';

interface LogRemainingHitsInput {
  folderId: string;
  skillId: string | null;
  exclusions: readonly GroupExclusion[];
  tappedAt: Date;
}

/**
 * Logs a hit for each group that has no rep in the current round. The round is read from storage,
 * so the writes of earlier taps must have settled before the call.
 */
export async function logRemainingHits(
  context: ServiceContext,
  { folderId, skillId, exclusions, tappedAt }: LogRemainingHitsInput,
): Promise<LogRepsResult> {
  const { reps, targets } = await getLogSnapshot(context, folderId, tappedAt);
  const { remainingGroupIds } = getCurrentRound(reps, targets, exclusions);
  return logReps(context, {
    folderId,
    tappedAt,
    entries: remainingGroupIds.map((targetId) => ({ targetId, outcome: 'hit', skillId })),
  });
}
