import { createStore, type StoreApi } from 'zustand';

import type { LogSelection } from '@/types/logSelection';

/**
 * The fields of one folder's selection that changed since the app started. They override the
 * stored ones, so a selection applies to the next tap however slow its write is.
 */
export type SelectionStore = StoreApi<Partial<LogSelection>>;

export function createSelectionStore(): SelectionStore {
  return createStore<Partial<LogSelection>>(() => ({}));
}
