import type { PropsWithChildren, ReactElement } from 'react';

import { ToastProvider } from '@/components/ui/toast';
import { DeviceContext } from '@/lib/device/DeviceContext';
import type { DeviceServices } from '@/lib/device/deviceServices';

import { ApiConfigContext, type ApiConfig } from './ApiConfigContext';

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
        <ToastProvider>{children}</ToastProvider>
      </ApiConfigContext>
    </DeviceContext>
  );
}
