import { isSpecialRarity } from '@carspotting/domain/rarityTiers';
import { parseISO } from 'date-fns/parseISO';
import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { SpotSummary } from '../../../api/types';
import { formatCarName } from '../../../components/formatCarName';
import { LikeablePhoto } from '../../../components/likes/LikeablePhoto';
import { LikeButton } from '../../../components/likes/LikeButton';
import { RarityDiamonds } from '../../../components/RarityDiamonds';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Badge } from '../../../ui/Badge';
import { formatCount, formatRelativeTime, joinDetails } from '../../../ui/formatting';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii } from '../../../ui/theme';
import { BrandLabel, ModelTitle } from '../CarTitle';
import { Thumbnail } from '../Thumbnail';
import { useCardMotion } from './useCardMotion';

const BUTTON_DIAMETER = 48;

interface StackCardProps {
  spot: SpotSummary;
  /** 0 is the top card, and -1 is the card that was read last. */
  depth: number;
  onRead: () => void;
}

export function StackCard({ spot, depth, onRead }: StackCardProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { gesture, cardStyle, footerStyle, readHintStyle, hasDragged } = useCardMotion(depth, onRead);
  const isTopCard = depth === 0;

  function openSpot(): void {
    // The card follows the finger, so a drag ends on the photo as a tap does.
    if (!hasDragged.get()) navigation.navigate('SpotDetail', { spotId: spot.id });
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        aria-hidden={!isTopCard}
        style={[styles.card, isTopCard ? styles.topCard : styles.inactiveCard, cardStyle]}
      >
        <LikeablePhoto
          spot={spot}
          label={`New spot: ${formatCarName(spot)}, ${formatCount(spot.photoCount, 'photo')}`}
          onPress={openSpot}
        >
          <Thumbnail source={spot}>
            <Badge label={String(spot.photoCount)} icon={Images} style={styles.photoCount} />
            {isSpecialRarity(spot.rarity) && (
              <View style={styles.rarity}>
                <RarityDiamonds rarity={spot.rarity} isOnPhoto />
              </View>
            )}
            <Animated.View aria-hidden style={[styles.readHint, readHintStyle]}>
              <Badge label="Read" icon={Check} variant="accent" style={styles.readBadge} />
            </Animated.View>
          </Thumbnail>
        </LikeablePhoto>
        <Animated.View style={[styles.footer, footerStyle]}>
          <View style={styles.actionRow}>
            <View style={styles.brand}>
              <BrandLabel spot={spot} />
            </View>
            <IconButton
              icon={Check}
              label="Mark read"
              variant="raised"
              diameter={BUTTON_DIAMETER}
              onPress={onRead}
              style={styles.button}
            />
            <LikeButton spot={spot} variant="accent" style={styles.button} />
          </View>
          <ModelTitle spot={spot} variant="figure" />
          <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {joinDetails([`@${spot.ownerHandle}`, formatRelativeTime(parseISO(spot.createdAt)), spot.localityName])}
          </Text>
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    overflow: 'hidden',
    transformOrigin: 'bottom',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  topCard: { pointerEvents: 'auto' },
  inactiveCard: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  photoCount: { position: 'absolute', top: 12, right: 12 },
  rarity: {
    position: 'absolute',
    left: 12,
    bottom: 12,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
  },
  readHint: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  readBadge: { transform: [{ scale: 1.6 }] },
  // The buttons overlap the edge of the photo, which leaves the whole width to the name.
  footer: { marginTop: -20, paddingHorizontal: 14, paddingBottom: 14, pointerEvents: 'box-none' },
  actionRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, pointerEvents: 'box-none' },
  brand: { flex: 1 },
  button: { borderRadius: radii.pill, boxShadow: `0 0 0 3px ${colors.surface}` },
}));
