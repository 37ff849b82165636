import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Correction } from '../../services/corrections/correctionQueries';
import { attachPowerUnits } from '../../ui/formatting';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { textStyles } from '../../ui/typography';

export const EMPTY_VALUE_LABEL = 'Unknown';
const MAX_FONT_SCALE = 1.5;

/** The old value, struck through, and the proposed one. */
export function ValueChange({ correction: { oldValueLabel, newValueLabel } }: { correction: Correction }) {
  const oldText = oldValueLabel ?? EMPTY_VALUE_LABEL;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View accessible aria-label={`From ${oldText} to ${newValueLabel}`} style={styles.change}>
      <Text
        variant="heading"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.value, oldValueLabel !== null && styles.oldValue]}
      >
        {attachPowerUnits(oldText)}
      </Text>
      <View style={styles.newValue}>
        <View style={[styles.arrow, { height: textStyles.heading.lineHeight * fontScale }]}>
          <Icon icon={ArrowRight} size={16 * fontScale} />
        </View>
        <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
          {attachPowerUnits(newValueLabel)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  value: { flexShrink: 1 },
  oldValue: { textDecorationLine: 'line-through' },
  newValue: { maxWidth: '100%', flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  arrow: { justifyContent: 'center' },
});
