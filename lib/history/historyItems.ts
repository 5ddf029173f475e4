import { startOfMonth } from 'date-fns/startOfMonth';

import type { MergedSession } from '@/types/session';

type HistoryItem =
  | { type: 'month'; key: string; month: Date }
  | { type: 'session'; key: string; session: MergedSession };

/**
 * Lists `sessions`, which are oldest first, newest first under a heading for each local month. It
 * creates one date a month and formats nothing, so it stays fast on a long history.
 */
export function buildHistoryItems(sessions: readonly MergedSession[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let monthStartAt: string | null = null;
  for (const session of [...sessions].reverse()) {
    if (monthStartAt === null || session.startedAt < monthStartAt) {
      const month = startOfMonth(session.startedAt);
      monthStartAt = month.toISOString();
      items.push({ type: 'month', key: monthStartAt, month });
    }
    items.push({ type: 'session', key: session.id, session });
  }
  return items;
}
