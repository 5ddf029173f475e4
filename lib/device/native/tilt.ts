import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { TiltReading, Unsubscribe } from '../deviceServices';

const UPDATE_INTERVAL_MS = 50;

export function subscribeToTilt(listener: (reading: TiltReading) => void): Unsubscribe {
  // iOS reports gravity and Android reports the opposite force. On both, the y axis points up.
  const gravitySign = Platform.OS === 'ios' ? 1 : -1;
  Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscription = Accelerometer.addListener(({ x, y }) =>
    listener({ x: x * gravitySign, y: -y * gravitySign }),
  );
  return () => subscription.remove();
}
