import { type CardContent, formatCardDate } from '@/lib/cards/cardContent';
import type { CardDefinition } from '@/lib/cards/catalog';
import { RARITY_NAMES } from '@/lib/cards/rarities';
import { formatCount, formatHitRate, formatNumber, formatOutcomeCount } from '@/lib/text/format';
import type { EarnedCard, Rarity } from '@/types/card';
import type { Outcome } from '@/types/outcome';
import { DEFAULT_LABELS, type OutcomeLabels } from '@/types/profile';

const STORY_HEADINGS: Record<Rarity, string> = {
  common: 'Card unlocked',
  uncommon: 'Card unlocked',
  rare: 'Rare pull',
  epic: 'Epic pull',
  legendary: 'Legendary pull',
  dubious: 'Dubious honor',
};

/** A default label is lowercased inside a phrase; a custom one stays as it was typed. */
function formatInlineLabel(outcome: Outcome, labels: OutcomeLabels): string {
  const label = labels[outcome];
  return label === DEFAULT_LABELS[outcome] ? label.toLowerCase() : label;
}

function describeOutcomeGoal(count: number, outcome: Outcome, labels: OutcomeLabels): string {
  return count === 1
    ? `First ${formatInlineLabel(outcome, labels)}`
    : formatOutcomeCount(count, outcome, labels);
}

/** "25 hits in a row", "First major fall" */
export function describeGoal({ metric, threshold }: CardDefinition, labels: OutcomeLabels): string {
  switch (metric) {
    case 'totalReps':
      return threshold === 1 ? 'Your first rep' : `${formatCount(threshold, 'rep')} logged`;
    case 'sessions':
      return formatCount(threshold, 'session');
    case 'hitStreak':
      return `${formatOutcomeCount(threshold, 'hit', labels)} in a row`;
    case 'totalHits':
      return describeOutcomeGoal(threshold, 'hit', labels);
    case 'majorFalls':
      return describeOutcomeGoal(threshold, 'major_fall', labels);
    case 'buildingFalls':
      return describeOutcomeGoal(threshold, 'building_fall', labels);
  }
}

function describeSnapshot({ statSnapshot, earnedAt }: EarnedCard, labels: OutcomeLabels): string[] {
  return [
    `${formatHitRate(statSnapshot.hitRate)} ${formatInlineLabel('hit', labels)}`,
    formatCount(statSnapshot.reps, 'rep'),
    formatCardDate(earnedAt),
  ];
}

export function createMilestoneContent(
  { card, earnedCard }: { card: CardDefinition; earnedCard?: EarnedCard },
  labels: OutcomeLabels,
): CardContent {
  return {
    finish: card.rarity,
    pose: card.pose,
    headline: formatNumber(card.threshold),
    badge: RARITY_NAMES[card.rarity],
    title: card.title,
    subtitle: describeGoal(card, labels),
    footnotes: earnedCard ? describeSnapshot(earnedCard, labels) : [],
    storyHeading: STORY_HEADINGS[card.rarity],
  };
}
