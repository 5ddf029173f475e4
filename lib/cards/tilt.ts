interface Vector {
  x: number;
  y: number;
}

export const MAX_TILT_DEGREES = 16;

/** The change in gravity along one axis, in g, when a flat phone tilts by MAX_TILT_DEGREES. */
const MAX_GRAVITY_CHANGE = Math.sin((MAX_TILT_DEGREES * Math.PI) / 180);

export function clampTilt(value: number): number {
  'worklet';
  return Math.min(1, Math.max(-1, value));
}

/** Returns how far `reading` is from `baseline` on each axis, from -1 to 1. */
export function calculateTilt(reading: Vector, baseline: Vector): Vector {
  return {
    x: clampTilt((reading.x - baseline.x) / MAX_GRAVITY_CHANGE),
    y: clampTilt((reading.y - baseline.y) / MAX_GRAVITY_CHANGE),
  };
}
