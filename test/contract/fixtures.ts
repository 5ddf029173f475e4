import { randomUUID } from 'node:crypto';

import omit from 'lodash/omit';

import type { ApiClient } from '@/lib/api/ApiClient';
import { buildRep, buildTarget } from '@/test/support/builders';
import type { Rep } from '@/types/rep';
import type { Target } from '@/types/target';

export const FOLDER_NOT_FOUND = { status: 404, errorCode: 'folder_not_found' };

export function buildRepInput(overrides: Partial<Rep> = {}) {
  return omit(buildRep(overrides), 'loggedBy', 'isOwnRep');
}

export function buildTargetInput(overrides: Partial<Target> = {}) {
  return omit(buildTarget(overrides), 'updatedBy');
}

export function joinWithNewDevice(api: ApiClient, code: string) {
  return api.joinFolder({ code, deviceId: randomUUID(), displayName: 'Riley' });
}

/** A new folder with its owner, Dana, and one member, Alex. */
export async function createRemoteFolder(api: ApiClient) {
  const remoteId = randomUUID();
  const details = { originFolderId: randomUUID(), name: 'Senior Coed', mode: 'coach' as const };
  const owner = { remoteId, deviceId: randomUUID() };
  const member = { remoteId, deviceId: randomUUID() };
  const { code, memberId } = await api.shareFolder(owner, { ...details, displayName: 'Dana' });
  const joined = await api.joinFolder({ code, deviceId: member.deviceId, displayName: 'Alex' });
  return {
    api,
    code,
    details: { folderId: remoteId, ...details },
    owner: { ...owner, memberId },
    member: { ...member, memberId: joined.memberId },
  };
}

export type CreateFolder = () => ReturnType<typeof createRemoteFolder>;
