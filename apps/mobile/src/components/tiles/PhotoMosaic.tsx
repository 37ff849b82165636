import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { View } from 'react-native';
import { createStylesHook } from '../../ui/theme';
import { RemoteImage } from '../RemoteImage';

/** The ratio of a mosaic of three photos. */
export const MOSAIC_ASPECT_RATIO = THUMBNAIL_ASPECT_RATIO * 1.5;

interface MosaicSpot {
  id: string;
  thumbnailUrl: string;
  thumbHash: string;
}

/** The first of `spots` beside the next two, all at 3:2. With fewer than three spots, the first fills the width. */
export function PhotoMosaic({ spots }: { spots: MosaicSpot[] }) {
  const styles = useStyles();
  const renderPhoto = (spot: MosaicSpot) => (
    <RemoteImage key={spot.id} url={spot.thumbnailUrl} thumbHash={spot.thumbHash} style={styles.photo} />
  );
  return (
    <View style={styles.mosaic}>
      <View style={styles.mainColumn}>{spots.slice(0, 1).map(renderPhoto)}</View>
      {spots.length >= 3 && <View style={styles.sideColumn}>{spots.slice(1, 3).map(renderPhoto)}</View>}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  mosaic: { flexDirection: 'row', gap: 2 },
  // The extra 3 points make the large photo as tall as two small ones and their 2-point gap.
  mainColumn: { flexGrow: 2, flexBasis: 3 },
  sideColumn: { flexGrow: 1, flexBasis: 0, gap: 2 },
  photo: { width: '100%', aspectRatio: THUMBNAIL_ASPECT_RATIO, backgroundColor: colors.surfaceRaised },
}));
