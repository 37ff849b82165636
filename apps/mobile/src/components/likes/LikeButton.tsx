import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { ReactionSpot } from '../../services/reactions/spotReactions';
import { useSetLiked } from '../../services/reactions/useSetLiked';
import { useSpotReactions } from '../../services/reactions/useSpotReactions';
import { formatCompactNumber, formatCount } from '../../ui/formatting';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { fixedColors, radii, sizes, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const COLORS_BY_VARIANT = {
  plain: { content: 'text', likedHeart: 'like' },
  onPhoto: { content: 'onPhoto', likedHeart: 'like' },
  accent: { content: 'onAccent', likedHeart: 'dangerFill' },
} satisfies Record<string, { content: ColorName; likedHeart: ColorName }>;

const PRESSED_SCALE = 0.6;
const SPRING = { duration: 450, dampingRatio: 0.35 };

interface LikeButtonProps {
  spot: ReactionSpot;
  /** `accent` is a disc without the count. */
  variant?: keyof typeof COLORS_BY_VARIANT;
  style?: StyleProp<ViewStyle>;
}

export function LikeButton({ spot, variant = 'plain', style }: LikeButtonProps) {
  const { isLiked, likeCount } = useSpotReactions(spot);
  const setLiked = useSetLiked();
  const heartScale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }));
  const { content, likedHeart } = COLORS_BY_VARIANT[variant];

  function toggleLike(): void {
    if (!isLiked) heartScale.set(withSequence(withTiming(PRESSED_SCALE, { duration: 70 }), withSpring(1, SPRING)));
    setLiked(spot, !isLiked);
  }

  return (
    <Touchable
      aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
      onPress={toggleLike}
      style={[styles.button, styles[variant], style]}
    >
      <Animated.View style={heartStyle}>
        <Icon icon={Heart} size={24} color={isLiked ? likedHeart : content} isFilled={isLiked} />
      </Animated.View>
      {variant !== 'accent' && likeCount > 0 && (
        <Text variant="bodyStrong" color={content} maxFontSizeMultiplier={1.3} style={styles.count}>
          {formatCompactNumber(likeCount)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  plain: { paddingRight: 12 },
  onPhoto: { paddingHorizontal: 10, borderRadius: radii.pill, backgroundColor: fixedColors.photoScrim },
  accent: {
    width: 48,
    height: 48,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.accent,
  },
  count: { fontVariant: ['tabular-nums'] },
});
