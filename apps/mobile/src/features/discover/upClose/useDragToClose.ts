import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { projectTranslation } from '../../../ui/projectTranslation';

const ACTIVATION_DISTANCE = 16;
const CLOSE_DISTANCE = 160;

/** Moves a view with a downward drag, and calls `onClose` after a long or quick one. */
export function useDragToClose(onClose: () => void) {
  const translateY = useSharedValue(0);
  const [isDragging, setIsDragging] = useState(false);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  const gesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate(({ translationY }) => translateY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && projectTranslation(translationY, velocityY) > CLOSE_DISTANCE) {
        scheduleOnRN(onClose);
        return;
      }
      translateY.set(withSpring(0));
      scheduleOnRN(setIsDragging, false);
    });

  return { gesture, dragStyle, isDragging };
}
