import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useModalRegistration } from '../../../ui/openModals';
import { fixedColors } from '../../../ui/theme';
import { useAndroidDismissal } from '../../../ui/useAndroidDismissal';
import type { DisplayedPhoto } from '../displayedSpot';
import { useViewerGestures } from './useViewerGestures';
import { ViewerControls } from './ViewerControls';
import { ViewerPage } from './ViewerPage';
import { calculateContainedSize } from './zoomGeometry';

const FADE_OUT_DRAG_DISTANCE = 400;

interface ViewerContentProps {
  photos: DisplayedPhoto[];
  photoIndex: number;
  onPhotoIndexChange: (photoIndex: number) => void;
  onClose: () => void;
}

function ViewerContent({ photos, ...props }: ViewerContentProps) {
  const { photoIndex, onClose } = props;
  const { width, height } = useWindowDimensions();
  const viewport = { width, height };
  const photoSize = calculateContainedSize(photos[photoIndex]?.aspectRatio ?? 1, viewport);
  const photoCount = photos.length;
  const { gesture, motion, toggleZoom } = useViewerGestures({ ...props, viewport, photoSize, photoCount });
  const { scale, closeDragDistance } = motion;
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => scale.get() > 1,
    (isZoomedNow, wasZoomed) => {
      if (isZoomedNow !== wasZoomed) scheduleOnRN(setIsZoomed, isZoomedNow);
    },
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(closeDragDistance.get(), [0, FADE_OUT_DRAG_DISTANCE], [1, 0], 'clamp'),
  }));

  return (
    <View onAccessibilityEscape={onClose} style={styles.viewer}>
      <StatusBar style="light" />
      <Animated.View style={[styles.backdrop, fadeStyle]} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {photos.map(
            (photo, index) =>
              Math.abs(index - photoIndex) <= 1 && (
                <ViewerPage
                  key={index}
                  photo={photo}
                  index={index}
                  isCurrent={index === photoIndex}
                  viewport={viewport}
                  motion={motion}
                />
              ),
          )}
        </View>
      </GestureDetector>

      <ViewerControls
        {...props}
        fadeStyle={fadeStyle}
        photoCount={photoCount}
        isZoomed={isZoomed}
        onToggleZoom={() => toggleZoom(0, 0)}
      />
    </View>
  );
}

interface PhotoViewerProps extends ViewerContentProps {
  isVisible: boolean;
  onClosed: () => void;
}

/** The photos full screen. The content mounts on each opening, which resets the zoom. */
export function PhotoViewer({ isVisible, onClosed, ...contentProps }: PhotoViewerProps) {
  useModalRegistration(isVisible);
  useAndroidDismissal(isVisible, onClosed);
  return (
    <Modal
      aria-label="Photo viewer"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible}
      onRequestClose={contentProps.onClose}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView>
        <ViewerContent {...contentProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: fixedColors.black },
});
