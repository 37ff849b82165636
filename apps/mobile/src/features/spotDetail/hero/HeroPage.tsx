import type { Size } from '@carspotting/domain/photoEdits';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DisplayedPhoto } from '../displayedSpot';
import { SpotPhoto } from '../SpotPhoto';
import { calculateContainedSize } from '../viewer/zoomGeometry';
import { PhotoBackdrop } from './PhotoBackdrop';
import { PHOTO_TOP_MARGIN } from './useHeroSize';

const LAYOUT_TOLERANCE = 1;
/** Stretched, the reflection repeats only the photo's topmost rows, and no recognisable part of the car. */
const REFLECTION_STRETCH = 10;
const REFLECTION_SCRIM = {
  colors: ['rgb(12, 13, 16)', 'rgba(12, 13, 16, 0.92)', 'rgba(12, 13, 16, 0.55)', 'rgba(12, 13, 16, 0)'],
  locations: [0, 0.45, 0.78, 1],
} as const;

interface HeroPageProps {
  photo: DisplayedPhoto;
  /** The area below the status bar. The page also extends behind the status bar. */
  heroSize: Size;
  /** Draws only the backdrop, which needs no request. */
  isLoadDeferred: boolean;
}

/**
 * One whole photo. A photo that ends behind the top bar continues as a reflection that fades out: it has no visible top
 * edge, and the camera cut-out covers no part of the car.
 */
export function HeroPage({ photo, heroSize, isLoadDeferred }: HeroPageProps) {
  const topInset = useSafeAreaInsets().top;
  const pageSize = { width: heroSize.width, height: heroSize.height + topInset };
  const photoSize = calculateContainedSize(photo.aspectRatio, pageSize);
  const remainingHeight = pageSize.height - photoSize.height;
  const maxPaddingTop = topInset + PHOTO_TOP_MARGIN;
  const hasReflection = remainingHeight > LAYOUT_TOLERANCE && remainingHeight < maxPaddingTop + LAYOUT_TOLERANCE;
  return (
    <View style={[styles.page, pageSize, { paddingTop: Math.min(remainingHeight, maxPaddingTop) }]}>
      <PhotoBackdrop photo={photo} />
      {!isLoadDeferred && hasReflection && (
        <View style={[styles.reflectionFrame, { height: remainingHeight + LAYOUT_TOLERANCE }]}>
          <View style={styles.reflection}>
            <SpotPhoto photo={photo} size={photoSize} />
          </View>
          <LinearGradient {...REFLECTION_SCRIM} style={StyleSheet.absoluteFill} />
        </View>
      )}
      {!isLoadDeferred && <SpotPhoto photo={photo} size={photoSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  reflectionFrame: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
  reflection: {
    position: 'absolute',
    top: '100%',
    transformOrigin: 'top',
    transform: [{ scaleY: -REFLECTION_STRETCH }],
  },
});
