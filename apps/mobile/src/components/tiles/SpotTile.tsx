import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { SpotSummary } from '../../api/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Badge } from '../../ui/Badge';
import { fixedColors, radii } from '../../ui/theme';
import { useTextScaledWidth } from '../../ui/useTextScaledWidth';
import { LikeCount } from '../likes/LikeCount';
import { useLikeDescription } from '../likes/useLikeDescription';
import { RemoteImage } from '../RemoteImage';
import { PhotoTile } from './PhotoTile';

/** Below this text-scaled width, the like count moves onto the photo and leaves its line to the model name. */
const MIN_INLINE_LIKES_WIDTH = 360;

interface SpotTileProps {
  spot: SpotSummary;
  caption?: string;
  captionLineCount?: number;
  isBrandHidden?: boolean;
  isWide?: boolean;
  /** Replaces opening Spot Detail. Pass a stable function: the tile is memoised. */
  onPress?: (spot: SpotSummary) => void;
}

export const SpotTile = memo(function SpotTile(props: SpotTileProps) {
  const { spot, caption, captionLineCount, isBrandHidden, isWide, onPress } = props;
  const navigation = useAppNavigation();
  const likeDescription = useLikeDescription(spot);
  const hasInlineLikes = useTextScaledWidth() >= MIN_INLINE_LIKES_WIDTH;
  // The Hidden badge takes the photo's bottom edge.
  const hasLikesOnPhoto = !hasInlineLikes && !spot.hidden;
  return (
    <PhotoTile
      photo={
        <>
          <RemoteImage url={spot.thumbnailUrl} thumbHash={spot.thumbHash} style={StyleSheet.absoluteFill} />
          {hasLikesOnPhoto && <LikeCount spot={spot} isOnPhoto style={styles.likesOnPhoto} />}
        </>
      }
      brandName={spot.brandName}
      modelName={spot.modelName}
      isBrandHidden={isBrandHidden}
      isWide={isWide}
      rarity={spot.rarity}
      titleAccessory={hasInlineLikes && <LikeCount spot={spot} style={styles.inlineLikes} />}
      accessoryDescription={likeDescription}
      caption={caption}
      captionLineCount={captionLineCount}
      overlay={spot.hidden && <Badge label="Hidden" icon={EyeOff} style={styles.hiddenBadge} />}
      onPress={() => (onPress ? onPress(spot) : navigation.navigate('SpotDetail', { spotId: spot.id }))}
    />
  );
});

const styles = StyleSheet.create({
  hiddenBadge: { position: 'absolute', left: 8, bottom: 8, pointerEvents: 'none' },
  // Separates the count from the title of the next tile.
  inlineLikes: { marginRight: 6 },
  likesOnPhoto: {
    position: 'absolute',
    bottom: 6,
    right: 6,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.photoScrim,
  },
});
