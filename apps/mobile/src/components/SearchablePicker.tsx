import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderBar } from '../ui/HeaderBar';
import { RecyclerList } from '../ui/RecyclerList';
import { SearchField } from '../ui/SearchField';
import { TextButton } from '../ui/TextButton';
import { spacing } from '../ui/theme';

interface SearchablePickerProps<Item> {
  title: string;
  searchLabel: string;
  /** Returns the rows for the typed `query`, which is empty at first. */
  searchItems: (query: string) => Item[];
  getItemKey: (item: Item) => string;
  /** Distinguishes headings from options, so that the list recycles each among its own kind. */
  getItemType?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState?: ReactElement;
  onCancel: () => void;
}

/** The content of a type-ahead picker's `FullScreenModal`. */
export function SearchablePicker<Item>(props: SearchablePickerProps<Item>) {
  const { searchItems, renderItem } = props;
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const items = useMemo(() => searchItems(query), [searchItems, query]);
  return (
    <>
      <HeaderBar
        title={props.title}
        leading={<TextButton label="Cancel" variant="body" color="text" onPress={props.onCancel} />}
      />
      <SearchField label={props.searchLabel} value={query} onChangeText={setQuery} style={styles.searchField} />
      <KeyboardAvoidingView behavior="padding" style={styles.list}>
        <RecyclerList
          data={items}
          keyExtractor={props.getItemKey}
          getItemType={props.getItemType}
          renderItem={({ item }) => renderItem(item)}
          ListEmptyComponent={props.emptyState}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: spacing.screenMargin, paddingBottom: insets.bottom + 12 }}
        />
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.screenMargin, marginBottom: 8 },
  list: { flex: 1 },
});
