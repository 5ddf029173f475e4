import type { UseMutationResult } from '@tanstack/react-query';

import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { endSession, getCurrentSession } from '@/lib/services/sessions';
import type { MergedSession } from '@/types/session';

import { useLogStores } from './useLogStores';

/** Ends the open session and returns it. The session stays open while a tap cannot be saved. */
export function useEndSession(): UseMutationResult<MergedSession | null, Error, void> {
  const folderId = useActiveFolder().id;
  const { tapStore } = useLogStores();
  return useServiceMutation(async (services) => {
    await tapStore.getState().saveTaps();
    await endSession(services, folderId);
    return getCurrentSession(services, folderId);
  });
}
