import type { Rep } from '@/types/rep';

import type { RepsRecord } from './backupFormat';

/** The index of `value` in `values`, to which it is appended when absent. */
function internValue(values: string[], value: string): number {
  const index = values.indexOf(value);
  return index === -1 ? values.push(value) - 1 : index;
}

function getInternedValue(values: string[], index: number): string {
  const value = values[index];
  if (value === undefined) {
    throw new RangeError(`index ${index} is outside a list of ${values.length} values`);
  }
  return value;
}

/** Leaves out `loggedBy`, which identifies a member of a shared folder. */
export function encodeReps(sessionId: string, reps: readonly Rep[]): RepsRecord {
  const targetIds: string[] = [];
  const loggerNames: string[] = [];
  const rows: RepsRecord['rows'] = reps.map((rep) => [
    rep.id,
    rep.at,
    rep.outcome,
    internValue(targetIds, rep.targetId),
    rep.skillId === null ? null : internValue(targetIds, rep.skillId),
    internValue(loggerNames, rep.loggedByName),
    rep.isOwnRep,
    rep.deleted,
  ]);
  return { type: 'reps', sessionId, targetIds, loggerNames, rows };
}

export function decodeReps({ sessionId, targetIds, loggerNames, rows }: RepsRecord): Rep[] {
  return rows.map(([id, at, outcome, targetIndex, skillIndex, loggerIndex, isOwnRep, deleted]) => ({
    id,
    sessionId,
    targetId: getInternedValue(targetIds, targetIndex),
    skillId: skillIndex === null ? null : getInternedValue(targetIds, skillIndex),
    outcome,
    at,
    loggedBy: null,
    loggedByName: getInternedValue(loggerNames, loggerIndex),
    isOwnRep,
    deleted,
  }));
}
