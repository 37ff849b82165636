import { View } from 'react-native';
import { Text } from './Text';
import { createStylesHook, radii, sizes } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  /** Sizes each segment by its label instead of equally. */
  isProportional?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  isProportional,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.target, isProportional ? styles.proportionalTarget : styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.tile, backgroundColor: colors.surface },
  target: { minHeight: sizes.touchTarget, padding: 3 },
  equalTarget: { flex: 1 },
  proportionalTarget: { flexGrow: 1, flexShrink: 1 },
  segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile - 3 },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
}));
