import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { UserSearchResults } from '../../components/people/UserSearchResults';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/search/SearchBox';
import { SearchResultGrid } from '../../components/search/SearchResultGrid';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';
import { TitleHeader } from '../../ui/TitleHeader';
import { FilterChips, type CarFilter } from './FilterChips';
import { NoResultsState } from './NoResultsState';
import { PopularBrands } from './PopularBrands';

const SCOPE_SEGMENTS = [
  { value: 'cars', label: 'Cars' },
  { value: 'spotters', label: 'Spotters' },
] as const;

/** The tab stays mounted, which keeps its text, filters and scroll offset for the session. */
export function SearchScreen() {
  const [query, setQuery] = useState('');
  const [carFilter, setCarFilter] = useState<CarFilter>({});
  const [scope, setScope] = useState<'cars' | 'spotters'>('cars');
  const filters = useMemo(() => ({ ...carFilter, query: query || undefined }), [carFilter, query]);

  const applyQuery = useCallback((newQuery: string) => {
    setQuery(newQuery);
    if (newQuery.startsWith('@')) setScope('spotters');
    if (newQuery === '' || newQuery.startsWith('#')) setScope('cars');
  }, []);

  const header = (
    <View style={styles.header}>
      <FilterChips filter={carFilter} onChange={setCarFilter} />
    </View>
  );
  const suggestions = query === '' && (
    <View style={styles.suggestions}>
      <PopularBrands selectedBrandId={carFilter.brandId} onSelect={(brandId) => setCarFilter({ brandId })} />
    </View>
  );

  return (
    <Screen>
      <TitleHeader title="Search" />
      <View style={styles.controls}>
        <SearchBox label="Cars, tags and spotters" onSearch={applyQuery} />
        {query !== '' && <SegmentedControl segments={SCOPE_SEGMENTS} value={scope} onChange={setScope} />}
      </View>
      {scope === 'spotters' ? (
        <UserSearchResults searchText={query} />
      ) : (
        <SearchResultGrid
          filters={filters}
          header={header}
          suggestions={suggestions}
          hasLargeFirstTile
          emptyState={
            <NoResultsState
              filters={filters}
              onClearFilters={() => setCarFilter({})}
              onSearchSpotters={() => setScope('spotters')}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screenMargin, paddingBottom: 6, gap: 8 },
  header: { paddingBottom: 8 },
  suggestions: { paddingBottom: 14 },
});
