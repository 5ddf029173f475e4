import { randomUUID } from 'node:crypto';

export function buildRep(overrides = {}) {
  return {
    id: randomUUID(),
    sessionId: randomUUID(),
    targetId: randomUUID(),
    outcome: 'hit',
    at: '2026-09-01T18:05:00.123Z',
    loggedByName: 'Dana',
    deleted: false,
    ...overrides,
  };
}

export function buildReps(repCount) {
  return Array.from({ length: repCount }, () => buildRep());
}

export function buildTarget(overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'skill',
    name: 'Lib',
    note: '',
    order: 0,
    archived: false,
    createdAt: '2026-09-01T17:00:00.000Z',
    ...overrides,
  };
}

export function buildSession(overrides = {}) {
  return { id: randomUUID(), startedAt: '2026-09-01T18:00:00.000Z', endedAt: null, ...overrides };
}

export function getSortedIds(records) {
  return records.map((record) => record.id).sort();
}
