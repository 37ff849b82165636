import { CROP_ASPECTS, type CropAspect } from '@carspotting/domain/photoEdits';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../ui/Text';
import { spacing, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const SHAPES_BY_ASPECT: Record<CropAspect, ViewStyle> = {
  free: { width: 26, height: 20, borderStyle: 'dashed' },
  '1:1': { width: 22, height: 22 },
  '4:5': { width: 20, height: 25 },
  '16:9': { width: 32, height: 18 },
};

export function AspectSelector({ value, onChange }: { value: CropAspect; onChange: (aspect: CropAspect) => void }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Crop shape" style={styles.row}>
      {CROP_ASPECTS.map((aspect) => {
        const color = aspect === value ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={aspect}
            role="radio"
            aria-checked={aspect === value}
            onPress={() => onChange(aspect)}
            style={styles.option}
          >
            <View style={styles.shapeArea}>
              <View style={[styles.shape, SHAPES_BY_ASPECT[aspect], { borderColor: colors[color] }]} />
            </View>
            <Text variant="captionStrong" color={color}>
              {aspect === 'free' ? 'Free' : aspect}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screenMargin, flexDirection: 'row' },
  option: { flex: 1, paddingVertical: 8, alignItems: 'center', gap: 4 },
  shapeArea: { height: 28, justifyContent: 'center' },
  shape: { borderWidth: 2, borderRadius: 4 },
});
