import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { SpotSummary } from '../../../api/types';
import { SpotGrid } from '../../../components/tiles/SpotGrid';
import { SpotTile } from '../../../components/tiles/SpotTile';
import { useSpotSearch } from '../../../services/search/useSpotSearch';
import { EmptyState } from '../../../ui/EmptyState';
import { HeaderBar } from '../../../ui/HeaderBar';
import { SearchField } from '../../../ui/SearchField';
import { TextButton } from '../../../ui/TextButton';
import { spacing } from '../../../ui/theme';
import { useDebouncedValue } from '../../../ui/useDebouncedValue';

interface PollSpotPickerProps {
  /** The spot on the poll's other side. */
  excludedSpotId: string | undefined;
  onSelect: (spot: SpotSummary) => void;
  onCancel: () => void;
}

/** The content of a `FullScreenModal`. Without a search text it lists the newest spots. */
export function PollSpotPicker({ excludedSpotId, onSelect, onCancel }: PollSpotPickerProps) {
  const [searchText, setSearchText] = useState('');
  const search = useSpotSearch({ query: useDebouncedValue(searchText.trim()) || undefined });
  return (
    <>
      <HeaderBar
        title="Choose a car"
        leading={<TextButton label="Cancel" variant="body" color="text" onPress={onCancel} />}
      />
      <SearchField label="Search spots" value={searchText} onChangeText={setSearchText} style={styles.searchField} />
      <SpotGrid
        query={{ ...search, items: search.items?.filter(({ id }) => id !== excludedSpotId) }}
        renderTile={(spot) => <SpotTile spot={spot} caption={`@${spot.ownerHandle}`} onPress={onSelect} />}
        emptyState={<EmptyState icon={SearchX} title="No spots found" message="Try another brand, model or tag." />}
      />
    </>
  );
}

const styles = StyleSheet.create({ searchField: { marginHorizontal: spacing.screenMargin, marginBottom: 12 } });
