import type { Size } from '@carspotting/domain/photoEdits';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { DisplayedPhoto } from '../displayedSpot';
import { SpotPhoto } from '../SpotPhoto';
import type { ViewerMotion } from './useViewerGestures';
import { calculateContainedSize } from './zoomGeometry';

const PAGE_GAP = 16;

interface ViewerPageProps {
  photo: DisplayedPhoto;
  index: number;
  isCurrent: boolean;
  viewport: Size;
  motion: ViewerMotion;
}

export function ViewerPage({ photo, index, isCurrent, viewport, motion }: ViewerPageProps) {
  const { pagePosition, scale, offsetX, offsetY, closeDragDistance } = motion;
  const pageStyle = useAnimatedStyle(() => {
    const pageOffset = (index - pagePosition.get()) * (viewport.width + PAGE_GAP);
    const closeScale = 1 - closeDragDistance.get() / viewport.height / 2;
    return {
      transform: [
        { translateX: pageOffset + (isCurrent ? offsetX.get() : 0) },
        { translateY: isCurrent ? offsetY.get() + closeDragDistance.get() : 0 },
        { scale: isCurrent ? scale.get() * closeScale : 1 },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.page, pageStyle]}>
      <SpotPhoto isZoomable photo={photo} size={calculateContainedSize(photo.aspectRatio, viewport)} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
