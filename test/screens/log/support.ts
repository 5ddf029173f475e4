import { screen } from '@testing-library/react-native';

import { updateProfile } from '@/lib/services/profile';
import { createTestServices } from '@/test/support/createTestServices';
import { pressControl } from '@/test/support/interactions';
import type { MemoryStorage } from '@/test/support/MemoryStorage';
import { readRawReps } from '@/test/support/recount';
import { renderApp } from '@/test/support/renderApp';

export const WRITE_DELAY_MS = 500;

export async function seedSkills(names = ['Lib']) {
  const seeded = await createTestServices();
  const skillIds = await Promise.all(names.map((name) => seeded.addTarget(name)));
  return { ...seeded, skillIds };
}

/** A coach with the five groups "A" to "E". */
export async function seedGroups({ isFloorViewEnabled = true } = {}) {
  const seeded = await createTestServices({ mode: 'coach' });
  const groupIds = await Promise.all([...'ABCDE'].map((name) => seeded.addTarget(name)));
  await updateProfile(seeded.services, { isFloorViewEnabled });
  return { ...seeded, groupIds };
}

export async function renderSkills(names?: string[]) {
  const seeded = await seedSkills(names);
  const { device } = await renderApp({ storage: seeded.storage });
  return { ...seeded, device };
}

export async function renderGroups(options?: Parameters<typeof seedGroups>[0]) {
  const seeded = await seedGroups(options);
  await renderApp({ storage: seeded.storage });
  return seeded;
}

export async function restartApp(storage: MemoryStorage) {
  screen.unmount();
  await renderApp({ storage });
}

export function readVisibleReps(storage: MemoryStorage) {
  return readRawReps(storage).filter((rep) => !rep.deleted);
}

/** Makes each later write take `WRITE_DELAY_MS`. */
export function delayWrites(storage: MemoryStorage) {
  const setMany = storage.setMany.bind(storage);
  storage.setMany = async (entries) => {
    await new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
    await setMany(entries);
  };
}

export function toggleFloorView() {
  return pressControl('Floor view', 'switch');
}

/** Leaves the app on the session's recap. */
export async function confirmEndSession() {
  await pressControl('End session');
  await pressControl('End and see recap');
}
