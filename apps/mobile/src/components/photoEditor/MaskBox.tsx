import { dragBox, type BoxConstraints, type BoxHandle } from '@carspotting/domain/cropGeometry';
import { FULL_BOX, type Box, type Size } from '@carspotting/domain/photoEdits';
import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../ui/Icon';
import { fixedColors, radii, sizes } from '../../ui/theme';
import { applyBoxAction, describeBox, FREE_BOX_ACTIONS } from './boxActions';
import { HANDLE_RADIUS } from './DraggableBox';

const MIN_LENGTH = 6;
const MOVE_HANDLE: BoxHandle = { horizontal: 0, vertical: 0 };
const RESIZE_HANDLE: BoxHandle = { horizontal: 1, vertical: 1 };
/** How far the resize handle's touch target reaches into the mask. */
const RESIZE_TARGET_OVERLAP = 6;

interface MaskBoxProps {
  label: string;
  mask: Box;
  /** The photo's size on screen, from `PhotoStage`. */
  displaySize: Size;
  isSelected: boolean;
  onSelect: () => void;
  onChange: (mask: Box) => void;
}

/** A plate is smaller than a fingertip, so the whole mask moves it and a handle outside its corner resizes it. */
export function MaskBox({ label, mask, displaySize: { width, height }, isSelected, onSelect, onChange }: MaskBoxProps) {
  const box = useSharedValue(mask);
  const dragStartBox = useSharedValue(mask);
  const constraints: BoxConstraints = {
    bounds: FULL_BOX,
    ratio: null,
    minW: MIN_LENGTH / width,
    minH: MIN_LENGTH / height,
  };
  useEffect(() => box.set(mask), [box, mask]);

  const createDragGesture = (handle: BoxHandle) =>
    Gesture.Pan()
      .minDistance(1)
      .maxPointers(1)
      .onBegin(() => {
        dragStartBox.set(box.get());
        scheduleOnRN(onSelect);
      })
      .onUpdate(({ translationX, translationY }) => {
        box.set(dragBox(dragStartBox.get(), handle, translationX / width, translationY / height, constraints));
      })
      .onEnd(() => scheduleOnRN(onChange, box.get()));

  const moveTargetStyle = useAnimatedStyle(() => ({
    left: box.get().x * width,
    top: box.get().y * height,
    width: box.get().w * width + 2 * HANDLE_RADIUS,
    height: box.get().h * height + 2 * HANDLE_RADIUS,
  }));
  const resizeTargetStyle = useAnimatedStyle(() => ({
    left: (box.get().x + box.get().w) * width + HANDLE_RADIUS - RESIZE_TARGET_OVERLAP,
    top: (box.get().y + box.get().h) * height + HANDLE_RADIUS - RESIZE_TARGET_OVERLAP,
  }));

  function runAction(actionName: string): void {
    onSelect();
    onChange(applyBoxAction(mask, actionName, constraints));
  }

  return (
    <>
      <GestureDetector gesture={createDragGesture(MOVE_HANDLE)}>
        <Animated.View
          accessible
          aria-label={label}
          aria-selected={isSelected}
          aria-valuetext={describeBox(mask)}
          accessibilityActions={[{ name: 'activate' }, ...FREE_BOX_ACTIONS]}
          onAccessibilityAction={(event) => runAction(event.nativeEvent.actionName)}
          style={[styles.moveTarget, moveTargetStyle]}
        >
          <View style={[styles.mask, isSelected && styles.selectedMask]} />
        </Animated.View>
      </GestureDetector>
      {isSelected && (
        <GestureDetector gesture={createDragGesture(RESIZE_HANDLE)}>
          <Animated.View aria-hidden style={[styles.resizeTarget, resizeTargetStyle]}>
            <View style={styles.resizeHandle}>
              <Icon icon={MoveDiagonal} size={14} color="onAccent" />
            </View>
          </Animated.View>
        </GestureDetector>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  moveTarget: { position: 'absolute', padding: HANDLE_RADIUS },
  mask: {
    flex: 1,
    borderWidth: 1,
    borderColor: fixedColors.onPhoto,
    backgroundColor: fixedColors.plateMask,
    pointerEvents: 'none',
  },
  selectedMask: { borderWidth: 2, borderColor: fixedColors.accent },
  resizeTarget: { position: 'absolute', zIndex: 1, width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  resizeHandle: { alignSelf: 'flex-start', padding: 5, borderRadius: radii.pill, backgroundColor: fixedColors.accent },
});
