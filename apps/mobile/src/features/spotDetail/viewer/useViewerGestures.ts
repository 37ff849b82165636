import type { Size } from '@carspotting/domain/photoEdits';
import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { projectTranslation } from '../../../ui/projectTranslation';
import { calculateZoomedOffset, clampOffset } from './zoomGeometry';

const MIN_PINCH_SCALE = 0.7;
const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;
const CLOSE_DRAG_DISTANCE = 140;
const SPRING = { duration: 300, dampingRatio: 1 };

interface ViewerGestureOptions {
  viewport: Size;
  /** Size of the current photo at scale 1. */
  photoSize: Size;
  photoIndex: number;
  photoCount: number;
  onPhotoIndexChange: (photoIndex: number) => void;
  onClose: () => void;
}

export interface ViewerMotion {
  /** The photo index, fractional during a swipe. */
  pagePosition: SharedValue<number>;
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
  closeDragDistance: SharedValue<number>;
}

interface ViewerGestures {
  gesture: ComposedGesture;
  motion: ViewerMotion;
  toggleZoom: (focusX: number, focusY: number) => void;
}

/** Pinch and double tap zoom. A drag moves a zoomed photo; otherwise it changes the photo or closes the viewer. */
export function useViewerGestures(options: ViewerGestureOptions): ViewerGestures {
  const { viewport, photoSize, photoIndex, photoCount, onPhotoIndexChange, onClose } = options;
  const pagePosition = useSharedValue(photoIndex);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const closeDragDistance = useSharedValue(0);
  const dragOrigin = useSharedValue({ x: 0, y: 0 });
  const dragMode = useSharedValue<'move' | 'page' | 'close'>('move');

  useEffect(() => {
    pagePosition.set(withSpring(photoIndex, SPRING));
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [photoIndex, pagePosition, scale, offsetX, offsetY]);

  function animateZoom(requestedScale: number, targetX: number, targetY: number): void {
    'worklet';
    const targetScale = Math.max(requestedScale, 1);
    scale.set(withSpring(targetScale, SPRING));
    offsetX.set(withSpring(clampOffset(targetX, photoSize.width * targetScale, viewport.width), SPRING));
    offsetY.set(withSpring(clampOffset(targetY, photoSize.height * targetScale, viewport.height), SPRING));
  }

  function toggleZoom(focusX: number, focusY: number): void {
    'worklet';
    const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
    animateZoom(
      targetScale,
      calculateZoomedOffset(0, focusX, targetScale),
      calculateZoomedOffset(0, focusY, targetScale),
    );
  }

  function finishPageDrag(distance: number): void {
    'worklet';
    const step = clamp(Math.round(-distance / viewport.width), -1, 1);
    const targetIndex = clamp(photoIndex + step, 0, photoCount - 1);
    pagePosition.set(withSpring(targetIndex, SPRING));
    scheduleOnRN(onPhotoIndexChange, targetIndex);
  }

  const pinch = Gesture.Pinch()
    .onStart(() => {
      // The first finger may have started a drag.
      dragMode.set('move');
      pagePosition.set(withSpring(photoIndex, SPRING));
      closeDragDistance.set(withSpring(0, SPRING));
    })
    .onChange((event) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (event.numberOfPointers < 2) return;
      const nextScale = clamp(scale.get() * event.scaleChange, MIN_PINCH_SCALE, MAX_SCALE);
      const scaleChange = nextScale / scale.get();
      offsetX.set(calculateZoomedOffset(offsetX.get(), event.focalX - viewport.width / 2, scaleChange));
      offsetY.set(calculateZoomedOffset(offsetY.get(), event.focalY - viewport.height / 2, scaleChange));
      scale.set(nextScale);
    })
    .onEnd(() => animateZoom(scale.get(), offsetX.get(), offsetY.get()));

  const drag = Gesture.Pan()
    .maxPointers(1)
    .onBegin(({ x, y }) => dragOrigin.set({ x, y }))
    .onStart(({ x, y }) => {
      // The translation restarts at 0 on activation, so it does not give the direction.
      const isHorizontal = Math.abs(x - dragOrigin.get().x) > Math.abs(y - dragOrigin.get().y);
      if (scale.get() > 1) dragMode.set('move');
      else dragMode.set(isHorizontal ? 'page' : 'close');
    })
    .onChange((event) => {
      if (dragMode.get() === 'move') {
        offsetX.set(offsetX.get() + event.changeX);
        offsetY.set(offsetY.get() + event.changeY);
      } else if (dragMode.get() === 'page') {
        pagePosition.set(clamp(photoIndex - event.translationX / viewport.width, -0.1, photoCount - 0.9));
      } else {
        closeDragDistance.set(Math.max(event.translationY, 0));
      }
    })
    .onEnd((event, isCompleted) => {
      const { velocityX, velocityY } = event;
      if (dragMode.get() === 'move') {
        const targetX = projectTranslation(offsetX.get(), velocityX);
        // On Android a second finger cancels the drag, and the pinch then owns the offsets.
        if (isCompleted) animateZoom(scale.get(), targetX, projectTranslation(offsetY.get(), velocityY));
      } else if (dragMode.get() === 'page') {
        finishPageDrag(isCompleted ? projectTranslation(event.translationX, velocityX) : 0);
      } else if (isCompleted && projectTranslation(event.translationY, velocityY) > CLOSE_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        closeDragDistance.set(withSpring(0, SPRING));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart((event) => toggleZoom(event.x - viewport.width / 2, event.y - viewport.height / 2));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag)),
    motion: { pagePosition, scale, offsetX, offsetY, closeDragDistance },
    toggleZoom,
  };
}
