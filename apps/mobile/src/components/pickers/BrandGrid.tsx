import type { CatalogBrand } from '@carspotting/domain/catalog/catalog';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStylesHook, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowWindow } from '../../ui/useIsNarrowWindow';
import { BrandLogo } from '../BrandLogo';

/** The narrowest window, at the default text size, in which "Lamborghini" fits a quarter of the width. */
const MIN_FOUR_COLUMN_WIDTH = 385;

interface BrandGridProps {
  brands: CatalogBrand[];
  selectedBrandId: string | null;
  onSelect: (brandId: string) => void;
}

export function BrandGrid({ brands, selectedBrandId, onSelect }: BrandGridProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const maxFontScale = useIsNarrowWindow() ? 1.15 : 1.3;
  const cellWidth = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? '33.3%' : '25%';
  return (
    <View style={styles.grid}>
      {brands.map(({ id, name }) => (
        <View key={id} style={[styles.cell, { width: cellWidth }]}>
          <Touchable
            aria-label={name}
            accessibilityState={{ selected: id === selectedBrandId }}
            onPress={() => onSelect(id)}
            style={[styles.tile, id === selectedBrandId && styles.selectedTile]}
          >
            <BrandLogo brandId={id} size={36} />
            <Text variant="badge" align="center" numberOfLines={2} maxFontSizeMultiplier={maxFontScale}>
              {name}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { margin: -4, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: 4 },
  tile: {
    flexGrow: 1,
    paddingTop: 12,
    paddingBottom: 8,
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accentText },
}));
