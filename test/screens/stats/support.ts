import { repeatOutcomes } from '@/test/support/builders';
import { createTestServices } from '@/test/support/createTestServices';
import type { OutcomeCounts } from '@/types/outcome';
import type { Mode } from '@/types/profile';

export const TODAY = '2027-01-09T18:00';

/** An empty folder at 19:00 on Saturday, January 9, 2027. */
export async function seedFolder(mode: Mode = 'athlete') {
  jest.useFakeTimers({ now: new Date('2027-01-09T19:00') });
  const seeded = await createTestServices({ mode });

  function logAt(
    localTime: string,
    targetId: string,
    counts: Partial<OutcomeCounts>,
    skillId?: string,
  ) {
    seeded.clock.now = new Date(localTime);
    return seeded.logOutcomes(targetId, repeatOutcomes(counts), skillId);
  }
  return { ...seeded, logAt };
}

/** Lib at 20% last month, 50% on Tuesday and 75% today. */
export async function seedThreeSessions() {
  const seeded = await seedFolder();
  const libId = await seeded.addTarget('Lib');
  const [firstRep] = await seeded.logAt('2026-12-15T18:00', libId, { hit: 1, major_fall: 4 });
  await seeded.logAt('2027-01-05T18:00', libId, { bobble: 1, hit: 1 });
  const [latestRep] = await seeded.logAt(TODAY, libId, { hit: 6, bobble: 1, building_fall: 1 });
  return {
    ...seeded,
    libId,
    firstSessionId: firstRep!.sessionId,
    latestSessionId: latestRep!.sessionId,
  };
}

/** Today, Center is at 80% on Lib, and Left is at 100% on Lib and 20% on Full-up. */
export async function seedTaggedGroups() {
  const seeded = await seedFolder('coach');
  const centerId = await seeded.addTarget('Center');
  const leftId = await seeded.addTarget('Left');
  const libId = await seeded.addTarget('Lib', 'skill');
  const fullUpId = await seeded.addTarget('Full-up', 'skill');
  await seeded.logAt(TODAY, centerId, { hit: 4, bobble: 1 }, libId);
  await seeded.logAt(TODAY, leftId, { hit: 5 }, libId);
  await seeded.logAt(TODAY, leftId, { hit: 1, building_fall: 4 }, fullUpId);
  return { ...seeded, leftId };
}
