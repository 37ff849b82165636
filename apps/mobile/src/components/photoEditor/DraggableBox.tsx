import { dragBox, findEdgeSide, type BoxConstraints, type BoxHandle } from '@carspotting/domain/cropGeometry';
import { FULL_BOX, type Box, type Size } from '@carspotting/domain/photoEdits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fixedColors, sizes } from '../../ui/theme';
import { applyBoxAction, BOX_ACTIONS, FREE_BOX_ACTIONS } from './boxActions';
import { BoxHandles } from './BoxHandles';

/** A touch within this distance of an edge drags that edge. */
export const HANDLE_RADIUS = sizes.touchTarget / 2;

interface DraggableBoxProps {
  label: string;
  /** Written on the UI thread during a drag. */
  box: SharedValue<Box>;
  /** The photo's size on screen, from `PhotoStage`. */
  displaySize: Size;
  bounds?: Box;
  /** The fixed `w / h` in fractions. */
  ratio?: number | null;
  /** In points. */
  minLength?: number;
  color?: string;
  /** Read by screen readers. */
  valueText?: string;
  /** Drawn inside the box. */
  children?: ReactNode;
  /** Called after each drag and accessibility action. */
  onChange: (box: Box) => void;
}

/** A box on a `PhotoStage` that is moved by its middle and resized by its corners and edges. */
export function DraggableBox(props: DraggableBoxProps) {
  const { label, box, bounds = FULL_BOX, ratio = null, minLength = 56, color = fixedColors.onPhoto, onChange } = props;
  const { width, height } = props.displaySize;
  const constraints: BoxConstraints = { bounds, ratio, minW: minLength / width, minH: minLength / height };
  const dragStart = useSharedValue<{ box: Box; handle: BoxHandle } | null>(null);

  const dragGesture = Gesture.Pan()
    .minDistance(1)
    .maxPointers(1)
    .onBegin((event) => {
      const horizontal = findEdgeSide(event.x - HANDLE_RADIUS, box.get().w * width, HANDLE_RADIUS);
      const vertical = findEdgeSide(event.y - HANDLE_RADIUS, box.get().h * height, HANDLE_RADIUS);
      dragStart.set({ box: box.get(), handle: { horizontal, vertical } });
    })
    .onUpdate(({ translationX, translationY }) => {
      const start = dragStart.get();
      if (start) box.set(dragBox(start.box, start.handle, translationX / width, translationY / height, constraints));
    })
    .onEnd(() => scheduleOnRN(onChange, box.get()));

  const targetStyle = useAnimatedStyle(() => ({
    left: box.get().x * width,
    top: box.get().y * height,
    width: box.get().w * width + 2 * HANDLE_RADIUS,
    height: box.get().h * height + 2 * HANDLE_RADIUS,
  }));

  function runAction(actionName: string): void {
    const nextBox = applyBoxAction(box.get(), actionName, constraints);
    box.set(nextBox);
    onChange(nextBox);
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        accessible
        aria-label={label}
        aria-valuetext={props.valueText}
        accessibilityActions={ratio === null ? FREE_BOX_ACTIONS : BOX_ACTIONS}
        onAccessibilityAction={(event) => runAction(event.nativeEvent.actionName)}
        style={[styles.target, targetStyle]}
      >
        <View style={[styles.outline, { borderColor: color }]}>
          {props.children}
          <BoxHandles color={color} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', padding: HANDLE_RADIUS },
  outline: { flex: 1, borderWidth: 1, pointerEvents: 'none' },
});
