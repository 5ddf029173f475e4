import type { PropsWithChildren, ReactElement } from 'react';

import { ErrorScreen } from '@/components/layout/ErrorScreen';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { ToastProvider } from '@/components/ui/toast';
import { DeviceContext } from '@/lib/device/DeviceContext';
import type { DeviceServices } from '@/lib/device/deviceServices';

import { ApiConfigContext, type ApiConfig } from './ApiConfigContext';
import { ServicesProvider } from './ServicesProvider';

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
      <ApiConfigContext value={api}>
        <ServicesProvider
          device={device}
          loadingScreen={<LoadingScreen />}
          renderErrorScreen={(error, retry) => <ErrorScreen error={error} retry={retry} />}
        >
          <ToastProvider>{children}</ToastProvider>
        </ServicesProvider>
      </ApiConfigContext>
    </DeviceContext>
  );
}
