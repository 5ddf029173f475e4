import { focusManager, onlineManager } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { ApiConfig } from '@/lib/api/ApiClient';
import { useDevice } from '@/lib/device/DeviceContext';
import { useChangesPolling } from '@/lib/hooks/sync/useChangesPolling';
import { SyncReactContext } from '@/lib/hooks/sync/useSync';
import { useServices } from '@/lib/hooks/useServices';
import { createSyncContext } from '@/lib/sync/context';
import { startUploads } from '@/lib/sync/uploadScheduler';

interface SyncProviderProps {
  api: ApiConfig;
  children: ReactNode;
}

/** Uploads and downloads the shared folders. With none, it makes no request. */
export function SyncProvider({ api, children }: SyncProviderProps): ReactElement {
  const device = useDevice();
  const services = useServices();
  const [context] = useState(() => createSyncContext(services, api));

  useEffect(
    () =>
      device.subscribeToNetwork((isOnline) => {
        onlineManager.setOnline(isOnline);
        context.runtimeStore.setState({ isOnline });
      }),
    [device, context],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS reports "inactive" under Control Center and system prompts, with the app still visible.
      const isForeground = status !== 'background';
      focusManager.setFocused(isForeground);
      context.runtimeStore.setState({ isForeground });
    });
    return () => subscription.remove();
  }, [context]);

  useEffect(() => startUploads(context), [context]);
  useChangesPolling(context);

  return <SyncReactContext value={context}>{children}</SyncReactContext>;
}
