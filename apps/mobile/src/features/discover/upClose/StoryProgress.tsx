import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { fixedColors, radii } from '../../../ui/theme';

const PHOTO_DURATION_MS = 5000;

interface TimerProps {
  isRunning: boolean;
  onEnd: () => void;
}

/** Fills its bar while `isRunning`, and continues from there after a pause. */
function TimedFill({ isRunning, onEnd }: TimerProps) {
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isRunning) return;
    const duration = (1 - progress.get()) * PHOTO_DURATION_MS;
    // With reduced motion the story runs only after the user has pressed Play.
    progress.set(withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
    const timer = setTimeout(() => handleEnd(), duration);
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
    };
  }, [isRunning, progress]);

  return <Animated.View style={[styles.fill, fillStyle]} />;
}

/** One bar per photo. `onEnd` is called when the current photo's time is over. */
export function StoryProgress({
  photoIndex,
  photoCount,
  ...timer
}: TimerProps & { photoIndex: number; photoCount: number }) {
  return (
    <View accessible role="progressbar" aria-label={`Photo ${photoIndex + 1} of ${photoCount}`} style={styles.row}>
      {Array.from({ length: photoCount }, (_, index) => (
        <View key={index} style={[styles.track, index === photoIndex && styles.currentTrack]}>
          {index < photoIndex && <View style={styles.fill} />}
          {index === photoIndex && <TimedFill {...timer} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  track: {
    flex: 1,
    height: 3,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.25)',
  },
  currentTrack: { backgroundColor: 'rgba(255, 255, 255, 0.55)' },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: fixedColors.onPhoto },
});
