import { listBrands, type CatalogBrand } from '@carspotting/domain/catalog/catalog';
import type { FlashListRef } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ALPHABET_INDEX_WIDTH, AlphabetIndex } from '../../components/AlphabetIndex';
import { BackHeader } from '../../components/BackHeader';
import { RetryState } from '../../components/RetryState';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../services/ServicesContext';
import { useRefresh } from '../../services/useRefresh';
import { formatSpotCount } from '../../ui/formatting';
import { RecyclerList } from '../../ui/RecyclerList';
import { RefreshControl } from '../../ui/RefreshControl';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { BrandRow, BrandRowsSkeleton } from './BrandRow';
import { buildBrandsQuery } from './categoryQueries';
import { NoSpotsState } from './NoSpotsState';

const SCOPE_SEGMENTS = [
  { value: 'spotted', label: 'Spotted' },
  { value: 'all', label: 'All brands' },
] as const;

/** A section's letter, or a brand. */
type DirectoryRow = string | CatalogBrand;

function buildDirectoryRows(brands: CatalogBrand[]): DirectoryRow[] {
  return brands.flatMap((brand, index) =>
    brand.letter === brands[index - 1]?.letter ? [brand] : [brand.letter, brand],
  );
}

export function BrandsScreen({ navigation }: RootScreenProps<'Brands'>) {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<DirectoryRow>>(null);
  const { data, error, refetch } = useQuery(buildBrandsQuery(useApi()));
  const { refresh, isRefreshing } = useRefresh(refetch);
  const [scope, setScope] = useState<'spotted' | 'all'>('spotted');
  const countsByBrandId = useMemo(() => new Map(data?.items.map((item) => [item.brandId, item])), [data]);
  const rows = useMemo(
    () => buildDirectoryRows(listBrands().filter((brand) => scope === 'all' || countsByBrandId.has(brand.id))),
    [scope, countsByBrandId],
  );
  const letters = rows.filter((row) => typeof row === 'string');

  function renderRow(row: DirectoryRow, index: number): ReactElement {
    if (typeof row === 'string') {
      return (
        <Text role="heading" variant="heading" style={styles.letter}>
          {row}
        </Text>
      );
    }
    const count = countsByBrandId.get(row.id);
    return (
      <BrandRow
        brand={row}
        isFirst={typeof rows[index - 1] === 'string'}
        isLast={typeof rows[index + 1] !== 'object'}
        countText={count && formatSpotCount(count)}
        onPress={() => navigation.navigate('Brand', { brandId: row.id })}
      />
    );
  }

  function renderPlaceholder(): ReactElement {
    if (data) return <NoSpotsState message="Add a spot, and put its brand on the list." />;
    if (error) return <RetryState title="Couldn’t load the brands" error={error} onRetry={refetch} />;
    return <BrandRowsSkeleton />;
  }

  return (
    <Screen>
      <BackHeader title="Brands A–Z" />
      <View style={styles.scope}>
        <SegmentedControl segments={SCOPE_SEGMENTS} value={scope} onChange={setScope} />
      </View>
      <View style={styles.content}>
        <RecyclerList
          key={scope}
          ref={listRef}
          data={rows}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
          getItemType={(row) => typeof row}
          renderItem={({ item, index }) => renderRow(item, index)}
          ListEmptyComponent={renderPlaceholder()}
          refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{
            flexGrow: rows.length > 0 ? 0 : 1,
            paddingLeft: spacing.screenMargin,
            paddingRight: rows.length > 0 ? ALPHABET_INDEX_WIDTH : spacing.screenMargin,
            paddingBottom: insets.bottom,
          }}
        />
        {letters.length > 0 && (
          <AlphabetIndex
            letters={letters}
            onSelectLetter={(letter) => void listRef.current?.scrollToIndex({ index: rows.indexOf(letter) })}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: spacing.screenMargin, paddingBottom: 4 },
  content: { flex: 1 },
  letter: { paddingTop: 14, paddingBottom: 4, paddingLeft: 2 },
});
