import type { ApiConfig } from '@/lib/api/ApiClient';
import { deleteReps } from '@/lib/services/deleteReps';
import { listFolders } from '@/lib/services/folders';
import { logReps } from '@/lib/services/logReps';
import { listSessionReps, listSessions } from '@/lib/services/sessions';
import { createSyncContext, type SyncContext } from '@/lib/sync/context';
import { downloadNextPage } from '@/lib/sync/download';
import { getInvitation } from '@/lib/sync/invitations';
import { joinFolder } from '@/lib/sync/join';
import { listMemberships } from '@/lib/sync/membership';
import { shareFolder } from '@/lib/sync/sharing';
import { buildSyncStatus, getStoredStatus } from '@/lib/sync/status';
import { sendNextUnshareRequest } from '@/lib/sync/unshare';
import { uploadNextItems } from '@/lib/sync/upload';
import { createTestServices, openServices } from '@/test/support/createTestServices';
import type { MemoryStorage } from '@/test/support/MemoryStorage';
import type { Outcome } from '@/types/outcome';
import type { Mode } from '@/types/profile';

import { FakeApi } from './FakeApi';

/** A phone without screens or timers: it syncs only when a test tells it to. */
export class TestPhone {
  context!: SyncContext;
  clockOffsetMs = 0;

  /** The shortcuts act on `folderId` and `targetId`. */
  constructor(
    readonly storage: MemoryStorage,
    private readonly apiConfig: ApiConfig,
    public folderId: string,
    public targetId: string,
  ) {
    this.restartApp();
  }

  restartApp() {
    const services = openServices(this.storage, () => new Date(Date.now() + this.clockOffsetMs));
    this.context = createSyncContext(services, this.apiConfig);
  }

  async uploadAll() {
    while (await sendNextUnshareRequest(this.context));
    for (const membership of await listMemberships(this.context)) {
      while (await uploadNextItems(this.context, membership));
    }
  }

  async downloadAll() {
    for (const membership of await listMemberships(this.context)) {
      while (await downloadNextPage(this.context, membership));
    }
  }

  async syncAll() {
    await this.uploadAll();
    await this.downloadAll();
  }

  async shareAndSync() {
    await shareFolder(this.context, this.folderId);
    await this.syncAll();
  }

  async joinAndSync(owner: TestPhone) {
    const result = await joinFolder(this.context, {
      code: await owner.getCode(),
      shouldMerge: true,
    });
    if (result.status !== 'joined') throw new Error(`joinFolder returned "${result.status}"`);
    this.folderId = owner.folderId;
    this.targetId = owner.targetId;
    await this.syncAll();
  }

  async logOutcomes(outcomes: Outcome[]) {
    const entries = outcomes.map((outcome) => ({ targetId: this.targetId, outcome }));
    return (await logReps(this.context, { folderId: this.folderId, entries })).reps;
  }

  async deleteLastRep() {
    const reps = (await this.listReps()).slice(-1);
    await deleteReps(this.context, { folderId: this.folderId, reps });
  }

  async getCode() {
    return (await getInvitation(this.context, this.folderId))!.code;
  }

  async getFolder() {
    return (await listFolders(this.context)).find(({ id }) => id === this.folderId)!;
  }

  async getMembership() {
    const memberships = await listMemberships(this.context);
    return memberships.find(({ folderId }) => folderId === this.folderId)!;
  }

  async getStatus() {
    const stored = (await getStoredStatus(this.context, this.folderId))!;
    const { isOnline, pollStates } = this.context.runtimeStore.getState();
    return buildSyncStatus(stored, isOnline, pollStates[stored.membershipId]);
  }

  /** The non-deleted reps of every practice, in the order of the tapes. */
  async listReps() {
    const sessions = await listSessions(this.context, this.folderId);
    const tapes = sessions.map((session) => listSessionReps(this.context, this.folderId, session));
    return (await Promise.all(tapes)).flat();
  }
}

/** A phone after first launch, whose folder has one target, "Lib". */
export async function createTestPhone(
  apiConfig: ApiConfig,
  profile: { displayName?: string; mode?: Mode } = {},
) {
  const { storage, folderId, addTarget } = await createTestServices(profile);
  return new TestPhone(storage, apiConfig, folderId, await addTarget('Lib'));
}

/** Dana's folder, shared through a FakeApi and joined by Alex, with both phones in sync. */
export async function createSharedFolder(mode: Mode = 'athlete') {
  const api = new FakeApi();
  const owner = await createTestPhone(api, { displayName: 'Dana', mode });
  const member = await createTestPhone(api, { displayName: 'Alex' });
  await owner.shareAndSync();
  await member.joinAndSync(owner);
  await owner.syncAll();
  return { api, owner, member };
}

/** Uploads from every phone, then downloads to every phone. */
export async function syncPhones(...phones: TestPhone[]) {
  for (const phone of phones) await phone.uploadAll();
  for (const phone of phones) await phone.downloadAll();
}
