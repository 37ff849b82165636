import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAdapters } from '../../../services/ServicesContext';
import { findCellIndex, getCellLayout } from './photoGridLayout';

const LONG_PRESS_MS = 250;
const SPRING = { duration: 280, dampingRatio: 1 };

interface DraggableCellProps {
  index: number;
  cellCount: number;
  gridWidth: number;
  children: ReactNode;
  /** Called during a drag, each time the finger enters another cell. */
  onMove: (targetIndex: number) => void;
}

/** A grid cell that follows the finger after a long press, and otherwise springs to the position of `index`. */
export function DraggableCell({ index, cellCount, gridWidth, children, onMove }: DraggableCellProps) {
  const { haptics } = useAdapters();
  const { left, top, width, height } = getCellLayout(index, gridWidth);
  const translateX = useSharedValue(left);
  const translateY = useSharedValue(top);
  /** The finger's position in the grid when the drag started, and the cell that it has last entered. */
  const drag = useSharedValue<{ startX: number; startY: number; targetIndex: number } | null>(null);

  useEffect(() => {
    if (drag.get()) return;
    translateX.set(withSpring(left, SPRING));
    translateY.set(withSpring(top, SPRING));
  }, [left, top, drag, translateX, translateY]);

  const playFeedback = () => haptics.playFeedback('selection');
  const dragGesture = Gesture.Pan()
    .enabled(cellCount > 1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((event) => {
      drag.set({ startX: left + event.x, startY: top + event.y, targetIndex: index });
      scheduleOnRN(playFeedback);
    })
    .onUpdate((event) => {
      const current = drag.get();
      if (!current) return;
      const x = current.startX + event.translationX;
      const y = current.startY + event.translationY;
      translateX.set(x - width / 2);
      translateY.set(y - height / 2);
      const targetIndex = findCellIndex(x, y, cellCount, gridWidth);
      if (targetIndex === -1 || targetIndex === current.targetIndex) return;
      drag.set({ ...current, targetIndex });
      scheduleOnRN(onMove, targetIndex);
    })
    .onEnd(() => {
      const target = getCellLayout(drag.get()?.targetIndex ?? index, gridWidth);
      drag.set(null);
      translateX.set(withSpring(target.left, SPRING));
      translateY.set(withSpring(target.top, SPRING));
    });

  const positionStyle = useAnimatedStyle(() => ({
    zIndex: drag.get() ? 1 : 0,
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }, { scale: drag.get() ? 1.06 : 1 }],
  }));

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[styles.cell, { width, height }, positionStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ cell: { position: 'absolute', left: 0, top: 0 } });
