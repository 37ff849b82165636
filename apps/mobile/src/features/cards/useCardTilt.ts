import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { clampTilt, NO_TILT, type Tilt } from './tilt';

/** A drag of this many points tilts the card fully. */
const FULL_TILT_DISTANCE = 110;
const RETURN_SPRING = { duration: 700, dampingRatio: 0.45 };
const SWEEP_TIMING = { duration: 2600, easing: Easing.inOut(Easing.quad) };

export interface CardTilt {
  /** The one value that sets the rotation, the foil and the glare. */
  tilt: DerivedValue<Tilt>;
  sensorTilt: SharedValue<Tilt>;
  dragGesture: PanGesture;
  /** Tilts the card once in every direction. */
  playSweep: () => void;
}

export function useCardTilt(): CardTilt {
  const isMotionReduced = useReducedMotion();
  const dragX = useSharedValue(0);
  const dragY = useSharedValue(0);
  const sensorTilt = useSharedValue(NO_TILT);
  const sweepProgress = useSharedValue(0);

  const tilt = useDerivedValue(() => {
    const sweepAngle = 2 * Math.PI * sweepProgress.get();
    const sweepRadius = Math.sin(sweepAngle / 2);
    return clampTilt({
      x: dragX.get() + sensorTilt.get().x + 1.3 * sweepRadius * Math.sin(sweepAngle),
      y: dragY.get() + sensorTilt.get().y + 0.7 * sweepRadius * Math.cos(sweepAngle),
    });
  });

  const dragGesture = Gesture.Pan()
    .enabled(!isMotionReduced)
    .minDistance(2)
    .onChange(({ changeX, changeY }) => {
      const drag = clampTilt({
        x: dragX.get() + changeX / FULL_TILT_DISTANCE,
        y: dragY.get() + changeY / FULL_TILT_DISTANCE,
      });
      dragX.set(drag.x);
      dragY.set(drag.y);
    })
    .onFinalize(() => {
      dragX.set(withSpring(0, RETURN_SPRING));
      dragY.set(withSpring(0, RETURN_SPRING));
    });

  function playSweep(): void {
    sweepProgress.set(0);
    sweepProgress.set(withTiming(1, SWEEP_TIMING));
  }

  return { tilt, sensorTilt, dragGesture, playSweep };
}
