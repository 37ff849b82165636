import { getBrandName } from '@carspotting/domain/catalog/catalog';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { BrandLogo } from '../../components/BrandLogo';
import { Screen } from '../../components/Screen';
import { SearchResultGrid } from '../../components/search/SearchResultGrid';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../services/ServicesContext';
import { Chip } from '../../ui/Chip';
import { formatSpotCount } from '../../ui/formatting';
import { ScrollingRow } from '../../ui/ScrollingRow';
import { CategoryHeading } from './CategoryHeading';
import { buildBrandQuery } from './categoryQueries';
import { NoSpotsState } from './NoSpotsState';
import { useScrolledTitle } from './useScrolledTitle';

export function BrandScreen({ route }: RootScreenProps<'Brand'>) {
  const { brandId } = route.params;
  const { data: brand, refetch } = useQuery(buildBrandQuery(useApi(), brandId));
  const [modelName, setModelName] = useState<string>();
  const filters = useMemo(() => ({ brandId, modelName }), [brandId, modelName]);
  const { title, handleScroll } = useScrolledTitle('Brand', getBrandName(brandId));

  const header = (
    <View style={styles.header}>
      <CategoryHeading title={getBrandName(brandId)} emblem={<BrandLogo brandId={brandId} size={56} />} count={brand} />
      {brand && (brand.models.length > 0 || modelName !== undefined) && (
        <ScrollingRow>
          <Chip label="All models" isSelected={modelName === undefined} onPress={() => setModelName(undefined)} />
          {brand.models.map((model) => (
            <Chip
              key={model.modelName}
              label={`${model.modelName} · ${model.spotCount}${model.isCountCapped ? '+' : ''}`}
              accessibilityLabel={`${model.modelName}, ${formatSpotCount(model)}`}
              isSelected={model.modelName === modelName}
              onPress={() => setModelName(model.modelName)}
            />
          ))}
        </ScrollingRow>
      )}
    </View>
  );

  return (
    <Screen>
      <BackHeader title={title} />
      <SearchResultGrid
        filters={filters}
        header={header}
        hasLargeFirstTile
        emptyState={<NoSpotsState message="Seen one? Be the first to share it." />}
        onRefresh={refetch}
        onScroll={handleScroll}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 12, gap: 10 } });
