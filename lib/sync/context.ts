import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiClient, type ApiConfig } from '@/lib/api/ApiClient';
import type { ServiceContext } from '@/lib/services/context';
import { RuleViolationError } from '@/lib/services/errors';

export interface PollState {
  isFailing: boolean;
  lastSuccessAt: string | null;
}

/** Sync state that is not stored, so that changing it reloads no screen. */
export interface RuntimeState {
  isOnline: boolean;
  isForeground: boolean;
  /** By `membershipId`; absent until the first poll settles. */
  pollStates: Record<string, PollState>;
  /** The folder whose join awaits the user's answer. Its leave request is not sent meanwhile. */
  unconfirmedRemoteId: string | null;
}

export interface SyncContext extends ServiceContext {
  api: ApiClient;
  runtimeStore: StoreApi<RuntimeState>;
  /** Serializes the requests that change a membership or a join code, whose order matters. */
  membershipMutex: Mutex;
}

export function createSyncContext(services: ServiceContext, apiConfig: ApiConfig): SyncContext {
  return {
    ...services,
    api: new ApiClient(apiConfig),
    runtimeStore: createStore<RuntimeState>(() => ({
      isOnline: true,
      isForeground: true,
      pollStates: {},
      unconfirmedRemoteId: null,
    })),
    membershipMutex: new Mutex(),
  };
}

export function assertSharingAvailable({ api }: SyncContext): void {
  if (!api.isConfigured) {
    throw new RuleViolationError('Sharing isn’t set up in this version of Backspot.');
  }
}
