import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { LatestTap } from '@/stores/tapStore';

import { useLogStores } from './useLogStores';

/** The latest tap until its `expiresAtMs`, then null. */
export function useLatestTap(): LatestTap | null {
  const { tapStore } = useLogStores();
  const latestTap = useStore(tapStore, (state) => state.latestTap);
  const expiresAtMs = latestTap?.expiresAtMs;

  useEffect(() => {
    if (expiresAtMs === undefined) return;
    const { clearLatestTap } = tapStore.getState();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleExpiry = (): void => {
      clearTimeout(timer);
      timer = setTimeout(clearLatestTap, Math.max(0, expiresAtMs - Date.now()));
    };
    scheduleExpiry();
    // Timers pause in the background.
    const subscription = AppState.addEventListener('change', scheduleExpiry);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [tapStore, expiresAtMs]);

  return latestTap;
}
