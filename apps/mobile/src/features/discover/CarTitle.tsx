import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import { StyleSheet, View } from 'react-native';
import type { SpotSummary } from '../../api/types';
import { Text } from '../../ui/Text';
import { textStyles } from '../../ui/typography';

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
      <Text variant={variant} color={spot.modelName ? 'text' : 'textSecondary'} numberOfLines={1} {...textProps}>
        {spot.modelName ?? UNKNOWN_MODEL_LABEL}
        {variant === 'figure' && !!spot.trim && (
          <Text
            variant="tileTitle"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...textProps}
            style={styles.trim}
          >{` ${spot.trim}`}</Text>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
  trim: { lineHeight: textStyles.figure.lineHeight },
});
