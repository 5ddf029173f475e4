import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { ServiceContext } from '@/lib/services/context';

import { useServices } from './useServices';

/**
 * Loads stored data and reloads it after each commit. A screen without focus is unsubscribed, so a
 * tap on Log neither reloads nor renders it; it refetches when it regains focus.
 */
export function useLocalQuery<Data>(
  queryKey: QueryKey,
  loadData: (services: ServiceContext) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Data> {
  const services = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    ...options,
    queryKey,
    queryFn: () => loadData(services),
    subscribed: isFocused,
  });
}
