import { getBrandName, OTHER_BRAND_ID } from '@carspotting/domain/catalog/catalog';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { QueuedSpot } from '../../services/uploadQueue/useQueuedSpots';
import { Badge } from '../../ui/Badge';
import { ProgressBar } from '../../ui/ProgressBar';
import { sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DraftThumbnail } from '../photos/DraftThumbnail';
import { PhotoTile } from '../tiles/PhotoTile';
import { useUploadStatus } from '../useUploadStatus';

export function QueuedSpotTile({ queuedSpot }: { queuedSpot: QueuedSpot }) {
  const navigation = useAppNavigation();
  const { label, description, retryUpload } = useUploadStatus(queuedSpot);
  const { id, fields, photos } = queuedSpot.draft;
  const [coverPhoto] = photos;
  const overlay =
    queuedSpot.status === 'failed' ? (
      <Touchable aria-label={label} onPress={retryUpload} style={styles.retryButton}>
        <Badge label={label} icon={RotateCw} variant="danger" style={styles.failedBadge} />
      </Touchable>
    ) : (
      <>
        <Badge label={label} icon={CloudUpload} style={styles.uploadingBadge} />
        <ProgressBar fraction={queuedSpot.progress} style={styles.progress} />
      </>
    );
  return (
    <PhotoTile
      isBrandHidden
      photo={coverPhoto && <DraftThumbnail photo={coverPhoto} />}
      brandName={getBrandName(fields.brandId ?? OTHER_BRAND_ID)}
      modelName={fields.modelName.trim() || null}
      caption={description}
      overlay={overlay}
      onPress={() => navigation.navigate('SpotDetail', { spotId: id })}
    />
  );
}

const styles = StyleSheet.create({
  retryButton: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingTop: 8, paddingHorizontal: 7 },
  failedBadge: { paddingHorizontal: 7, gap: 4 },
  uploadingBadge: { margin: 8, pointerEvents: 'none' },
  progress: { position: 'absolute', bottom: 0, width: '100%', height: 4, pointerEvents: 'none' },
});
