import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useDevice } from '@/lib/device/DeviceContext';

/** Tabs stay mounted, so the wake lock follows the screen's focus. */
export function useKeepScreenAwake(isEnabled: boolean): void {
  const device = useDevice();
  useFocusEffect(
    useCallback(() => (isEnabled ? device.keepScreenAwake() : undefined), [device, isEnabled]),
  );
}
