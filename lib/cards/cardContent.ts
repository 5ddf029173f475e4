import { format } from 'date-fns/format';

import type { PoseName } from '@/lib/cards/poseNames';
import type { Rarity } from '@/types/card';

export const STORY_IMAGE_SIZE = { widthPx: 1080, heightPx: 1920 };

/** Everything printed on a card. Milestone cards and stat cards both reduce to it. */
export interface CardContent {
  finish: Rarity;
  pose: PoseName;
  /** The large figure in the top corner. */
  headline: string;
  /** Says what the headline measures, where the subtitle does not. */
  headlineCaption?: string;
  badge: string;
  title: string;
  subtitle: string;
  stats?: { label: string; value: string }[];
  footnotes: string[];
  /** The line above the card in the exported image. */
  storyHeading: string;
}

/** Returns the card's text as one label for screen readers. */
export function describeCard(content: CardContent): string {
  const { title, badge, subtitle, headline, headlineCaption, stats = [], footnotes } = content;
  return [
    title,
    `${badge} card`,
    subtitle,
    ...(headlineCaption ? [`${headline} ${headlineCaption}`] : []),
    ...stats.map(({ label, value }) => `${label} ${value}`),
    ...footnotes,
  ].join(', ');
}

/** "Jan 9, 2027". A shared card is seen on other days too, so it never says "Today". */
export function formatCardDate(timestamp: string): string {
  return format(new Date(timestamp), 'MMM d, yyyy');
}
