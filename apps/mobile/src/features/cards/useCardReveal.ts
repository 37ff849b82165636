import { useEffect, useEffectEvent } from 'react';
import {
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useAdapters } from '../../services/ServicesContext';

/** The back of the card shows for this long, which includes the screen's transition. */
const REVEAL_DELAY_MS = 900;
const FLIP_SPRING = { duration: 1100, dampingRatio: 0.62 };
const FADE_TIMING = { duration: 400, reduceMotion: ReduceMotion.Never };

/** Returns the progress of the reveal, from 0 (face down) to 1. Without `shouldReveal` it starts at 1. */
export function useCardReveal(shouldReveal: boolean, playSweep: () => void): SharedValue<number> {
  const { haptics } = useAdapters();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(shouldReveal ? 0 : 1);

  const startReveal = useEffectEvent(() => {
    haptics.playFeedback('success');
    progress.set(isMotionReduced ? withTiming(1, FADE_TIMING) : withSpring(1, FLIP_SPRING));
    if (!isMotionReduced) playSweep();
  });

  useEffect(() => {
    if (!shouldReveal) return;
    const timer = setTimeout(() => startReveal(), REVEAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldReveal]);

  return progress;
}
