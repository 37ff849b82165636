import { getCountryName } from '@carspotting/domain/countries';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { CountryFlag } from '../../components/CountryFlag';
import { MapPreview } from '../../components/map/MapPreview';
import { Screen } from '../../components/Screen';
import { SearchResultGrid } from '../../components/search/SearchResultGrid';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../services/ServicesContext';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii } from '../../ui/theme';
import { CategoryHeading } from './CategoryHeading';
import { buildCountryQuery } from './categoryQueries';
import { NoSpotsState } from './NoSpotsState';
import { useScrolledTitle } from './useScrolledTitle';

const MAP_HEIGHT = 220;

export function CountryScreen({ route }: RootScreenProps<'Country'>) {
  const { countryCode } = route.params;
  const { data: country, isPending, refetch } = useQuery(buildCountryQuery(useApi(), countryCode));
  const filters = useMemo(() => ({ countryCode }), [countryCode]);
  const { title, handleScroll } = useScrolledTitle('Country', getCountryName(countryCode));

  const header = (
    <View style={styles.header}>
      <CategoryHeading
        title={getCountryName(countryCode)}
        emblem={<CountryFlag countryCode={countryCode} height={38} />}
        count={country}
      />
      {country?.map && <MapPreview preview={country.map} height={MAP_HEIGHT} countryCode={countryCode} />}
      {isPending && (
        <Skeleton>
          <SkeletonBlock height={MAP_HEIGHT} radius={radii.panel} />
        </Skeleton>
      )}
    </View>
  );

  return (
    <Screen>
      <BackHeader title={title} />
      <SearchResultGrid
        filters={filters}
        header={header}
        emptyState={<NoSpotsState message="Seen something good here? Be the first to share it." />}
        onRefresh={refetch}
        onScroll={handleScroll}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 16, gap: 14 } });
