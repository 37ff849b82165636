import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { RemoteImage } from '../../../components/RemoteImage';
import { Badge } from '../../../ui/Badge';
import { IconButton } from '../../../ui/IconButton';
import { radii } from '../../../ui/theme';

/** Shows each photo uncropped, over its ThumbHash. The ThumbHash is all that is left of a replaced photo. */
export function ReportedPhotos({ photos }: { photos: Schemas['ReportedPhoto'][] }) {
  const [stepCount, setStepCount] = useState(0);
  const photoIndex = stepCount % photos.length;
  const photo = photos[photoIndex];
  if (!photo) return null;

  return (
    <View style={styles.frame}>
      <Image accessibilityLabel="" source={{ thumbhash: photo.thumbHash }} style={StyleSheet.absoluteFill} />
      {photo.url ? (
        <RemoteImage
          accessible
          accessibilityLabel={`Reported photo ${photoIndex + 1}`}
          url={photo.url}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Badge icon={ImageOff} label="Photo changed or deleted" />
      )}
      {photos.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            variant="onPhoto"
            icon={ChevronLeft}
            label="Previous photo"
            onPress={() => setStepCount(stepCount + photos.length - 1)}
          />
          <Badge label={`${photoIndex + 1} of ${photos.length}`} />
          <IconButton
            variant="onPhoto"
            icon={ChevronRight}
            label="Next photo"
            onPress={() => setStepCount(stepCount + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
  pager: {
    position: 'absolute',
    left: 4,
    right: 4,
    bottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
