import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Above a scroll view's own threshold, so that the photo carousel and the vertical scroll take their swipes first. */
const ACTIVATION_DISTANCE = 24;
const VERTICAL_FAIL_DISTANCE = 14;
/** The strip that is left to the system's swipe back. */
const BACK_GESTURE_WIDTH = 28;
const VELOCITY_PROJECTION_SECONDS = 0.15;
const PAGE_CHANGE_FRACTION = 0.35;
const OVERSCROLL_RESISTANCE = 0.25;
const SPRING = { duration: 320, dampingRatio: 1, overshootClamping: true };

interface PageSwipeOptions {
  pageIndex: number;
  pageCount: number;
  pageWidth: number;
  onSwipe: (pageIndex: number) => void;
}

/** `position` is the fractional index of the page on screen. It springs to `pageIndex` whenever that changes. */
export function usePageSwipe(options: PageSwipeOptions): { gesture: PanGesture; position: SharedValue<number> } {
  const { pageIndex, pageCount, pageWidth, onSwipe } = options;
  const position = useSharedValue(pageIndex);
  const startPosition = useSharedValue(pageIndex);
  const minIndex = Math.max(pageIndex - 1, 0);
  const maxIndex = Math.min(pageIndex + 1, pageCount - 1);

  useEffect(() => position.set(withSpring(pageIndex, SPRING)), [position, pageIndex]);

  const gesture = Gesture.Pan()
    .withTestId('pageSwipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-VERTICAL_FAIL_DISTANCE, VERTICAL_FAIL_DISTANCE])
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .onStart(() => startPosition.set(position.get()))
    .onUpdate(({ translationX }) => {
      const draggedPosition = startPosition.get() - translationX / pageWidth;
      const clampedPosition = Math.min(Math.max(draggedPosition, minIndex), maxIndex);
      position.set(clampedPosition + (draggedPosition - clampedPosition) * OVERSCROLL_RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedPages = -(translationX + velocityX * VELOCITY_PROJECTION_SECONDS) / pageWidth;
      const step = isCompleted && Math.abs(projectedPages) > PAGE_CHANGE_FRACTION ? Math.sign(projectedPages) : 0;
      const targetIndex = Math.min(Math.max(pageIndex + step, minIndex), maxIndex);
      position.set(withSpring(targetIndex, SPRING));
      if (step !== 0) scheduleOnRN(onSwipe, pageIndex + step);
    });

  return { gesture, position };
}
