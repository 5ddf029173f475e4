import { z } from 'zod';

import type { Folder } from '@/types/folder';
import { idSchema } from '@/types/primitives';

import { readProfile } from './profileRepository';
import type { Transaction } from './Transaction';

/** Outside `DATA_PREFIX`, so that the requests survive "Delete all data" until they are delivered. */
const unshareRequestsKey = {
  name: 'unshareRequests',
  schema: z.array(z.object({ remoteId: idSchema, deviceId: idSchema, isOwner: z.boolean() })),
};

/** Queues the request that erases (owner) or leaves (member) `folder`, if it is shared. */
export async function enqueueUnshareRequest(
  transaction: Transaction,
  folder: Folder,
): Promise<void> {
  if (!folder.sharing) return;
  const { remoteId, isOwner } = folder.sharing;
  const { deviceId } = await readProfile(transaction);
  const requests = (await transaction.get(unshareRequestsKey)) ?? [];
  transaction.set(unshareRequestsKey, [...requests, { remoteId, deviceId, isOwner }]);
}
