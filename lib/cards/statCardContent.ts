import { type CardContent, formatCardDate } from '@/lib/cards/cardContent';
import { findPoseByName, getPoseByIndex } from '@/lib/cards/statCardPoses';
import { countReps, getHitRate } from '@/lib/stats/outcomeCounts';
import { MIN_RANKED_REP_COUNT } from '@/lib/stats/ranking';
import type { TargetDetails } from '@/lib/stats/targetDetails';
import { formatCount, formatElapsedTime, formatHitRate, formatNumber } from '@/lib/text/format';
import type { Rarity } from '@/types/card';
import { type OutcomeCounts, OUTCOMES } from '@/types/outcome';
import type { OutcomeLabels } from '@/types/profile';
import type { MergedSession } from '@/types/session';

const FINISH_TIERS: { minimumHitRate: number; finish: Rarity }[] = [
  { minimumHitRate: 90, finish: 'legendary' },
  { minimumHitRate: 80, finish: 'epic' },
  { minimumHitRate: 65, finish: 'rare' },
  { minimumHitRate: 50, finish: 'uncommon' },
];

export interface StatCardTextOptions {
  folderName: string;
  labels: OutcomeLabels;
}

interface SeasonFigures {
  name: string;
  counts: OutcomeCounts;
  sessionCount: number;
  bestStreak: number;
  /** Null for the whole folder. */
  target: TargetDetails | null;
}

function getFinish(counts: OutcomeCounts): Rarity {
  if (countReps(counts) < MIN_RANKED_REP_COUNT) return 'common';
  const hitRate = getHitRate(counts) ?? 0;
  return FINISH_TIERS.find((tier) => hitRate >= tier.minimumHitRate)?.finish ?? 'common';
}

function describeCounts(
  counts: OutcomeCounts,
  labels: OutcomeLabels,
): Pick<CardContent, 'finish' | 'headline' | 'headlineCaption' | 'stats'> {
  return {
    finish: getFinish(counts),
    headline: formatHitRate(getHitRate(counts)),
    headlineCaption: 'hit rate',
    stats: OUTCOMES.map((outcome) => ({
      label: labels[outcome],
      value: formatNumber(counts[outcome]),
    })),
  };
}

export function createSessionContent(
  { counts, startedAt, lastRepAt }: MergedSession,
  { folderName, labels }: StatCardTextOptions,
): CardContent {
  return {
    ...describeCounts(counts, labels),
    pose: getPoseByIndex(new Date(startedAt).getDate()),
    badge: 'Session',
    title: formatCardDate(startedAt),
    subtitle: folderName,
    footnotes: [formatCount(countReps(counts), 'rep'), formatElapsedTime(startedAt, lastRepAt)],
    storyHeading: 'Practice recap',
  };
}

/** The card of a season, or of one skill or group in it. Null when it has no reps. */
export function createSeasonContent(
  { name, counts, sessionCount, bestStreak, target }: SeasonFigures,
  { folderName, labels }: StatCardTextOptions,
): CardContent | null {
  const repCount = countReps(counts);
  if (repCount === 0) return null;

  const seasonContent: CardContent = {
    ...describeCounts(counts, labels),
    pose: 'pyramid',
    badge: 'Season',
    title: folderName,
    subtitle: `${name} season`,
    footnotes: [
      formatCount(repCount, 'rep'),
      formatCount(sessionCount, 'session'),
      `best streak ${formatNumber(bestStreak)}`,
    ],
    storyHeading: 'Season stats',
  };
  if (!target) return seasonContent;

  const badge = target.kind === 'group' ? 'Group' : 'Skill';
  return {
    ...seasonContent,
    pose: findPoseByName(target.name) ?? getPoseByIndex(target.order),
    badge,
    title: target.name,
    storyHeading: `${badge} spotlight`,
  };
}
