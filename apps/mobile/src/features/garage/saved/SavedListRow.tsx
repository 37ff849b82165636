import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ALPHABET_INDEX_WIDTH } from '../../../components/AlphabetIndex';
import { BrandLogo } from '../../../components/BrandLogo';
import { formatNumber } from '../../../ui/formatting';
import { Text } from '../../../ui/Text';
import { sizes, spacing } from '../../../ui/theme';
import type { SavedBrand, SavedRow } from './savedRows';
import { SavedTileRow } from './SavedTileRow';

/** The padding that keeps the content of a list with screen margins clear of the A–Z index. */
export const INDEX_CLEARANCE = ALPHABET_INDEX_WIDTH - spacing.screenMargin;

function SavedBrandHeader({ brand }: { brand: SavedBrand }) {
  return (
    <View style={styles.header}>
      <BrandLogo brandId={brand.brandId} size={28} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.name}>
          {brand.brandName}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {formatNumber(brand.spotCount)} saved
        </Text>
      </View>
    </View>
  );
}

export const SavedListRow = memo(function SavedListRow({ row }: { row: SavedRow }) {
  return (
    <View style={styles.row}>
      {row.type === 'savedBrand' ? (
        <SavedBrandHeader brand={row.brand} />
      ) : (
        <SavedTileRow brand={row.brand} firstSpotIndex={row.firstSpotIndex} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingRight: INDEX_CLEARANCE },
  header: { minHeight: sizes.touchTarget, marginBottom: 2, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: {
    flex: 1,
    paddingVertical: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  name: { maxWidth: '100%' },
});
