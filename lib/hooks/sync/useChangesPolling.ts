import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import { use } from 'react';
import { useStore } from 'zustand';

import { ProfileStateContext } from '@/lib/hooks/useSettings';
import { queryKeys } from '@/lib/queryKeys';
import { getPollRetryDelayMs } from '@/lib/sync/backoff';
import type { SyncContext } from '@/lib/sync/context';
import { pollChanges } from '@/lib/sync/download';
import { listMemberships, type Membership } from '@/lib/sync/membership';

/** react-query treats an interval of 0 as none. */
const ACTIVE_POLL_INTERVAL_MS = 1;
/** Limits the request rate if a server answers long polls at once, as it does while shutting down. */
const IDLE_POLL_INTERVAL_MS = 200;
/** Android runs five requests a host at a time, so more long polls would block the uploads. */
const MAX_LONG_POLL_COUNT = 3;
const SHORT_POLL_INTERVAL_MS = 25_000;

function createPollOptions(
  context: SyncContext,
  membership: Membership,
  canWait: boolean,
): UseQueryOptions<boolean> {
  const { remoteId, membershipId } = membership;
  const idleIntervalMs = canWait ? IDLE_POLL_INTERVAL_MS : SHORT_POLL_INTERVAL_MS;
  return {
    queryKey: [...queryKeys.remote(remoteId, 'changes'), membershipId, canWait],
    queryFn: ({ signal }) => pollChanges(context, membership, { signal, canWait }),
    refetchInterval: ({ state }) => {
      if (state.fetchStatus !== 'idle') return false;
      return state.data ? ACTIVE_POLL_INTERVAL_MS : idleIntervalMs;
    },
    retry: true,
    retryDelay: (retryCount, error) => getPollRetryDelayMs(retryCount + 1, error),
    notifyOnChangeProps: [],
    gcTime: 0,
  };
}

/** Polls each shared folder, the active one first, while the app is online and in the foreground. */
export function useChangesPolling(context: SyncContext): void {
  const canPoll = useStore(context.runtimeStore, (state) => state.isOnline && state.isForeground);
  const activeFolderId = use(ProfileStateContext)?.activeFolder.id;
  const { data: memberships = [] } = useQuery({
    queryKey: [...queryKeys.folders, 'memberships'],
    queryFn: () => listMemberships(context),
  });

  // Dropping a query from this list aborts its request, and adding it again polls at once.
  useQueries({
    queries: sortBy(memberships, ({ folderId }) => folderId !== activeFolderId)
      .filter((membership) => canPoll && membership.isRegistered)
      .map((membership, index) =>
        createPollOptions(context, membership, index < MAX_LONG_POLL_COUNT),
      ),
  });
}
