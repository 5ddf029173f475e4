import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import type { DeviceServices } from '@/lib/device/deviceServices';
import { ServicesContext } from '@/lib/hooks/useServices';
import { ProfileStateContext } from '@/lib/hooks/useSettings';
import { buildQueryClient, invalidateLocalQueries } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { createServiceContext } from '@/lib/services/context';
import { getProfileState } from '@/lib/services/profile';

interface ServicesProviderProps {
  device: DeviceServices;
  loadingScreen: ReactNode;
  renderErrorScreen(error: Error, retry: () => void): ReactNode;
  children: ReactNode;
}

/** Opens the database and renders `children` once it is known whether a profile exists. */
export function ServicesProvider({
  device,
  loadingScreen,
  renderErrorScreen,
  children,
}: ServicesProviderProps): ReactNode {
  const [services] = useState(() => createServiceContext(device));
  const [queryClient] = useState(buildQueryClient);

  useEffect(
    () => services.database.subscribeToCommits(() => void invalidateLocalQueries(queryClient)),
    [services, queryClient],
  );

  const {
    data: profileState,
    error,
    refetch,
  } = useQuery(
    { queryKey: queryKeys.profileState, queryFn: () => getProfileState(services) },
    queryClient,
  );

  if (profileState === undefined) {
    return error ? renderErrorScreen(error, () => void refetch()) : loadingScreen;
  }
  return (
    <QueryClientProvider client={queryClient}>
      <ServicesContext value={services}>
        <ProfileStateContext value={profileState}>{children}</ProfileStateContext>
      </ServicesContext>
    </QueryClientProvider>
  );
}
