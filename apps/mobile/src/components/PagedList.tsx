import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PagedQuery } from '../services/usePagedQuery';
import { RecyclerList } from '../ui/RecyclerList';
import { spacing } from '../ui/theme';
import { ListPlaceholder } from './ListPlaceholder';
import { usePagingProps } from './usePagingProps';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  skeleton: ReactNode;
  emptyState: ReactNode;
  /** Scrolls with the list, in every state. */
  header?: ReactNode;
  /** False for rows that reach the edges of the screen. */
  hasScreenMargin?: boolean;
  /** Set when a bar below the list handles the keyboard and the bottom inset. */
  isAboveBottomBar?: boolean;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** A paged one-column list with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, renderItem, skeleton, emptyState, header, hasScreenMargin = true, isAboveBottomBar = false } = props;
  const insets = useSafeAreaInsets();
  const pagingProps = usePagingProps(query, props.listRef);

  return (
    <RecyclerList
      {...pagingProps}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={<View>{header}</View>}
      ListEmptyComponent={
        <View style={styles.placeholder}>
          <ListPlaceholder query={query} skeleton={skeleton} emptyState={emptyState} />
        </View>
      }
      automaticallyAdjustKeyboardInsets={!isAboveBottomBar}
      contentContainerStyle={{
        flexGrow: query.items?.length ? 0 : 1,
        paddingHorizontal: hasScreenMargin ? spacing.screenMargin : 0,
        paddingBottom: isAboveBottomBar ? spacing.screenMargin : insets.bottom,
      }}
    />
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1 } });
