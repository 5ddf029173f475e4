import { type Ranking, rankTargets } from '@/lib/stats/ranking';
import { summarizeStreaks } from '@/lib/stats/streaks';
import { listSessionPoints } from '@/lib/stats/trend';
import type { Mode } from '@/types/profile';
import type { Rep } from '@/types/rep';
import type { MergedSession } from '@/types/session';
import type { NamedTarget } from '@/types/target';

export interface SessionFigures {
  longestStreak: number;
  /** Percentage points against the session before, or null for a folder's first session. */
  hitRateDelta: number | null;
  ranking: Ranking;
}

interface SessionFiguresInput {
  session: MergedSession;
  /** All of the folder's sessions, oldest first. */
  sessions: readonly MergedSession[];
  reps: readonly Rep[];
  targets: readonly NamedTarget[];
  mode: Mode;
}

/** The figures of `session` as they stood on its day: later sessions do not affect a delta. */
export function getSessionFigures({
  session,
  sessions,
  reps,
  targets,
  mode,
}: SessionFiguresInput): SessionFigures {
  const sessionsToDate = sessions.slice(0, sessions.indexOf(session) + 1);
  const [current, previous] = listSessionPoints(sessionsToDate, {}, 2).reverse();
  const { rankedRows, unrankedRows } = rankTargets({
    rangeTotals: session.targetCounts,
    sessions: sessionsToDate,
    targets,
    mode,
    skillId: null,
  });
  return {
    longestStreak: summarizeStreaks(reps).overall.longest,
    hitRateDelta: current && previous ? current.hitRate - previous.hitRate : null,
    ranking: { rankedRows, unrankedRows: unrankedRows.filter((row) => row.repCount > 0) },
  };
}
