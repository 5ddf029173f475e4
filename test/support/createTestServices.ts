import { randomUUID } from 'node:crypto';

import { createServiceContext, type ServiceContext } from '@/lib/services/context';
import { logReps } from '@/lib/services/logReps';
import { createProfile } from '@/lib/services/profile';
import { createTarget } from '@/lib/services/targets';
import type { Outcome } from '@/types/outcome';
import type { Mode } from '@/types/profile';
import type { Rep } from '@/types/rep';
import { TARGET_KIND_BY_MODE } from '@/types/target';

import { MemoryStorage } from './MemoryStorage';

/** A new context over `storage`, as after an app restart. */
export function openServices(storage: MemoryStorage, getNow = () => new Date()): ServiceContext {
  return { ...createServiceContext({ storage, createUuid: randomUUID }), getNow };
}

/**
 * Services after first launch, with shortcuts that act on the first folder. A context caches what
 * it reads, so finish seeding before another context or a rendered app opens the same storage.
 */
export async function createTestServices({
  storage = new MemoryStorage(),
  mode = 'athlete' as Mode,
  displayName = 'Sam',
  now = new Date(),
} = {}) {
  const clock = { now };
  const services = openServices(storage, () => clock.now);
  const { activeFolderId: folderId } = await createProfile(services, { displayName, mode });

  async function addTarget(name: string, kind = TARGET_KIND_BY_MODE[mode]) {
    return (await createTarget(services, { folderId, kind, name, note: '' })).id;
  }

  /** Logs one tap for each outcome at `clock.now`. */
  async function logOutcomes(targetId: string, outcomes: Outcome[], skillId: string | null = null) {
    const reps: Rep[] = [];
    for (const outcome of outcomes) {
      const entries = [{ targetId, outcome, skillId }];
      reps.push(...(await logReps(services, { folderId, entries })).reps);
    }
    return reps;
  }

  function advanceMinutes(minutes: number) {
    clock.now = new Date(clock.now.getTime() + minutes * 60_000);
  }

  return { services, storage, clock, folderId, addTarget, logOutcomes, advanceMinutes };
}
