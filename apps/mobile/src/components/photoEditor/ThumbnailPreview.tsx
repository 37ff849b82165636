import { calculatePhotoLayout } from '@carspotting/domain/cropGeometry';
import { THUMBNAIL_ASPECT_RATIO, type Box } from '@carspotting/domain/photoEdits';
import { calculateThumbnailFrame } from '@carspotting/domain/thumbnailFrame';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { radii } from '../../ui/theme';
import { PlateMasks } from '../photos/PlateMasks';
import type { EditablePhoto } from './editablePhoto';

const WIDTH = 138;
const HEIGHT = WIDTH / THUMBNAIL_ASPECT_RATIO;

interface ThumbnailPreviewProps {
  photo: EditablePhoto;
  crop: Box | null;
  focusBox: SharedValue<Box>;
  plateMasks: Box[];
}

/** The 3:2 thumbnail as the API will frame it, following `focusBox` during a drag. */
export function ThumbnailPreview({ photo, crop, focusBox, plateMasks }: ThumbnailPreviewProps) {
  const { width, height } = photo;
  const frame = useDerivedValue(() =>
    calculateThumbnailFrame({ photoSize: { width, height }, crop, focusBox: focusBox.get() }),
  );
  const destinationStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = frame.get().destination;
    return { left: x * WIDTH, top: y * HEIGHT, width: w * WIDTH, height: h * HEIGHT };
  });
  const photoStyle = useAnimatedStyle(() => {
    const { source, destination } = frame.get();
    return calculatePhotoLayout(source, { width: destination.w * WIDTH, height: destination.h * HEIGHT });
  });

  return (
    <View accessible role="img" aria-label="Thumbnail preview" style={styles.thumbnail}>
      <Image source={{ uri: photo.uri }} blurRadius={16} style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.layer, destinationStyle]}>
        <Animated.View style={[styles.layer, photoStyle]}>
          {/* With downscaling, each change of size would decode the file again. */}
          <Image
            source={{ uri: photo.uri }}
            contentFit="fill"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
          <PlateMasks masks={plateMasks} />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: WIDTH, height: HEIGHT, borderRadius: radii.tile, overflow: 'hidden' },
  layer: { position: 'absolute', overflow: 'hidden' },
});
