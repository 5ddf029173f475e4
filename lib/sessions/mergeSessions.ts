import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { combineAggregates } from '@/lib/stats/aggregates';
import { compareStrings } from '@/lib/text/compareStrings';
import type { Aggregate, MergedSession, StoredSession } from '@/types/session';

import { offsetTimestamp } from './timestamps';

const AUTO_CLOSE_DELAY_MS = hoursToMilliseconds(3);

type SessionPart = StoredSession & { aggregate: Aggregate };

function hasReps(session: StoredSession): session is SessionPart {
  return session.aggregate !== null;
}

function compareParts(first: SessionPart, second: SessionPart): number {
  return compareStrings(first.startedAt, second.startedAt) || compareStrings(first.id, second.id);
}

function buildMergedSession(
  { id, startedAt }: Pick<StoredSession, 'id' | 'startedAt'>,
  parts: SessionPart[],
  aggregate: Aggregate,
): MergedSession {
  let endsAt = offsetTimestamp(aggregate.lastRepAt, AUTO_CLOSE_DELAY_MS);
  let isEndedByUser = false;
  for (const { endedAt } of parts) {
    if (endedAt !== null && endedAt >= aggregate.lastRepAt && endedAt <= endsAt) {
      endsAt = endedAt;
      isEndedByUser = true;
    }
  }
  const partIds = parts.map((part) => part.id);
  return { id, partIds, startedAt, endsAt, isEndedByUser, ...aggregate };
}

/**
 * Groups stored sessions into practices, oldest first. Two offline phones each open their own
 * session, so a session joins the previous practice when it starts before that practice ends.
 * Sessions without reps are left out.
 */
export function mergeSessions(sessions: readonly StoredSession[]): MergedSession[] {
  const mergedSessions: MergedSession[] = [];
  let parts: SessionPart[] = [];
  for (const part of sessions.filter(hasReps).sort(compareParts)) {
    const previous = mergedSessions.at(-1);
    if (previous && part.startedAt < previous.endsAt) {
      parts.push(part);
      const aggregate = combineAggregates(previous, part.aggregate);
      mergedSessions[mergedSessions.length - 1] = buildMergedSession(previous, parts, aggregate);
    } else {
      parts = [part];
      mergedSessions.push(buildMergedSession(part, parts, part.aggregate));
    }
  }
  return mergedSessions;
}

export function isSessionOpen(session: MergedSession, now: Date): boolean {
  return !session.isEndedByUser && now.getTime() < Date.parse(session.endsAt);
}
