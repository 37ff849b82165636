import { CORRECTION_FIELD_LABELS, formatCorrectionValue, type CorrectionField } from '@carspotting/domain/corrections';
import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { View } from 'react-native';
import { attachPowerUnits } from '../../../ui/formatting';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RemoteImage } from '../../RemoteImage';
import { EMPTY_VALUE_LABEL } from '../ValueChange';
import type { CorrectedSpot } from './useCorrectionForm';

/** The spot's thumbnail beside the current value of `field`. */
export function CurrentValue({ spot, field }: { spot: CorrectedSpot; field: CorrectionField }) {
  const styles = useStyles();
  const value = spot[field];
  return (
    <View accessible style={styles.row}>
      <RemoteImage url={spot.thumbnailUrl} thumbHash={spot.thumbHash} style={styles.thumbnail} />
      <View style={styles.texts}>
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.5}>
          Current {CORRECTION_FIELD_LABELS[field].toLowerCase()}
        </Text>
        <Text variant="heading" color={value === null ? 'textSecondary' : 'text'} numberOfLines={2}>
          {value === null ? EMPTY_VALUE_LABEL : attachPowerUnits(formatCorrectionValue(field, String(value)))}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  thumbnail: {
    width: 84,
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    borderRadius: 10,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
}));
