import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import { StyleSheet, View } from 'react-native';
import type { SpotSummary } from '../../api/types';
import { Text } from '../../ui/Text';

const MAX_FONT_SCALE = 1.3;

interface CarTitleProps {
  spot: SpotSummary;
  variant: 'tileTitle' | 'heading' | 'figure';
  isOnPhoto?: boolean;
}

/** The brand above the model, one line each. Only the largest variant has room for the trim. */
export function CarTitle({ spot, variant, isOnPhoto = false }: CarTitleProps) {
  const textProps = isOnPhoto && ({ color: 'onPhoto', maxFontSizeMultiplier: MAX_FONT_SCALE } as const);
  return (
    <View style={styles.title}>
      <Text variant="label" color="textSecondary" numberOfLines={1} {...textProps}>
        {spot.brandName}
      </Text>
      <View style={styles.names}>
        <Text
          variant={variant}
          color={spot.modelName ? 'text' : 'textSecondary'}
          numberOfLines={1}
          {...textProps}
          style={styles.model}
        >
          {spot.modelName ?? UNKNOWN_MODEL_LABEL}
        </Text>
        {variant === 'figure' && !!spot.trim && (
          <Text
            variant="tileTitle"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...textProps}
            style={styles.trim}
          >
            {spot.trim}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
  names: { flexDirection: 'row', alignItems: 'baseline', gap: 6, overflow: 'hidden' },
  model: { flexShrink: 0, maxWidth: '100%' },
  trim: { flexShrink: 1 },
});
