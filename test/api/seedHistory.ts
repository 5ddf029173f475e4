import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';
import times from 'lodash/times';

import { applyLocalRecords } from '@/lib/services/mergeRecords';
import { offsetTimestamp } from '@/lib/sessions/timestamps';
import { buildRep } from '@/test/support/builders';

import type { TestPhone } from './TestPhone';

/** Stores one session of hits on each of the last `sessionCount` days. */
export async function seedHistory(
  phone: TestPhone,
  { sessionCount, repsPerSession }: { sessionCount: number; repsPerSession: number },
) {
  const { context, targetId } = phone;
  const folder = await phone.getFolder();
  for (let dayCount = sessionCount; dayCount > 0; dayCount -= 1) {
    const startedAt = subDays(context.getNow(), dayCount).toISOString();
    const session = { id: randomUUID(), startedAt, endedAt: null };
    const reps = times(repsPerSession, (index) =>
      buildRep({
        sessionId: session.id,
        targetId,
        at: offsetTimestamp(startedAt, index),
        isOwnRep: false,
      }),
    );
    await context.database.runTransaction((transaction) =>
      applyLocalRecords(transaction, folder, { sessions: [session], reps }),
    );
  }
}
