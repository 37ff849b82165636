import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackHeader } from '../../components/BackHeader';
import { RetryState } from '../../components/RetryState';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../services/ServicesContext';
import { useMe } from '../../services/session/sessionHooks';
import { useRefresh } from '../../services/useRefresh';
import { RecyclerList } from '../../ui/RecyclerList';
import { RefreshControl } from '../../ui/RefreshControl';
import { SectionHeading } from '../../ui/SectionHeading';
import { spacing } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useTextScaledWidth';
import { buildCountriesQuery } from './categoryQueries';
import { CountryCard, CountryCardsSkeleton } from './CountryCard';
import { HomeCountryCard } from './HomeCountryCard';
import { NoSpotsState } from './NoSpotsState';

const CELL_PADDING = spacing.gridGap / 2;

/** The viewer's country when it has spots, and then the others in alphabetical order. */
export function CountriesScreen({ navigation }: RootScreenProps<'Countries'>) {
  const insets = useSafeAreaInsets();
  const columnCount = useHasLargeText() ? 1 : 2;
  const homeCountryCode = useMe().data?.country;
  const { data, error, refetch } = useQuery(buildCountriesQuery(useApi()));
  const { refresh, isRefreshing } = useRefresh(refetch);
  const countries = data?.items ?? [];
  const homeCountry = countries.find(({ countryCode }) => countryCode === homeCountryCode);
  const otherCountries = countries.filter((country) => country !== homeCountry);

  function openCountry({ countryCode }: { countryCode: string }): void {
    navigation.navigate('Country', { countryCode });
  }

  function renderPlaceholder(): ReactNode {
    if (homeCountry) return null;
    if (data) return <NoSpotsState message="Add a spot with a location, and put your country on the list." />;
    if (error) return <RetryState title="Couldn’t load the countries" error={error} onRetry={refetch} />;
    return <CountryCardsSkeleton isWide={columnCount === 1} />;
  }

  const header = homeCountry && (
    <View style={styles.header}>
      <HomeCountryCard country={homeCountry} onPress={() => openCountry(homeCountry)} />
      {otherCountries.length > 0 && <SectionHeading title="Around the world" />}
    </View>
  );

  return (
    <Screen>
      <BackHeader title="Countries" />
      <RecyclerList
        key={columnCount}
        data={otherCountries}
        numColumns={columnCount}
        keyExtractor={(country) => country.countryCode}
        renderItem={({ item: country }) => (
          <View style={styles.cell}>
            <CountryCard country={country} isWide={columnCount === 1} onPress={() => openCountry(country)} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<View style={styles.placeholder}>{renderPlaceholder()}</View>}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          flexGrow: countries.length > 0 ? 0 : 1,
          paddingHorizontal: spacing.screenMargin - CELL_PADDING,
          paddingBottom: insets.bottom,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CELL_PADDING, paddingBottom: 2, gap: 14 },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: spacing.gridGap },
  placeholder: { flexGrow: 1, paddingHorizontal: CELL_PADDING },
});
