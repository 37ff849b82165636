export const MAX_TILT_DEGREES = 14;

/** Lies in the unit circle. A positive `x` turns the card's right edge away, and a positive `y` its bottom edge. */
export interface Tilt {
  x: number;
  y: number;
}

export const NO_TILT: Tilt = { x: 0, y: 0 };

const TILT_PER_ANGULAR_VELOCITY = 0.05;
/** The share of the tilt that remains after each sample, so that the card settles in any posture of the phone. */
const TILT_RETENTION = 0.97;

export function clampTilt({ x, y }: Tilt): Tilt {
  'worklet';
  const length = Math.max(Math.hypot(x, y), 1);
  return { x: x / length, y: y / length };
}

/** Adds one gyroscope sample to `tilt`. `angularVelocity` is in radians per second around the screen's axes. */
export function applyGyroscopeSample(tilt: Tilt, angularVelocity: { x: number; y: number }): Tilt {
  'worklet';
  return clampTilt({
    x: tilt.x * TILT_RETENTION + angularVelocity.y * TILT_PER_ANGULAR_VELOCITY,
    y: tilt.y * TILT_RETENTION + angularVelocity.x * TILT_PER_ANGULAR_VELOCITY,
  });
}
