import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { calculateTilt, clampTilt } from '@/lib/cards/tilt';
import { useDevice } from '@/lib/device/DeviceContext';
import type { TiltReading } from '@/lib/device/deviceServices';

/** Each axis runs from -1 to 1 and is 0 at rest. */
export interface AnimatedTilt {
  x: SharedValue<number>;
  y: SharedValue<number>;
}

/** Soft enough to smooth over Android's 200 ms between sensor readings. */
const SENSOR_SPRING = { mass: 1, stiffness: 90, damping: 16 };
const DRAG_SPRING = { mass: 1, stiffness: 600, damping: 45 };
const FULL_TILT_DRAG_POINTS = 120;

/** Follows the phone's tilt, or a drag while one lasts. Stays at rest under reduced motion. */
export function useCardTilt(): { tilt: AnimatedTilt; dragGesture: PanGesture } {
  const device = useDevice();
  const isMotionReduced = useReducedMotion();
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const isDragging = useSharedValue(false);

  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced) return;
      let baseline: TiltReading | undefined;
      return device.subscribeToTilt((reading) => {
        baseline ??= reading;
        if (isDragging.get()) return;
        const sensorTilt = calculateTilt(reading, baseline);
        x.set(withSpring(sensorTilt.x, SENSOR_SPRING));
        y.set(withSpring(sensorTilt.y, SENSOR_SPRING));
      });
    }, [device, isDragging, isMotionReduced, x, y]),
  );

  const dragGesture = Gesture.Pan()
    .enabled(!isMotionReduced)
    // Activates before the iOS sheet's own pan gesture, which would close the card.
    .minDistance(1)
    .onStart(() => isDragging.set(true))
    .onUpdate(({ translationX, translationY }) => {
      x.set(withSpring(clampTilt(translationX / FULL_TILT_DRAG_POINTS), DRAG_SPRING));
      y.set(withSpring(clampTilt(translationY / FULL_TILT_DRAG_POINTS), DRAG_SPRING));
    })
    .onEnd(() => {
      isDragging.set(false);
      x.set(withSpring(0, SENSOR_SPRING));
      y.set(withSpring(0, SENSOR_SPRING));
    });

  return { tilt: { x, y }, dragGesture };
}
