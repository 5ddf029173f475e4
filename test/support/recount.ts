import { getCardProgress } from '@/lib/services/cards';
import type { ServiceContext } from '@/lib/services/context';
import { listFolders } from '@/lib/services/folders';
import { listSessions } from '@/lib/services/sessions';
import { getFolderPrefix } from '@/lib/storage/keys';
import { readSessionStreaks } from '@/lib/storage/repRepository';
import { OUTCOMES } from '@/types/outcome';
import type { Rep } from '@/types/rep';
import type { MergedSession, SessionStreaks } from '@/types/session';

import { openServices } from './createTestServices';
import type { MemoryStorage } from './MemoryStorage';

// A plain recount from the raw rep chunks, which shares no counting code with the app.

function sortByTime(reps: Rep[]) {
  return [...reps].sort((a, b) => (a.at + a.id < b.at + b.id ? -1 : 1));
}

/** Every stored rep, deleted ones included, in time order. */
export function readRawReps(storage: MemoryStorage, folderId?: string): Rep[] {
  const prefix = folderId ? getFolderPrefix(folderId) : '';
  const chunks = [...storage.values].filter(
    ([key]) => key.startsWith(prefix) && key.includes('/reps/'),
  );
  return sortByTime(chunks.flatMap(([, json]) => JSON.parse(json)));
}

function countOutcomes(reps: Rep[]) {
  return Object.fromEntries(
    OUTCOMES.map((outcome) => [outcome, reps.filter((rep) => rep.outcome === outcome).length]),
  );
}

function listStreakLengths(reps: Rep[]) {
  const pattern = reps.map((rep) => (rep.outcome === 'hit' ? 'h' : ' ')).join('');
  return pattern.split(' ').map((streak) => streak.length);
}

function expectSessionToMatchReps(session: MergedSession, streaks: SessionStreaks, reps: Rep[]) {
  expect(session).toMatchObject({
    counts: countOutcomes(reps),
    ownCounts: countOutcomes(reps.filter((rep) => rep.isOwnRep)),
    firstRepAt: reps[0]?.at,
    lastRepAt: reps.at(-1)?.at,
  });
  expect(streaks.overall.longest).toBe(Math.max(...listStreakLengths(reps)));
  expect(session.targetCounts).toHaveLength(
    new Set(reps.map((rep) => rep.targetId + rep.skillId)).size,
  );
  for (const { targetId, skillId, ...counts } of session.targetCounts) {
    const targetReps = reps.filter((rep) => rep.targetId === targetId);
    expect(counts).toEqual(countOutcomes(targetReps.filter((rep) => rep.skillId === skillId)));
    expect(streaks.byTargetId[targetId]?.longest).toBe(Math.max(...listStreakLengths(targetReps)));
  }
}

/** Asserts that every aggregate, streak, folder summary and card counter equals a recount. */
export async function expectFiguresToEqualRecount(
  storage: MemoryStorage,
  services: ServiceContext = openServices(storage),
) {
  const ownReps: Rep[] = [];
  let ownSessionCount = 0;

  for (const folder of await listFolders(services)) {
    const reps = readRawReps(storage, folder.id).filter((rep) => !rep.deleted);
    const sessions = await listSessions(services, folder.id);
    const partIds = sessions.flatMap((session) => session.partIds);
    expect(new Set(partIds)).toEqual(new Set(reps.map((rep) => rep.sessionId)));
    expect(folder.summary.repCount).toBe(reps.length);
    expect(folder.summary.latestSession?.partIds).toEqual(sessions.at(-1)?.partIds);

    for (const session of sessions) {
      const sessionReps = reps.filter((rep) => session.partIds.includes(rep.sessionId));
      const streaks = await services.database.runTransaction((transaction) =>
        readSessionStreaks(transaction, folder.id, session),
      );
      expectSessionToMatchReps(session, streaks, sessionReps);
      if (sessionReps.some((rep) => rep.isOwnRep)) ownSessionCount += 1;
    }
    ownReps.push(...reps.filter((rep) => rep.isOwnRep));
  }

  const ownCounts = countOutcomes(ownReps);
  expect((await getCardProgress(services)).counters).toEqual({
    totalReps: ownReps.length,
    totalHits: ownCounts.hit,
    buildingFalls: ownCounts.building_fall,
    majorFalls: ownCounts.major_fall,
    sessions: ownSessionCount,
    hitStreak: listStreakLengths(sortByTime(ownReps)).at(-1),
  });
}
