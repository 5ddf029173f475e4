import type { UseMutationResult } from '@tanstack/react-query';

import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { endSession } from '@/lib/services/sessions';

import { useLogStores } from './useLogStores';

/** Ends the open session and calls `onEnded`. The session stays open while a tap cannot be saved. */
export function useEndSession(onEnded: () => void): UseMutationResult<void, Error, void> {
  const folderId = useActiveFolder().id;
  const { tapStore } = useLogStores();
  return useServiceMutation(async (services) => {
    await tapStore.getState().saveTaps();
    await endSession(services, folderId);
    onEnded();
  });
}
