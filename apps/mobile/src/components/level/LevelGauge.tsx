import { calculateLevel, calculateLevelProgress } from '@carspotting/domain/hp';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';

const DIAMETER = 78;
const TICK_LENGTH = 9;
const TICK_WIDTH = 2.5;
const TICK_COUNT = 25;
const ARC_DEGREES = 270;
const TICK_INDEXES = Array.from({ length: TICK_COUNT }, (_, index) => index);
const ANIMATION_DELAY_MS = 350;
const ANIMATION_DURATION_MS = 1100;

/** Returns the level plus its completed fraction. An animation across an integer fills the dial and restarts it. */
function calculateFractionalLevel(hp: number): number {
  const { level, fraction } = calculateLevelProgress(hp);
  return level + fraction;
}

function GaugeTick({ index, fractionalLevel }: { index: number; fractionalLevel: SharedValue<number> }) {
  const styles = useStyles();
  const angle = (index / (TICK_COUNT - 1) - 0.5) * ARC_DEGREES;
  const transform = [{ rotate: `${angle}deg` }, { translateY: (TICK_LENGTH - DIAMETER) / 2 }];
  const fillStyle = useAnimatedStyle(() => ({ opacity: (fractionalLevel.get() % 1) * TICK_COUNT > index ? 1 : 0 }));
  return (
    <View style={[styles.tick, { transform }]}>
      <Animated.View style={[styles.tickFill, fillStyle]} />
    </View>
  );
}

interface LevelGaugeProps {
  hp: number;
  /** The value that the dial starts from on mount. It animates to `hp`, and to each later `hp`. */
  initialHp?: number;
}

export function LevelGauge({ hp, initialHp = hp }: LevelGaugeProps) {
  const styles = useStyles();
  const fractionalLevel = useSharedValue(calculateFractionalLevel(initialHp));
  const [displayedLevel, setDisplayedLevel] = useState(calculateLevel(initialHp));

  useEffect(() => {
    const animation = withTiming(calculateFractionalLevel(hp), { duration: ANIMATION_DURATION_MS });
    fractionalLevel.set(withDelay(ANIMATION_DELAY_MS, animation));
  }, [hp, fractionalLevel]);

  useAnimatedReaction(
    () => Math.floor(fractionalLevel.get()),
    (level, previousLevel) => {
      if (level !== previousLevel) scheduleOnRN(setDisplayedLevel, level);
    },
  );

  return (
    <View accessible role="img" aria-label={`Level ${calculateLevel(hp)}`} style={styles.gauge}>
      {TICK_INDEXES.map((index) => (
        <GaugeTick key={index} index={index} fractionalLevel={fractionalLevel} />
      ))}
      <Text variant="figure" maxFontSizeMultiplier={1}>
        {displayedLevel}
      </Text>
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1} style={styles.label}>
        Level
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  gauge: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  tick: {
    position: 'absolute',
    left: (DIAMETER - TICK_WIDTH) / 2,
    top: (DIAMETER - TICK_LENGTH) / 2,
    width: TICK_WIDTH,
    height: TICK_LENGTH,
    borderRadius: TICK_WIDTH,
    backgroundColor: colors.border,
  },
  tickFill: { flex: 1, borderRadius: TICK_WIDTH, backgroundColor: colors.accent },
  label: { position: 'absolute', bottom: -2, fontSize: 9 },
}));
