import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import { StyleSheet, View } from 'react-native';
import type { SpotSummary } from '../../api/types';
import { Text } from '../../ui/Text';

/** The cards have a fixed width, in which a larger name would be cut off. */
const MAX_FONT_SCALE = 1.4;

interface CarTitleProps {
  spot: SpotSummary;
  variant: 'tileTitle' | 'heading' | 'figure';
  isOnPhoto?: boolean;
}

export function BrandLabel({ spot, isOnPhoto }: Omit<CarTitleProps, 'variant'>) {
  return (
    <Text
      variant="label"
      color={isOnPhoto ? 'onPhoto' : 'textSecondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {spot.brandName}
    </Text>
  );
}

/** The model on one line. Only the largest variant has room for the trim. */
export function ModelTitle({ spot, variant, isOnPhoto }: CarTitleProps) {
  const modelColor = spot.modelName ? 'text' : 'textSecondary';
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View style={styles.names}>
      <Text variant={variant} color={isOnPhoto ? 'onPhoto' : modelColor} {...lineProps} style={styles.model}>
        {spot.modelName ?? UNKNOWN_MODEL_LABEL}
      </Text>
      {variant === 'figure' && !!spot.trim && (
        <Text variant="tileTitle" color={isOnPhoto ? 'onPhoto' : 'textSecondary'} {...lineProps} style={styles.trim}>
          {spot.trim}
        </Text>
      )}
    </View>
  );
}

/** The brand above the model. */
export function CarTitle(props: CarTitleProps) {
  return (
    <View style={styles.title}>
      <BrandLabel {...props} />
      <ModelTitle {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
  names: { flexDirection: 'row', alignItems: 'baseline', gap: 6, overflow: 'hidden' },
  model: { flexShrink: 0, maxWidth: '100%' },
  trim: { flexShrink: 1 },
});
