import CarFront from 'lucide-react-native/icons/car-front';
import SearchX from 'lucide-react-native/icons/search-x';
import { AddSpotEmptyState } from '../../components/AddSpotEmptyState';
import type { SearchFilters } from '../../services/search/useSpotSearch';
import { EmptyState } from '../../ui/EmptyState';

interface NoResultsStateProps {
  filters: SearchFilters;
  onClearFilters: () => void;
  onSearchSpotters: () => void;
}

export function NoResultsState({ filters, onClearFilters, onSearchSpotters }: NoResultsStateProps) {
  if (filters.brandId) {
    return (
      <EmptyState
        icon={SearchX}
        title="No spots match"
        message="Nobody has shared one of these yet."
        action={{ label: 'Show all brands', onPress: onClearFilters }}
      />
    );
  }
  if (filters.query) {
    return (
      <EmptyState
        icon={SearchX}
        title="No spots match"
        message="Try a brand, a model or a tag. Or were you looking for a person?"
        action={{ label: 'Search spotters', onPress: onSearchSpotters }}
      />
    );
  }
  return <AddSpotEmptyState icon={CarFront} title="Be the first" message="Every public spot ends up here." />;
}
