import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackHeader } from '../../components/BackHeader';
import { CountryFlag } from '../../components/CountryFlag';
import { RetryState } from '../../components/RetryState';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../services/ServicesContext';
import { useRefresh } from '../../services/useRefresh';
import { formatSpotCount } from '../../ui/formatting';
import { RefreshControl } from '../../ui/RefreshControl';
import { spacing } from '../../ui/theme';
import { buildCountriesQuery } from './categoryQueries';
import { CategoryRow, CategoryRowsSkeleton } from './CategoryRow';
import { NoSpotsState } from './NoSpotsState';

export function CountriesScreen({ navigation }: RootScreenProps<'Countries'>) {
  const insets = useSafeAreaInsets();
  const { data, error, refetch } = useQuery(buildCountriesQuery(useApi()));
  const { refresh, isRefreshing } = useRefresh(refetch);

  function renderPlaceholder(): ReactElement {
    if (data) return <NoSpotsState message="Add a spot with a location, and put your country on the list." />;
    if (error) return <RetryState title="Couldn’t load the countries" error={error} onRetry={refetch} />;
    return <CategoryRowsSkeleton />;
  }

  return (
    <Screen>
      <BackHeader title="Countries" />
      <FlashList
        data={data?.items}
        keyExtractor={(country) => country.countryCode}
        renderItem={({ item: country }) => (
          <CategoryRow
            name={country.name}
            emblem={<CountryFlag countryCode={country.countryCode} height={26} />}
            countText={formatSpotCount(country)}
            onPress={() => navigation.navigate('Country', { countryCode: country.countryCode })}
          />
        )}
        ListEmptyComponent={renderPlaceholder()}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        contentContainerStyle={{
          flexGrow: data?.items.length ? 0 : 1,
          paddingHorizontal: spacing.screenMargin,
          paddingBottom: insets.bottom,
        }}
      />
    </Screen>
  );
}
