import { FULL_BOX, type Size } from '@carspotting/domain/photoEdits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CroppedImage } from '../../components/photos/CroppedImage';
import { RemoteImage } from '../../components/RemoteImage';
import { useAdapters } from '../../services/ServicesContext';
import type { DisplayedPhoto } from './displayedSpot';

interface SpotPhotoProps {
  photo: DisplayedPhoto;
  /** Has the photo's aspect ratio. */
  size: Size;
  /** Decodes the file at its full resolution instead of at `size`. */
  isZoomable?: boolean;
}

/** The whole crop of a photo. It fades in over what the phone already has: the local file, or the thumbnail. */
export function SpotPhoto({ photo, size, isZoomable = false }: SpotPhotoProps) {
  const { photoFiles } = useAdapters();
  const { url, thumbnailUrl, thumbHash } = photo;
  // After publication the local image stays mounted, so that no placeholder shows while `url` loads.
  const [lastDraftPhoto, setLastDraftPhoto] = useState(photo.draftPhoto);
  if (photo.draftPhoto && photo.draftPhoto !== lastDraftPhoto) setLastDraftPhoto(photo.draftPhoto);

  return (
    <View style={size}>
      {lastDraftPhoto && (
        <CroppedImage
          uri={photoFiles.getFileUri(lastDraftPhoto.fileName)}
          box={lastDraftPhoto.crop ?? FULL_BOX}
          plateMasks={lastDraftPhoto.plateMasks}
        />
      )}
      {!lastDraftPhoto && thumbnailUrl && (
        <RemoteImage url={thumbnailUrl} thumbHash={thumbHash} style={StyleSheet.absoluteFill} />
      )}
      {url && (
        <RemoteImage
          url={url}
          thumbHash={lastDraftPhoto || thumbnailUrl ? undefined : thumbHash}
          allowDownscaling={!isZoomable}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
