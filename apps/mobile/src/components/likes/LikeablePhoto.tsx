import Heart from 'lucide-react-native/icons/heart';
import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { ReactionSpot } from '../../services/reactions/spotReactions';
import { useSetLiked } from '../../services/reactions/useSetLiked';
import { Icon } from '../../ui/Icon';

const DOUBLE_TAP_INTERVAL_MS = 260;
const HEART_VISIBLE_MS = 520;
const HEART_SPRING = { duration: 420, dampingRatio: 0.5 };
/** Reduced motion skips the spring and keeps the fades. */
const HEART_FADE = { duration: 140, reduceMotion: ReduceMotion.Never };

interface LikeablePhotoProps {
  /** Without a spot, a tap calls `onPress` at once. */
  spot: ReactionSpot | undefined;
  label: string;
  onPress: () => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A button around a photo. A double tap likes `spot` and never removes a like. */
export function LikeablePhoto({ spot, label, onPress, children, style }: LikeablePhotoProps) {
  const setLiked = useSetLiked();
  const singleTapTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const heartScale = useSharedValue(1);
  const heartOpacity = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({
    opacity: heartOpacity.get(),
    transform: [{ scale: heartScale.get() }],
  }));

  useEffect(() => () => clearTimeout(singleTapTimer.current), []);

  function animateHeart(): void {
    const fadeOut = withDelay(HEART_VISIBLE_MS, withTiming(0, HEART_FADE), ReduceMotion.Never);
    heartScale.set(withSequence(withTiming(0.3, { duration: 0 }), withSpring(1, HEART_SPRING)));
    heartOpacity.set(withSequence(ReduceMotion.Never, withTiming(1, HEART_FADE), fadeOut));
  }

  function handleTap(): void {
    if (!spot) return onPress();
    if (singleTapTimer.current === undefined) {
      singleTapTimer.current = setTimeout(() => {
        singleTapTimer.current = undefined;
        onPress();
      }, DOUBLE_TAP_INTERVAL_MS);
      return;
    }
    clearTimeout(singleTapTimer.current);
    singleTapTimer.current = undefined;
    animateHeart();
    setLiked(spot, true);
  }

  return (
    <Pressable role="button" aria-label={label} onPress={handleTap} style={style}>
      {children}
      <Animated.View style={[styles.heart, heartStyle]}>
        <Icon icon={Heart} size={96} color="like" isFilled />
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  heart: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
