import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SyncContext } from '@/lib/sync/context';

export const SyncReactContext = createContext<SyncContext | null>(null);

export function useSyncContext(): SyncContext {
  const context = use(SyncReactContext);
  if (!context) throw new Error('useSyncContext requires a SyncProvider ancestor');
  return context;
}

/** Binds a sync service such as `shareFolder` or `joinFolder` to the app's context. */
export function useSyncMutation<Result, Input = void>(
  runService: (context: SyncContext, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const context = useSyncContext();
  return useMutation({ mutationFn: (input: Input) => runService(context, input) });
}

export function useIsOnline(): boolean {
  return useStore(useSyncContext().runtimeStore, (state) => state.isOnline);
}
