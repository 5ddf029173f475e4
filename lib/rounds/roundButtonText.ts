import { formatOutcomeCount } from '@/lib/text/format';
import { DEFAULT_LABELS, type OutcomeLabels } from '@/types/profile';

import type { Round } from './currentRound';

/** "All hit" or "The rest hit". A custom label need not be a verb, so it gives "The rest: Clean". */
export function formatRoundButtonTitle(round: Round, labels: OutcomeLabels): string {
  const subject = round.outcomeByGroupId.size === 0 ? 'All' : 'The rest';
  return labels.hit === DEFAULT_LABELS.hit ? `${subject} hit` : `${subject}: ${labels.hit}`;
}

export function formatRoundButtonCaption(round: Round, labels: OutcomeLabels): string {
  const groupCount = round.remainingGroupIds.length;
  return groupCount === 0
    ? 'Bring a group back to log a round'
    : `Logs ${formatOutcomeCount(groupCount, 'hit', labels)} and starts the next round`;
}
