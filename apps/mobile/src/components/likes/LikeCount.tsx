import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ReactionSpot } from '../../services/reactions/spotReactions';
import { useSpotReactions } from '../../services/reactions/useSpotReactions';
import { formatCompactNumber } from '../../ui/formatting';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useLikeDescription } from './useLikeDescription';

interface LikeCountProps {
  spot: ReactionSpot;
  /** Set over a scrim. */
  isOnPhoto?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tile's like count, with a red heart when the viewer likes the spot. Renders nothing for a spot without likes. */
export function LikeCount({ spot, isOnPhoto = false, style }: LikeCountProps) {
  const { isLiked, likeCount } = useSpotReactions(spot);
  const description = useLikeDescription(spot);
  if (likeCount === 0) return null;
  const color = isOnPhoto ? 'onPhoto' : 'textSecondary';
  return (
    <View role="img" aria-label={description} style={[styles.row, style]}>
      <Icon icon={Heart} size={13} color={isLiked ? 'like' : color} isFilled={isLiked || isOnPhoto} />
      <Text variant="badge" color={color}>
        {formatCompactNumber(likeCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
