import type { Size } from '@carspotting/domain/photoEdits';
import { calculateCoverBox } from '@carspotting/domain/thumbnailFrame';
import Crop from 'lucide-react-native/icons/crop';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CroppedImage } from '../../../components/photos/CroppedImage';
import { DraftThumbnail } from '../../../components/photos/DraftThumbnail';
import { RemoteImage } from '../../../components/RemoteImage';
import { useAdapters } from '../../../services/ServicesContext';
import type { DraftPhoto } from '../../../storage/spotDraft';
import { Badge } from '../../../ui/Badge';
import { IconButton } from '../../../ui/IconButton';
import { createStylesHook, fixedColors, radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useSpotFormValue } from '../spotFormStore';

interface PhotoCellProps {
  photo: DraftPhoto;
  index: number;
  size: Size;
  isDownloading: boolean;
  onOpenMenu: () => void;
  onCrop: () => void;
}

export function PhotoCell({ photo, index, size, isDownloading, onOpenMenu, onCrop }: PhotoCellProps) {
  const styles = useStyles();
  const isCover = index === 0;
  return (
    <View style={styles.cell}>
      <Touchable aria-label={`Photo ${index + 1}${isCover ? ', cover' : ''}`} onPress={onOpenMenu} style={styles.photo}>
        <CellImage photo={photo} isCover={isCover} size={size} />
        {isCover && <Badge label="Cover" style={styles.coverBadge} />}
      </Touchable>
      {isCover && (
        <IconButton
          icon={Crop}
          label="Crop photo 1"
          variant="onPhoto"
          diameter={32}
          style={styles.cropButton}
          onPress={onCrop}
        />
      )}
      {isDownloading && (
        <View style={[StyleSheet.absoluteFill, styles.progress]}>
          <ActivityIndicator aria-label="Loading the original" color={fixedColors.onPhoto} />
        </View>
      )}
    </View>
  );
}

function CellImage({ photo, isCover, size }: { photo: DraftPhoto; isCover: boolean; size: Size }) {
  const { photoFiles } = useAdapters();
  const remotePhoto = useSpotFormValue(({ remotePhotos }) => remotePhotos.find(({ id }) => id === photo.id));
  if (remotePhoto) {
    const { thumbnailUrl, thumbHash } = remotePhoto;
    return <RemoteImage url={thumbnailUrl} thumbHash={thumbHash} style={StyleSheet.absoluteFill} />;
  }
  if (isCover) return <DraftThumbnail photo={photo} />;
  const { crop, focusBox, plateMasks } = photo;
  const box = calculateCoverBox({ photoSize: photo, crop, focusBox }, size.width / size.height);
  return <CroppedImage uri={photoFiles.getFileUri(photo.fileName)} box={box} plateMasks={plateMasks} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: { flex: 1, borderRadius: radii.tile, overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  photo: { flex: 1 },
  coverBadge: { position: 'absolute', top: 8, left: 8 },
  cropButton: { position: 'absolute', right: 2, bottom: 2 },
  progress: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.backdrop },
}));
