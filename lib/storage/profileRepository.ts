import type { Profile } from '@/types/profile';

import { profileKey } from './keys';
import type { Transaction } from './Transaction';

export async function readProfile(transaction: Transaction): Promise<Profile> {
  const profile = await transaction.get(profileKey);
  if (!profile) throw new Error(`No profile is stored at key "${profileKey.name}"`);
  return profile;
}

export async function patchProfile(
  transaction: Transaction,
  changes: Partial<Profile>,
): Promise<void> {
  transaction.set(profileKey, { ...(await readProfile(transaction)), ...changes });
}
