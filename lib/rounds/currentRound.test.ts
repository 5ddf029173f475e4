import { buildRep, buildTarget } from '@/test/support/builders';
import type { GroupExclusion } from '@/types/logSelection';
import type { Rep } from '@/types/rep';
import type { Target } from '@/types/target';

import { getCurrentRound } from './currentRound';

const SESSION_START_MS = Date.parse('2027-01-09T18:00:00.000Z');

function getTimestamp(second: number, offsetMs = 0) {
  return new Date(SESSION_START_MS + second * 1000 + offsetMs).toISOString();
}

/** Groups whose ids are the letters of `groupIds`. */
function buildGroups(groupIds: string, overrides: Partial<Target> = {}) {
  return [...groupIds].map((id) => buildTarget({ id, kind: 'group', ...overrides }));
}

/** One cell tap a second for each letter of `groupIds`, from `firstSecond` on. */
function buildCellReps(firstSecond: number, groupIds: string, overrides: Partial<Rep> = {}) {
  return [...groupIds].map((targetId, index) =>
    buildRep({ targetId, at: getTimestamp(firstSecond + index), ...overrides }),
  );
}

/** The reps of one tap on the large button. */
function buildBatchReps(second: number, groupIds: string) {
  return [...groupIds].map((targetId, index) =>
    buildRep({ targetId, at: getTimestamp(second, index) }),
  );
}

function buildExclusion(groupId: string, startSecond: number, endSecond?: number) {
  const endedAt = endSecond === undefined ? null : getTimestamp(endSecond);
  return { groupId, startedAt: getTimestamp(startSecond), endedAt };
}

function summarizeRound(
  reps: Rep[],
  { targets = buildGroups('ABC'), exclusions = [] as GroupExclusion[] } = {},
) {
  const { number, remainingGroupIds } = getCurrentRound(reps, targets, exclusions);
  return { number, remaining: remainingGroupIds.join('') };
}

describe('getCurrentRound', () => {
  it('starts at round 1 with every group remaining', () => {
    expect(summarizeRound([])).toEqual({ number: 1, remaining: 'ABC' });
  });

  it('does not count a skill as a group', () => {
    const targets = [...buildGroups('AB'), buildTarget({ id: 'S', kind: 'skill' })];
    expect(summarizeRound([], { targets }).remaining).toBe('AB');
  });

  it('ends the round when every group has a rep', () => {
    expect(summarizeRound(buildCellReps(1, 'CAB'))).toEqual({ number: 2, remaining: 'ABC' });
  });

  it('keeps the round open after a second rep of one group', () => {
    expect(summarizeRound(buildCellReps(1, 'ABA'))).toEqual({ number: 1, remaining: 'C' });
  });

  it('reports the latest outcome of a group with two reps', () => {
    const reps = [...buildCellReps(1, 'A'), ...buildCellReps(2, 'A', { outcome: 'bobble' })];
    expect(getCurrentRound(reps, buildGroups('AB'), []).outcomeByGroupId.get('A')).toBe('bobble');
  });

  it('counts a rep from another phone', () => {
    const reps = buildCellReps(1, 'B', { loggedByName: 'Dana', isOwnRep: false });
    expect(summarizeRound(reps).remaining).toBe('AC');
  });

  it('follows the large button of a phone that left a group out', () => {
    const reps = [...buildBatchReps(1, 'AB'), ...buildBatchReps(2, 'AB')];
    expect(summarizeRound(reps)).toEqual({ number: 3, remaining: 'ABC' });
  });

  it('does not take the hits of two authors 1 ms apart for the large button', () => {
    const otherRep = buildRep({ targetId: 'B', at: getTimestamp(1, 1), loggedByName: 'Dana' });
    expect(summarizeRound([...buildCellReps(1, 'A'), otherRep]).remaining).toBe('C');
  });

  it('counts a series of reps of one group as part of one round', () => {
    const reps = [...buildCellReps(1, 'AAAAA'), ...buildBatchReps(10, 'BC')];
    expect(summarizeRound(reps)).toEqual({ number: 2, remaining: 'ABC' });
  });

  describe('when a group is added in mid-session', () => {
    const targets = [...buildGroups('AB'), ...buildGroups('C', { createdAt: getTimestamp(10) })];

    it('keeps the earlier rounds and expects the group in the current one', () => {
      const reps = buildCellReps(1, 'ABABA');
      expect(summarizeRound(reps, { targets })).toEqual({ number: 3, remaining: 'BC' });
    });

    it('counts its rep even when its createdAt came from a faster clock', () => {
      expect(summarizeRound(buildCellReps(1, 'C'), { targets }).remaining).toBe('AB');
    });
  });

  describe('when a group is archived in mid-session', () => {
    const targets = [...buildGroups('AB'), ...buildGroups('C', { archived: true })];

    it('keeps the rounds in which it took part', () => {
      const reps = buildCellReps(1, 'ABAC');
      expect(summarizeRound(reps, { targets })).toEqual({ number: 2, remaining: 'AB' });
    });

    it('ends a round that lacked only that group', () => {
      const reps = buildCellReps(1, 'ABCAB');
      expect(summarizeRound(reps, { targets })).toEqual({ number: 3, remaining: 'AB' });
    });
  });

  describe('when a group is left out', () => {
    it('keeps the rounds in which it took part', () => {
      const exclusions = [buildExclusion('C', 10)];
      const reps = buildCellReps(1, 'ABAC');
      expect(summarizeRound(reps, { exclusions })).toEqual({ number: 2, remaining: 'AB' });
    });

    it('puts the next rep in a new round when only that group was missing', () => {
      const exclusions = [buildExclusion('C', 10)];
      const reps = [...buildCellReps(1, 'AB'), ...buildCellReps(11, 'A')];
      expect(summarizeRound(reps, { exclusions })).toEqual({ number: 2, remaining: 'B' });
    });

    it('keeps the rounds that it missed after it is brought back', () => {
      const exclusions = [buildExclusion('C', 0, 10)];
      const reps = buildCellReps(1, 'ABAB');
      expect(summarizeRound(reps, { exclusions })).toEqual({ number: 3, remaining: 'ABC' });
    });

    it('ignores the rounds of a coach who has the other half of the floor', () => {
      const targets = buildGroups('ABCD');
      const exclusions = [buildExclusion('C', 0), buildExclusion('D', 0)];
      const reps = [...buildCellReps(1, 'A'), ...buildBatchReps(2, 'CD')];
      expect(summarizeRound(reps, { targets, exclusions })).toEqual({ number: 1, remaining: 'B' });
    });

    it('has no remaining group when all are left out', () => {
      const exclusions = [...'ABC'].map((groupId) => buildExclusion(groupId, 0));
      expect(summarizeRound([], { exclusions })).toEqual({ number: 1, remaining: '' });
    });
  });
});
