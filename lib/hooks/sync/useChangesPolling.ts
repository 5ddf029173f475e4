import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { queryKeys } from '@/lib/queryKeys';
import { getPollRetryDelayMs } from '@/lib/sync/backoff';
import type { SyncContext } from '@/lib/sync/context';
import { pollChanges } from '@/lib/sync/download';
import { listMemberships } from '@/lib/sync/membership';

/** react-query treats an interval of 0 as none. */
const ACTIVE_POLL_INTERVAL_MS = 1;
/** Limits the request rate if a server answers long polls at once, as it does while shutting down. */
const IDLE_POLL_INTERVAL_MS = 200;

/** Keeps one long poll open for each shared folder while the app is online and in the foreground. */
export function useChangesPolling(context: SyncContext): void {
  const canPoll = useStore(context.runtimeStore, (state) => state.isOnline && state.isForeground);
  const { data: memberships = [] } = useQuery({
    queryKey: [...queryKeys.folders, 'memberships'],
    queryFn: () => listMemberships(context),
  });

  // Dropping a query from this list aborts its request, and adding it again polls at once.
  useQueries({
    queries: memberships
      .filter((membership) => canPoll && membership.isRegistered)
      .map((membership) =>
        queryOptions({
          queryKey: [...queryKeys.remote(membership.remoteId, 'changes'), membership.membershipId],
          queryFn: ({ signal }) => pollChanges(context, membership, signal),
          refetchInterval: ({ state }) => {
            if (state.fetchStatus !== 'idle') return false;
            return state.data ? ACTIVE_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
          },
          retry: true,
          retryDelay: (retryCount, error) => getPollRetryDelayMs(retryCount + 1, error),
          notifyOnChangeProps: [],
          gcTime: 0,
        }),
      ),
  });
}
