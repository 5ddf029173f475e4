import type { PropsWithChildren, ReactElement } from 'react';

import { ErrorScreen } from '@/components/layout/ErrorScreen';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { ToastProvider } from '@/components/ui/toast';
import type { ApiConfig } from '@/lib/api/ApiClient';
import { DeviceContext } from '@/lib/device/DeviceContext';
import type { DeviceServices } from '@/lib/device/deviceServices';

import { ServicesProvider } from './ServicesProvider';
import { SyncProvider } from './SyncProvider';

/** What each entry point passes to the app. */
export interface AppDependencies {
  device: DeviceServices;
  api: ApiConfig;
}

export function AppProviders({
  device,
  api,
  children,
}: PropsWithChildren<AppDependencies>): ReactElement {
  return (
    <DeviceContext value={device}>
      <ServicesProvider
        device={device}
        loadingScreen={<LoadingScreen />}
        renderErrorScreen={(error, retry) => <ErrorScreen error={error} retry={retry} />}
      >
        <SyncProvider api={api}>
          <ToastProvider>{children}</ToastProvider>
        </SyncProvider>
      </ServicesProvider>
    </DeviceContext>
  );
}
