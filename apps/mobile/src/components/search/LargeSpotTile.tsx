import { isSpecialRarity } from '@carspotting/domain/rarityTiers';
import { formatModelName } from '@carspotting/domain/spotFields';
import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import type { SpotSummary } from '../../api/types';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { createStylesHook, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatCarName } from '../formatCarName';
import { LikeCount } from '../likes/LikeCount';
import { useLikeDescription } from '../likes/useLikeDescription';
import { RarityDiamonds } from '../RarityDiamonds';
import { RemoteImage } from '../RemoteImage';

const SCRIM_COLORS = ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.62)', 'rgba(0, 0, 0, 0.85)'] as const;

/** A full-width tile with the car's name on the photo. */
export function LargeSpotTile({ spot, onPress }: { spot: SpotSummary; onPress: (spot: SpotSummary) => void }) {
  const styles = useStyles();
  const likeDescription = useLikeDescription(spot);
  return (
    <Touchable
      aria-label={formatCarName(spot)}
      accessibilityValue={{ text: likeDescription }}
      onPress={() => onPress(spot)}
      style={styles.tile}
    >
      <RemoteImage url={spot.thumbnailUrl} thumbHash={spot.thumbHash} style={StyleSheet.absoluteFill} />
      {isSpecialRarity(spot.rarity) && (
        <View style={styles.rarity}>
          <RarityDiamonds rarity={spot.rarity} isOnPhoto />
        </View>
      )}
      <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.38, 1]} style={styles.footer}>
        <Text variant="label" color="onPhoto" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {spot.brandName}
        </Text>
        <View style={styles.titleRow}>
          <Text variant="heading" color="onPhoto" numberOfLines={1} style={styles.title}>
            {formatModelName(spot)}
          </Text>
          <LikeCount spot={spot} isOnPhoto />
        </View>
      </LinearGradient>
    </Touchable>
  );
}

export function LargeSpotTileSkeleton() {
  return (
    <Skeleton style={{ marginBottom: spacing.gridGap }}>
      <SkeletonBlock aspectRatio={THUMBNAIL_ASPECT_RATIO} radius={radii.panel} />
    </Skeleton>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    marginBottom: spacing.gridGap,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.surfaceRaised,
  },
  rarity: {
    position: 'absolute',
    top: 10,
    left: 10,
    paddingHorizontal: 7,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
  },
  footer: { paddingHorizontal: 14, paddingTop: 34, paddingBottom: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
}));
