import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { calculateCoverBox, calculateThumbnailFrame } from '@carspotting/domain/thumbnailFrame';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../services/ServicesContext';
import type { DraftPhoto } from '../../storage/spotDraft';
import { buildBoxStyle } from './boxStyle';
import { CroppedImage } from './CroppedImage';

const FILL_BLUR_RADIUS = 30;

/** Fills a 3:2 parent with a photo that is still on the phone, framed by the same rule as the API's thumbnails. */
export function DraftThumbnail({ photo }: { photo: DraftPhoto }) {
  const uri = useAdapters().photoFiles.getFileUri(photo.fileName);
  const frameInput = { photoSize: photo, crop: photo.crop, focusBox: photo.focusBox };
  const { source, destination, hasFill } = calculateThumbnailFrame(frameInput);
  return (
    <View style={StyleSheet.absoluteFill}>
      {hasFill && (
        <CroppedImage
          uri={uri}
          box={calculateCoverBox(frameInput, THUMBNAIL_ASPECT_RATIO)}
          blurRadius={FILL_BLUR_RADIUS}
        />
      )}
      <View style={buildBoxStyle(destination)}>
        <CroppedImage uri={uri} box={source} plateMasks={photo.plateMasks} />
      </View>
    </View>
  );
}
