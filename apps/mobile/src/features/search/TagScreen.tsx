import Hash from 'lucide-react-native/icons/hash';
import { useMemo } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import { SearchResultGrid } from '../../components/search/SearchResultGrid';
import type { RootScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';

/** The search for a tapped tag. It is a screen of its own, so that Back returns to the spot and the tab is unchanged. */
export function TagScreen({ route, navigation }: RootScreenProps<'Tag'>) {
  const query = `#${route.params.tag}`;
  const filters = useMemo(() => ({ query }), [query]);
  return (
    <Screen>
      <BackHeader title={query} />
      <SearchResultGrid
        filters={filters}
        hasLargeFirstTile
        emptyState={
          <EmptyState
            icon={Hash}
            title="No spots match"
            message="No public spot has this tag yet."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
