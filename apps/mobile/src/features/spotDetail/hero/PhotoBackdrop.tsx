import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../../services/ServicesContext';
import type { DisplayedPhoto } from '../displayedSpot';

const BLUR_RADIUS = 60;
const FADE_DURATION_MS = 300;

/** The photo's own colours, blurred, behind the status bar and beside a photo that does not fill the hero. */
export function PhotoBackdrop({ photo: { draftPhoto, thumbHash } }: { photo: DisplayedPhoto }) {
  const { photoFiles } = useAdapters();
  return (
    <Image
      accessibilityLabel=""
      source={draftPhoto ? { uri: photoFiles.getFileUri(draftPhoto.fileName) } : { thumbhash: thumbHash }}
      blurRadius={draftPhoto ? BLUR_RADIUS : 0}
      transition={FADE_DURATION_MS}
      style={styles.backdrop}
    />
  );
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute', inset: 0, opacity: 0.7 } });
