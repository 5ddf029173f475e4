import { randomUUID } from 'node:crypto';

import { mergeSessions } from '@/lib/sessions/mergeSessions';
import { selectVisibleReps } from '@/lib/sessions/repOrder';
import { aggregateReps } from '@/lib/stats/aggregates';
import type { Outcome } from '@/types/outcome';
import type { Rep } from '@/types/rep';
import type { StoredSession } from '@/types/session';
import type { Target } from '@/types/target';

const DEFAULT_TIMESTAMP = '2027-01-09T18:00:00.000Z';

export function buildRep(overrides: Partial<Rep> = {}): Rep {
  return {
    id: randomUUID(),
    sessionId: '00000000-0000-4000-8000-000000000001',
    targetId: '00000000-0000-4000-8000-000000000002',
    skillId: null,
    outcome: 'hit',
    at: DEFAULT_TIMESTAMP,
    loggedBy: null,
    loggedByName: 'Sam',
    isOwnRep: true,
    deleted: false,
    ...overrides,
  };
}

export function buildTarget(overrides: Partial<Target> = {}): Target {
  return {
    id: randomUUID(),
    kind: 'skill',
    name: 'Lib',
    note: '',
    order: 0,
    archived: false,
    createdAt: DEFAULT_TIMESTAMP,
    revision: 1,
    updatedBy: null,
    ...overrides,
  };
}

export function buildStoredSession(
  reps: Rep[],
  overrides: Partial<StoredSession> = {},
): StoredSession {
  return {
    id: randomUUID(),
    startedAt: reps[0]?.at ?? DEFAULT_TIMESTAMP,
    endedAt: null,
    isPlaceholder: false,
    chunkCount: 1,
    aggregate: aggregateReps(selectVisibleReps(reps)),
    ...overrides,
  };
}

export function buildMergedSession(reps: Rep[], overrides: Partial<StoredSession> = {}) {
  return mergeSessions([buildStoredSession(reps, overrides)])[0]!;
}

/** `repeatOutcomes({ hit: 2, bobble: 1 })` is `['hit', 'hit', 'bobble']`. */
export function repeatOutcomes(counts: Partial<Record<Outcome, number>>): Outcome[] {
  return Object.entries(counts).flatMap(([outcome, count]) => Array(count).fill(outcome));
}
