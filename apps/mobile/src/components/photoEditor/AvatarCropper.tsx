import {
  applyCropAspect,
  calculatePhotoLayout,
  moveBox,
  scaleBox,
  type BoxConstraints,
} from '@carspotting/domain/cropGeometry';
import { FULL_BOX, type Box } from '@carspotting/domain/photoEdits';
import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { fixedColors, spacing } from '../../ui/theme';
import { applyBoxAction, BOX_ACTIONS } from './boxActions';
import type { EditablePhoto } from './editablePhoto';
import { EditorHeader } from './EditorHeader';

const MAX_ZOOM = 6;
const MAX_DIAMETER = 400;
const CIRCLE_MARGIN = 28;

interface AvatarCropperProps {
  photo: EditablePhoto;
  /** `box` is square in pixels. */
  onDone: (box: Box) => void;
  onCancel: () => void;
}

/** The content of a `FullScreenModal` in which the photo is panned and pinched under a circular mask. */
export function AvatarCropper({ photo, onDone, onCancel }: AvatarCropperProps) {
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const diameter = Math.min(windowSize.width - 2 * CIRCLE_MARGIN, MAX_DIAMETER);
  const circleSize = { width: diameter, height: diameter };
  const largestBox = applyCropAspect(FULL_BOX, '1:1', photo);
  const { width, height } = calculatePhotoLayout(largestBox, circleSize);
  const constraints: BoxConstraints = {
    bounds: FULL_BOX,
    minW: largestBox.w / MAX_ZOOM,
    minH: largestBox.h / MAX_ZOOM,
    ratio: largestBox.w / largestBox.h,
  };
  const box = useSharedValue(largestBox);
  const runAction = (actionName: string) => box.set(applyBoxAction(box.get(), actionName, constraints));

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const current = box.get();
      box.set(moveBox(current, (-changeX / diameter) * current.w, (-changeY / diameter) * current.h, FULL_BOX));
    });
  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange }) => {
    box.set(scaleBox(box.get(), 1 / scaleChange, constraints));
  });
  const photoStyle = useAnimatedStyle(() => {
    const layout = calculatePhotoLayout(box.get(), circleSize);
    return { transform: [{ translateX: layout.left }, { translateY: layout.top }, { scale: layout.width / width }] };
  });

  const maskWidth = Math.max(windowSize.width, windowSize.height);
  return (
    <>
      <EditorHeader title="Profile photo" onCancel={onCancel} onDone={() => onDone(box.get())} />
      <GestureDetector gesture={Gesture.Simultaneous(panGesture, pinchGesture)}>
        <View
          accessible
          aria-label="Profile photo area"
          accessibilityActions={BOX_ACTIONS}
          onAccessibilityAction={(event) => runAction(event.nativeEvent.actionName)}
          style={styles.stage}
        >
          <View style={[circleSize, styles.circleArea]}>
            <Animated.View style={[styles.photo, { width, height }, photoStyle]}>
              <Image
                source={{ uri: photo.uri }}
                contentFit="fill"
                allowDownscaling={false}
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
            <View
              style={[
                styles.mask,
                { inset: -maskWidth, borderWidth: maskWidth, borderRadius: maskWidth + diameter / 2 },
              ]}
            />
            <View style={[StyleSheet.absoluteFill, styles.outline, { borderRadius: diameter / 2 }]} />
          </View>
        </View>
      </GestureDetector>
      <View style={[styles.controls, { paddingBottom: insets.bottom + 16 }]}>
        <IconButton icon={ZoomOut} label="Zoom out" diameter={48} onPress={() => runAction('enlarge')} />
        <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
          Drag to move, pinch to zoom
        </Text>
        <IconButton icon={ZoomIn} label="Zoom in" diameter={48} onPress={() => runAction('shrink')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: fixedColors.black,
  },
  circleArea: { pointerEvents: 'none' },
  photo: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  // With `overflow: 'hidden'`, iOS draws the border as a layer property instead of a very large bitmap.
  mask: { position: 'absolute', overflow: 'hidden', borderColor: fixedColors.backdrop },
  outline: { borderWidth: 2, borderColor: fixedColors.onPhoto },
  controls: { padding: spacing.screenMargin, flexDirection: 'row', alignItems: 'center', gap: 12 },
  hint: { flex: 1 },
});
