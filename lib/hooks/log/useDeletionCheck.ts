import type { UseMutationResult } from '@tanstack/react-query';

import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { type DeletionBlocker, findDeletionBlocker } from '@/lib/services/targets';
import type { NamedTarget } from '@/types/target';

import { useLogStores } from './useLogStores';

export interface DeletionCheck {
  target: NamedTarget;
  blocker: DeletionBlocker | null;
}

/** Finds out whether a target can be deleted. Unsaved taps may refer to it, so they are saved first. */
export function useDeletionCheck(): UseMutationResult<DeletionCheck, Error, NamedTarget> {
  const folderId = useActiveFolder().id;
  const { tapStore } = useLogStores();
  return useServiceMutation(async (services, target: NamedTarget) => {
    await tapStore.getState().saveTaps();
    const blocker = await findDeletionBlocker(services, { folderId, targetId: target.id });
    return { target, blocker };
  });
}
