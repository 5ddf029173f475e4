import { createHash } from 'node:crypto';

import type { ApiSchemas } from '@/lib/api/responseSchemas';

type Row = ApiSchemas['Rep'] | ApiSchemas['Target'] | ApiSchemas['Session'];

export class FakeServerError extends Error {
  constructor(
    readonly status: number,
    readonly errorCode: ApiSchemas['ErrorCode'],
  ) {
    super(`status ${status}, errorCode ${errorCode}`);
  }
}

export function deriveMemberId(folderId: string, deviceId: string) {
  const digest = createHash('sha256').update(`${folderId}:${deviceId}`).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/** One shared folder of the fake server: its rows, merge rules and change feed. */
export class FakeFolder {
  readonly reps = new Map<string, ApiSchemas['Rep']>();
  readonly targets = new Map<string, ApiSchemas['Target']>();
  readonly sessions = new Map<string, ApiSchemas['Session']>();
  readonly members = new Map<string, ApiSchemas['Member']>();

  private readonly changeMsByRow = new WeakMap<Row, number>();
  private readonly changeListeners = new Set<() => void>();
  private lastChangeMs = 1;

  constructor(
    readonly details: ApiSchemas['Folder'],
    public code: string,
  ) {}

  /** Advances the cursor, gives it to `row` if there is one, and ends the long polls. */
  recordChange(row?: Row) {
    this.lastChangeMs += 1;
    if (row) this.changeMsByRow.set(row, this.lastChangeMs);
    for (const listener of this.changeListeners) listener();
  }

  putRep(input: ApiSchemas['RepInput'], { memberId, isOwner }: ApiSchemas['Member']) {
    if (!input.loggedByName) throw new FakeServerError(400, 'invalid_request');
    const stored = this.reps.get(input.id);
    if (!stored) return this.storeRow(this.reps, { skillId: null, ...input, loggedBy: memberId });
    if (stored.deleted || !input.deleted) return stored;
    if (!isOwner && stored.loggedBy !== memberId) {
      throw new FakeServerError(403, 'rep_delete_forbidden');
    }
    return this.storeRow(this.reps, { ...stored, deleted: true });
  }

  putTarget(input: ApiSchemas['TargetInput'], { memberId }: ApiSchemas['Member']) {
    const stored = this.targets.get(input.id);
    const revision = input.revision ?? (stored?.revision ?? 0) + 1;
    const hasPrecedence =
      !stored ||
      revision > stored.revision ||
      (revision === stored.revision && memberId > stored.updatedBy);
    if (!hasPrecedence) return stored;
    return this.storeRow(this.targets, { ...input, revision, updatedBy: memberId });
  }

  putSession(input: ApiSchemas['SessionInput']) {
    const stored = this.sessions.get(input.id);
    if (!stored) return this.storeRow(this.sessions, input);
    const startedAt = input.startedAt < stored.startedAt ? input.startedAt : stored.startedAt;
    const endedAt = (input.endedAt ?? '') > (stored.endedAt ?? '') ? input.endedAt : stored.endedAt;
    if (startedAt === stored.startedAt && endedAt === stored.endedAt) return stored;
    return this.storeRow(this.sessions, { id: input.id, startedAt, endedAt });
  }

  async waitForChange(sinceMs: number, timeoutMs: number) {
    if (this.lastChangeMs !== sinceMs || timeoutMs === 0) return;
    await new Promise<void>((resolve) => {
      const endWait = () => {
        clearTimeout(timer);
        this.changeListeners.delete(endWait);
        resolve();
      };
      const timer = setTimeout(endWait, timeoutMs);
      this.changeListeners.add(endWait);
    });
  }

  readPage(sinceMs: number, limit: number): ApiSchemas['Changes'] {
    const getChangeMs = (row: Row) => this.changeMsByRow.get(row)!;
    const unreadRows = [...this.reps.values(), ...this.targets.values(), ...this.sessions.values()]
      .filter((row) => getChangeMs(row) > sinceMs)
      .sort((first, second) => getChangeMs(first) - getChangeMs(second));
    const rows = unreadRows.slice(0, limit);
    const hasMore = unreadRows.length > limit;
    return {
      reps: rows.filter((row) => 'outcome' in row),
      targets: rows.filter((row) => 'revision' in row),
      sessions: rows.filter((row) => 'startedAt' in row),
      members: [...this.members.values()],
      folder: this.details,
      nextSince: new Date(hasMore ? getChangeMs(rows.at(-1)!) : this.lastChangeMs).toISOString(),
      hasMore,
      remainingCount: unreadRows.length - rows.length,
    };
  }

  private storeRow<StoredRow extends Row>(rowsById: Map<string, StoredRow>, row: StoredRow) {
    rowsById.set(row.id, row);
    this.recordChange(row);
    return row;
  }
}
