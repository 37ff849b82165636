import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { projectTranslation } from '../../../ui/projectTranslation';

/** How far each card shows below the one above it. */
export const CARD_OFFSET = 11;
const SCALE_STEP = 0.07;
const MAX_ROTATION_DEGREES = 14;
const SWIPE_DISTANCE = 110;
const ACTIVATION_DISTANCE = 12;
const SPRING = { duration: 380, dampingRatio: 0.85 };
/** Reduced motion skips the springs and keeps the fade. */
const FADE = { duration: 260, reduceMotion: ReduceMotion.Never };

/** Positions a card by its `depth`: 0 is the top card, and -1 is the card that was read last, off the screen. */
export function useCardMotion(depth: number, onSwipe: () => void) {
  const exitDistance = useWindowDimensions().width * 1.2;
  const isDismissed = depth < 0;
  const translateX = useSharedValue(isDismissed ? -exitDistance : 0);
  const animatedDepth = useSharedValue(Math.max(depth, 0));
  const opacity = useSharedValue(isDismissed ? 0 : 1);
  const isSwiped = useSharedValue(false);
  const hasDragged = useSharedValue(false);

  useEffect(() => animatedDepth.set(withSpring(Math.max(depth, 0), SPRING)), [animatedDepth, depth]);

  useEffect(() => {
    opacity.set(withTiming(isDismissed ? 0 : 1, FADE));
    // A swiped card is already leaving, in the direction of the swipe.
    if (isDismissed && isSwiped.get()) return;
    isSwiped.set(false);
    translateX.set(withSpring(isDismissed ? -exitDistance : 0, SPRING));
  }, [exitDistance, isDismissed, isSwiped, opacity, translateX]);

  const gesture = Gesture.Pan()
    .enabled(depth === 0)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => hasDragged.set(false))
    .onStart(() => hasDragged.set(true))
    .onUpdate(({ translationX }) => translateX.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const restingX = projectTranslation(translationX, velocityX);
      const isSwipe = isCompleted && Math.abs(restingX) > SWIPE_DISTANCE && restingX * translationX > 0;
      isSwiped.set(isSwipe);
      translateX.set(withSpring(isSwipe ? Math.sign(restingX) * exitDistance : 0, { ...SPRING, velocity: velocityX }));
      if (isSwipe) scheduleOnRN(onSwipe);
    });

  const cardStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      { translateX: translateX.get() },
      { translateY: animatedDepth.get() * CARD_OFFSET },
      { rotate: `${(translateX.get() / exitDistance) * MAX_ROTATION_DEGREES}deg` },
      { scale: 1 - animatedDepth.get() * SCALE_STEP },
    ],
  }));
  // The footer of a lower card extends below the top card, so it is blank until that card is uncovered.
  const footerStyle = useAnimatedStyle(() => ({ opacity: interpolate(animatedDepth.get(), [0, 1], [1, 0], 'clamp') }));
  const readHintStyle = useAnimatedStyle(() => ({
    opacity: interpolate(Math.abs(translateX.get()), [SWIPE_DISTANCE / 4, SWIPE_DISTANCE], [0, 1], 'clamp'),
  }));

  return { gesture, cardStyle, footerStyle, readHintStyle, hasDragged };
}
