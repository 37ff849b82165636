import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { sizes } from './theme';
import { Touchable } from './Touchable';
import { useTextScaledWidth } from './useTextScaledWidth';

/** With larger text, the note would leave no room for the value. Screen readers still get it. */
const MAX_FONT_SCALE_WITH_NOTE = 1.3;
/** Below this text-scaled width, the value moves under the label. */
const MIN_INLINE_WIDTH = 240;

interface ValueRowProps {
  label: string;
  value: string | null;
  placeholder?: string;
  /** Drawn before the value: a logo or a flag. */
  adornment?: ReactNode;
  /** Small text after the value, such as `from photo`. */
  note?: string;
  /** False when a control follows the row. */
  hasChevron?: boolean;
  onPress: () => void;
}

/** A form row that shows its current value and opens a picker. */
export function ValueRow({
  label,
  value,
  placeholder = 'Choose',
  adornment,
  note,
  hasChevron = true,
  onPress,
}: ValueRowProps) {
  const hasRoomForNote = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_NOTE;
  const isStacked = useTextScaledWidth() < MIN_INLINE_WIDTH;
  const shownValue = value ?? placeholder;
  return (
    <Touchable
      aria-label={[label, shownValue, note].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <Text color="textSecondary" style={isStacked && styles.stackedLabel}>
        {label}
      </Text>
      <View style={[styles.value, isStacked && styles.stackedValue]}>
        {adornment}
        <Text
          variant={value ? 'bodyStrong' : 'body'}
          color={value ? 'text' : 'textSecondary'}
          numberOfLines={isStacked ? 3 : 1}
          style={styles.valueText}
        >
          {shownValue}
        </Text>
        {note && hasRoomForNote && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {note}
          </Text>
        )}
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 8 },
  stackedRow: { paddingVertical: 8, flexWrap: 'wrap', rowGap: 0 },
  stackedLabel: { width: '100%' },
  stackedValue: { justifyContent: 'flex-start' },
  valueText: { flexShrink: 1 },
});
