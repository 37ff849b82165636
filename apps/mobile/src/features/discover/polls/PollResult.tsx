import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii } from '../../../ui/theme';

const TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };

interface PollResultProps {
  /** Undefined while the results are hidden. */
  percentage: number | undefined;
  isChosen: boolean;
}

/** A bar and its figure, which animate to a new `percentage`. The option's label carries the value. */
export function PollResult({ percentage, isChosen }: PollResultProps) {
  const styles = useStyles();
  const animatedPercentage = useSharedValue(percentage ?? 0);
  const [displayedPercentage, setDisplayedPercentage] = useState(percentage ?? 0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercentage.get()}%` }));

  useEffect(() => animatedPercentage.set(withTiming(percentage ?? 0, TIMING)), [animatedPercentage, percentage]);
  useAnimatedReaction(
    () => Math.round(animatedPercentage.get()),
    (current, previous) => {
      if (previous !== null && current !== previous) scheduleOnRN(setDisplayedPercentage, current);
    },
  );

  if (percentage === undefined) return null;
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, isChosen && styles.chosenFill, fillStyle]} />
      </View>
      <Text variant="heading" align="right" color={isChosen ? 'accentText' : 'text'} style={styles.figure}>
        {displayedPercentage}%
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  track: { flex: 1, height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  chosenFill: { backgroundColor: colors.accent },
  figure: { minWidth: 48, fontVariant: ['tabular-nums'] },
}));
