import type { Size } from '@carspotting/domain/photoEdits';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DisplayedPhoto } from '../displayedSpot';
import { SpotPhoto } from '../SpotPhoto';
import { calculateContainedSize } from '../viewer/zoomGeometry';
import { PhotoBackdrop } from './PhotoBackdrop';

const REFLECTION_BLUR_RADIUS = 12;
const LAYOUT_TOLERANCE = 1;

interface HeroPageProps {
  photo: DisplayedPhoto;
  /** The area below the status bar. The page also extends behind the status bar. */
  heroSize: Size;
  /** Draws only the backdrop, which needs no request. */
  isLoadDeferred: boolean;
}

/**
 * One whole photo. A photo that ends just below the status bar continues behind it as a blurred reflection: it reaches
 * the screen's edge, and the camera cut-out covers no part of the car.
 */
export function HeroPage({ photo, heroSize, isLoadDeferred }: HeroPageProps) {
  const topInset = useSafeAreaInsets().top;
  const pageSize = { width: heroSize.width, height: heroSize.height + topInset };
  const photoSize = calculateContainedSize(photo.aspectRatio, pageSize);
  const remainingHeight = pageSize.height - photoSize.height;
  const hasReflection = remainingHeight > LAYOUT_TOLERANCE && remainingHeight < topInset + LAYOUT_TOLERANCE;
  return (
    <View style={[styles.page, pageSize, { paddingTop: Math.min(remainingHeight, topInset) }]}>
      <PhotoBackdrop photo={photo} />
      {!isLoadDeferred && hasReflection && (
        <View style={[styles.reflection, { top: remainingHeight - photoSize.height }]}>
          <SpotPhoto photo={photo} size={photoSize} blurRadius={REFLECTION_BLUR_RADIUS} />
        </View>
      )}
      {!isLoadDeferred && <SpotPhoto photo={photo} size={photoSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  reflection: { position: 'absolute', left: 0, transform: [{ scaleY: -1 }] },
});
