import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

export const LEVEL_RING_SIZE = 92;
const STROKE_WIDTH = 3;
const RING_GAP = 3;
export const LEVEL_RING_CONTENT_SIZE = LEVEL_RING_SIZE - 2 * (STROKE_WIDTH + RING_GAP);

const CENTER = LEVEL_RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** A decorative ring around `children`, filled clockwise from the top to `fraction` (0 to 1). */
export function LevelRing({ fraction, children }: { fraction: number; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={LEVEL_RING_SIZE} height={LEVEL_RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: LEVEL_RING_SIZE, height: LEVEL_RING_SIZE, alignItems: 'center', justifyContent: 'center' },
});
