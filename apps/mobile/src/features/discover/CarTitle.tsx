import { formatModelName, UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import { StyleSheet, View } from 'react-native';
import type { SpotSummary } from '../../api/types';
import { useTileNameFontScale } from '../../components/tiles/PhotoTile';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/useTextScaledWidth';

/** With large text, a longer model and trim leave the trim only a letter or two. */
const MAX_LARGE_TEXT_NAME_LENGTH = 16;

interface CarTitleProps {
  spot: SpotSummary;
  variant: 'tileTitle' | 'heading' | 'figure';
  isOnPhoto?: boolean;
}

export function BrandLabel({ spot, isOnPhoto }: Omit<CarTitleProps, 'variant'>) {
  const nameFontScale = useTileNameFontScale();
  return (
    <Text
      variant="label"
      color={isOnPhoto ? 'onPhoto' : 'textSecondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={nameFontScale}
    >
      {spot.brandName}
    </Text>
  );
}

/** The model on one line. Only the largest variant has room for the trim. */
export function ModelTitle({ spot, variant, isOnPhoto }: CarTitleProps) {
  const modelColor = spot.modelName ? 'text' : 'textSecondary';
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: useTileNameFontScale() };
  const isNameTooLong = useHasLargeText() && formatModelName(spot).length > MAX_LARGE_TEXT_NAME_LENGTH;
  return (
    <View style={styles.names}>
      <Text variant={variant} color={isOnPhoto ? 'onPhoto' : modelColor} {...lineProps} style={styles.model}>
        {spot.modelName ?? UNKNOWN_MODEL_LABEL}
      </Text>
      {variant === 'figure' && !!spot.trim && !isNameTooLong && (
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
