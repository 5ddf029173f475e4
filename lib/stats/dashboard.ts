import dropRightWhile from 'lodash/dropRightWhile';

import { exceedsClockSkew } from '@/lib/sessions/clockSkew';
import type { OutcomeCounts } from '@/types/outcome';
import type { Mode, OutcomeLabels } from '@/types/profile';
import type { MergedSession } from '@/types/session';
import type { NamedTarget } from '@/types/target';

import { type AllHitEstimate, estimateAllHit } from './allHitEstimate';
import { type Ranking, rankTargets } from './ranking';
import { buildSkillTable, listTaggedSkills } from './skillTable';
import { buildTakeaways, type Takeaway } from './takeaways';
import { sumMatchingCounts, sumTargetCounts } from './targetCounts';
import type { TargetDetails } from './targetDetails';
import { listSessionPoints, type SessionPoint } from './trend';

const TREND_SESSION_COUNT = 10;

export interface DashboardStats {
  /** The skills that the figures can be filtered by. Empty in athlete mode. */
  skills: TargetDetails[];
  /** The applied filter: null when `skillId` is not one of `skills`. */
  selectedSkill: TargetDetails | null;
  counts: OutcomeCounts;
  trend: SessionPoint[];
  ranking: Ranking;
  takeaways: Takeaway[];
  allHitEstimate: AllHitEstimate | null;
  latestSession: MergedSession | null;
}

interface DashboardInput {
  /** All of the folder's sessions, oldest first. */
  sessions: readonly MergedSession[];
  /** The sessions in the range, with aggregates of only their reps in it. */
  rangeSessions: readonly MergedSession[];
  targets: readonly NamedTarget[];
  mode: Mode;
  labels: OutcomeLabels;
  skillId: string | null;
  now: Date;
}

export function computeDashboardStats(input: DashboardInput): DashboardStats {
  const { rangeSessions, targets, mode, labels, now } = input;
  const isCoach = mode === 'coach';
  const rangeTotals = sumTargetCounts(rangeSessions);
  // The totals of an unbounded range hold every tag, which saves a second pass over the history.
  const history =
    rangeSessions === input.sessions ? [{ targetCounts: rangeTotals }] : input.sessions;
  const skills = isCoach ? listTaggedSkills(history, targets) : [];
  const selectedSkill = skills.find(({ id }) => id === input.skillId) ?? null;
  const skillId = selectedSkill?.id ?? null;

  // A session dated in the future by a wrong clock would otherwise stay the latest one.
  const sessions = dropRightWhile(input.sessions, ({ firstRepAt }) =>
    exceedsClockSkew(firstRepAt, now),
  );
  const ranking = rankTargets({ rangeTotals, sessions, targets, mode, skillId });
  const skillTable = isCoach && !selectedSkill ? buildSkillTable(rangeTotals, targets) : null;

  return {
    skills,
    selectedSkill,
    counts: sumMatchingCounts(rangeTotals, { skillId }),
    trend: listSessionPoints(sessions, { skillId }, TREND_SESSION_COUNT),
    ranking,
    takeaways: buildTakeaways(ranking, labels, skillTable),
    allHitEstimate: isCoach ? estimateAllHit(ranking) : null,
    latestSession: sessions.at(-1) ?? null,
  };
}
