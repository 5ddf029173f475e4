import { screen } from '@testing-library/react-native';

import { updateProfile } from '@/lib/services/profile';
import type { Outcome } from '@/types/outcome';
import type { Profile } from '@/types/profile';

import { repeatOutcomes } from './builders';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';

/** Renders the app for an athlete whose one skill, Lib, has `counts` reps in an open session. */
export async function renderWithReps(
  route: string,
  counts: Partial<Record<Outcome, number>> = {},
  settings: Partial<Profile> = {},
) {
  const { services, storage, addTarget, logOutcomes } = await createTestServices();
  await updateProfile(services, settings);
  await logOutcomes(await addTarget('Lib'), repeatOutcomes(counts));
  return renderApp({ route, storage });
}

/** Returns the reveal on the Log screen whose text starts with `text`, or null. */
export function queryReveal(text = '') {
  return screen.queryByLabelText(new RegExp(`^New card: ${text}`));
}
