import memoize from 'lodash/memoize';
import type { StoreApi } from 'zustand';

import { useServices } from '@/lib/hooks/useServices';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import type { ServiceContext } from '@/lib/services/context';
import { deleteReps } from '@/lib/services/deleteReps';
import { createSelectionStore, type SelectionStore } from '@/stores/selectionStore';
import { createTapStore, type TapState } from '@/stores/tapStore';

interface LogStores {
  selectionStore: SelectionStore;
  tapStore: StoreApi<TapState>;
}

const getStoreFactory = memoize((services: ServiceContext) =>
  memoize((folderId: string): LogStores => ({
    selectionStore: createSelectionStore(),
    tapStore: createTapStore((reps) => deleteReps(services, { folderId, reps })),
  })),
);

/** The active folder's stores. They outlive the screen, so switching folders loses no unsaved tap. */
export function useLogStores(): LogStores {
  const getFolderStores = getStoreFactory(useServices());
  return getFolderStores(useActiveFolder().id);
}
