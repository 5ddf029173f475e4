import { useStore } from 'zustand';

import { useLocalQuery } from '@/lib/hooks/useLocalQuery';
import { queryKeys } from '@/lib/queryKeys';
import { buildSyncStatus, getStoredStatus } from '@/lib/sync/status';
import type { Folder } from '@/types/folder';
import type { SyncStatus } from '@/types/sync';

import { useIsOnline, useSyncContext } from './useSync';

/** Null for a private folder, and until the stored part has loaded. */
export function useSyncStatus(folder: Folder): SyncStatus | null {
  const { runtimeStore } = useSyncContext();
  const isShared = folder.sharing !== null;
  const { data: stored } = useLocalQuery(
    queryKeys.folder(folder.id, 'syncStatus'),
    (services) => getStoredStatus(services, folder.id),
    { enabled: isShared },
  );
  const isOnline = useIsOnline();
  const pollState = useStore(runtimeStore, (state) =>
    stored ? state.pollStates[stored.membershipId] : undefined,
  );
  return isShared && stored ? buildSyncStatus(stored, isOnline, pollState) : null;
}
