import { z } from 'zod';

import type { Folder } from '@/types/folder';
import { idSchema } from '@/types/primitives';

import { readProfile } from './profileRepository';
import type { Transaction } from './Transaction';

const unshareRequestSchema = z.object({
  remoteId: idSchema,
  deviceId: idSchema,
  isOwner: z.boolean(),
});
type UnshareRequest = z.infer<typeof unshareRequestSchema>;

/** Outside `DATA_PREFIX`, so that the requests survive "Delete all data" until they are delivered. */
const unshareRequestsKey = { name: 'unshareRequests', schema: z.array(unshareRequestSchema) };

export async function readUnshareRequests(transaction: Transaction): Promise<UnshareRequest[]> {
  return (await transaction.get(unshareRequestsKey)) ?? [];
}

export async function appendUnshareRequest(
  transaction: Transaction,
  request: UnshareRequest,
): Promise<void> {
  transaction.set(unshareRequestsKey, [...(await readUnshareRequests(transaction)), request]);
}

export async function removeUnshareRequest(
  transaction: Transaction,
  { remoteId, deviceId }: Pick<UnshareRequest, 'remoteId' | 'deviceId'>,
): Promise<void> {
  const otherRequests = (await readUnshareRequests(transaction)).filter(
    (request) => request.remoteId !== remoteId || request.deviceId !== deviceId,
  );
  transaction.set(unshareRequestsKey, otherRequests);
}

/** Queues the request that erases (owner) or leaves (member) `folder`, if it is shared. */
export async function enqueueUnshareRequest(
  transaction: Transaction,
  folder: Folder,
): Promise<void> {
  if (!folder.sharing) return;
  const { remoteId, isOwner } = folder.sharing;
  const { deviceId } = await readProfile(transaction);
  await appendUnshareRequest(transaction, { remoteId, deviceId, isOwner });
}
