import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { isSpecialRarity } from '@carspotting/domain/rarityTiers';
import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import { parseISO } from 'date-fns/parseISO';
import Images from 'lucide-react-native/icons/images';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Spot } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { CommentsButton } from '../../components/comments/CommentsButton';
import { HandleText } from '../../components/HandleText';
import { LikeablePhoto } from '../../components/likes/LikeablePhoto';
import { LikeButton } from '../../components/likes/LikeButton';
import { SaveButton } from '../../components/likes/SaveButton';
import { RarityLabel } from '../../components/RarityLabel';
import { RemoteImage } from '../../components/RemoteImage';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Badge } from '../../ui/Badge';
import { formatRelativeTime, joinDetails } from '../../ui/formatting';
import { Text } from '../../ui/Text';
import { createStylesHook, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const CARD_PADDING = 14;
const BYLINE_MAX_FONT_SCALE = 1.4;
const MIN_PHOTO_ASPECT_RATIO = 4 / 5;

export const FeedCard = memo(function FeedCard({ spot }: { spot: Spot }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {
    owner,
    photos: [cover],
  } = spot;
  const aspectRatio = cover ? Math.max(cover.width / cover.height, MIN_PHOTO_ASPECT_RATIO) : THUMBNAIL_ASPECT_RATIO;
  const modelName = spot.modelName ?? UNKNOWN_MODEL_LABEL;
  const openSpot = () => navigation.navigate('SpotDetail', { spotId: spot.id });

  return (
    <View style={styles.card}>
      <Touchable onPress={() => navigation.navigate('UserProfile', { userId: owner.id })} style={styles.owner}>
        <Avatar user={owner} size={34} />
        <View style={styles.flexible}>
          <HandleText handle={owner.handle} variant="captionStrong" maxFontSizeMultiplier={BYLINE_MAX_FONT_SCALE} />
          <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={BYLINE_MAX_FONT_SCALE}>
            {joinDetails([formatRelativeTime(parseISO(spot.createdAt)), spot.localityName])}
          </Text>
        </View>
      </Touchable>
      <LikeablePhoto
        spot={spot}
        label={`Photo of ${spot.brandName} ${modelName}`}
        onPress={openSpot}
        style={[styles.photo, { aspectRatio }]}
      >
        <RemoteImage
          url={cover?.url ?? spot.thumbnailUrl}
          contentFit="contain"
          thumbHash={spot.thumbHash}
          style={StyleSheet.absoluteFill}
        />
        {spot.photoCount > 1 && <Badge label={String(spot.photoCount)} icon={Images} style={styles.photoCount} />}
      </LikeablePhoto>
      <Touchable
        aria-label={`${spot.brandName} ${modelName}`}
        accessibilityHint={spot.caption ?? undefined}
        onPress={openSpot}
        style={styles.texts}
      >
        <View style={styles.row}>
          <Text variant="label" color="textSecondary">
            {spot.brandName}
          </Text>
          {isSpecialRarity(spot.rarity) && <RarityLabel rarity={spot.rarity} />}
        </View>
        <Text variant="heading" color={spot.modelName ? 'text' : 'textSecondary'} numberOfLines={3}>
          {[modelName, spot.trim].filter(Boolean).join(' ')}
        </Text>
        {!!spot.caption && (
          <Text color="textSecondary" numberOfLines={2}>
            {spot.caption}
          </Text>
        )}
      </Touchable>
      <View style={styles.actions}>
        <LikeButton spot={spot} />
        <CommentsButton spotId={spot.id} commentCount={spot.commentCount} />
        <View style={styles.flexible} />
        <SaveButton isIconOnly spot={spot} />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: { marginVertical: 7, overflow: 'hidden', borderRadius: radii.panel, backgroundColor: colors.surface },
  owner: { paddingHorizontal: CARD_PADDING, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 10 },
  photo: { backgroundColor: colors.surfaceRaised },
  photoCount: { position: 'absolute', top: 10, right: 10 },
  texts: { paddingHorizontal: CARD_PADDING, paddingTop: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: 8 },
  actions: { paddingLeft: CARD_PADDING, padding: 4, flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
}));
