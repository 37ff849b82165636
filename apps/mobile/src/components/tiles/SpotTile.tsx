import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { SpotSummary } from '../../api/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Badge } from '../../ui/Badge';
import { LikeCount } from '../likes/LikeCount';
import { useLikeDescription } from '../likes/useLikeDescription';
import { RemoteImage } from '../RemoteImage';
import { PhotoTile } from './PhotoTile';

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
  return (
    <PhotoTile
      photo={<RemoteImage url={spot.thumbnailUrl} thumbHash={spot.thumbHash} style={StyleSheet.absoluteFill} />}
      brandName={spot.brandName}
      modelName={spot.modelName}
      isBrandHidden={isBrandHidden}
      isWide={isWide}
      rarity={spot.rarity}
      titleAccessory={<LikeCount spot={spot} />}
      accessoryDescription={likeDescription}
      caption={caption}
      captionLineCount={captionLineCount}
      overlay={spot.hidden && <Badge label="Hidden" icon={EyeOff} style={styles.hiddenBadge} />}
      onPress={() => (onPress ? onPress(spot) : navigation.navigate('SpotDetail', { spotId: spot.id }))}
    />
  );
});

const styles = StyleSheet.create({ hiddenBadge: { position: 'absolute', left: 8, bottom: 8, pointerEvents: 'none' } });
