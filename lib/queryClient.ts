import { QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';

export function buildQueryClient(): QueryClient {
  // By default react-query pauses while offline, which local storage has no reason to do.
  const queryClient = new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } });
  queryClient.setQueryDefaults(queryKeys.local, {
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
  return queryClient;
}

/** Reloads the local queries of the focused screen, and the others when they are next shown. */
export async function invalidateLocalQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone does not restart a first load, which may have read the older data.
  await queryClient.cancelQueries({ queryKey: queryKeys.local });
  await queryClient.invalidateQueries({ queryKey: queryKeys.local });
}
