import { useWindowDimensions, View } from 'react-native';
import { CountBadge } from './CountBadge';
import { formatCompactNumber } from './formatting';
import { Text } from './Text';
import { createStylesHook, radii, sizes } from './theme';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.4;
/** The window width in which the labels of three or more segments fit at a font scale of 1. */
const UNSCALED_LABELS_WIDTH = 280;

interface Segment<Value extends string> {
  value: Value;
  label: string;
  /** Shown in a badge after the label, unless it is 0. */
  count?: number;
}

interface SegmentedControlProps<Value extends string> {
  segments: readonly Segment<Value>[];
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
  const fittingFontScale = Math.max(1, useWindowDimensions().width / UNSCALED_LABELS_WIDTH);
  const maxFontScale = segments.length > 2 ? Math.min(fittingFontScale, MAX_FONT_SCALE) : MAX_FONT_SCALE;
  return (
    <View role="tablist" style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const countLabel = segment.count ? formatCompactNumber(segment.count) : null;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-label={countLabel ? `${segment.label} ${countLabel}` : segment.label}
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.target, isProportional ? styles.proportionalTarget : styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale}
                style={styles.label}
              >
                {segment.label}
              </Text>
              {countLabel && <CountBadge label={countLabel} />}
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
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: radii.tile - 3,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
  label: { flexShrink: 1 },
}));
