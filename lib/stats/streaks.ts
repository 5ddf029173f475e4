import type { Outcome } from '@/types/outcome';
import type { Rep } from '@/types/rep';
import type { SessionStreaks, StreakSummary } from '@/types/session';

function createEmptySummary(): StreakSummary {
  return { repCount: 0, leading: 0, longest: 0, trailing: 0 };
}

function appendOutcome(summary: StreakSummary, outcome: Outcome): void {
  summary.repCount += 1;
  summary.trailing = outcome === 'hit' ? summary.trailing + 1 : 0;
  summary.longest = Math.max(summary.longest, summary.trailing);
  if (summary.trailing === summary.repCount) summary.leading = summary.repCount;
}

function concatSummaries(earlier: StreakSummary, later: StreakSummary): StreakSummary {
  const spanningStreak = earlier.trailing + later.leading;
  return {
    repCount: earlier.repCount + later.repCount,
    leading: earlier.leading === earlier.repCount ? spanningStreak : earlier.leading,
    longest: Math.max(earlier.longest, later.longest, spanningStreak),
    trailing: later.trailing === later.repCount ? spanningStreak : later.trailing,
  };
}

/** Builds the hit streaks of `reps`, which must be non-deleted and in time order. */
export function summarizeStreaks(reps: readonly Rep[]): SessionStreaks {
  const streaks: SessionStreaks = { overall: createEmptySummary(), byTargetId: {} };
  for (const { targetId, outcome } of reps) {
    appendOutcome(streaks.overall, outcome);
    appendOutcome((streaks.byTargetId[targetId] ??= createEmptySummary()), outcome);
  }
  return streaks;
}

/** The streaks of the reps of `earlier` followed by the reps of `later`. */
export function concatStreaks(earlier: SessionStreaks, later: SessionStreaks): SessionStreaks {
  const byTargetId = { ...earlier.byTargetId };
  for (const [targetId, summary] of Object.entries(later.byTargetId)) {
    byTargetId[targetId] = concatSummaries(byTargetId[targetId] ?? createEmptySummary(), summary);
  }
  return { overall: concatSummaries(earlier.overall, later.overall), byTargetId };
}
