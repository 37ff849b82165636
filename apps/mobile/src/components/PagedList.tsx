import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isNotFoundError } from '../api/apiError';
import type { PagedQuery } from '../services/usePagedQuery';
import { RefreshControl } from '../ui/RefreshControl';
import { spacing } from '../ui/theme';
import { NextPageFooter } from './NextPageFooter';
import { NotAvailableState } from './NotAvailableState';
import { RetryState } from './RetryState';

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
  const ownListRef = useRef<FlashListRef<Item>>(null);
  const listRef = props.listRef ?? ownListRef;
  useScrollToTop(listRef);

  function renderPlaceholder(): ReactNode {
    if (query.items) return emptyState;
    if (isNotFoundError(query.error)) return <NotAvailableState subject="page" />;
    return query.error ? <RetryState error={query.error} onRetry={query.refresh} /> : skeleton;
  }

  return (
    <FlashList
      ref={listRef}
      data={query.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={<View>{header}</View>}
      ListEmptyComponent={<View style={styles.placeholder}>{renderPlaceholder()}</View>}
      ListFooterComponent={
        <NextPageFooter
          isFetching={query.isFetchingNextPage}
          hasFailed={query.isFetchNextPageError}
          onRetry={query.fetchNextPage}
        />
      }
      onEndReached={query.fetchNextPage}
      onEndReachedThreshold={1.5}
      refreshControl={<RefreshControl refreshing={query.isRefreshing} onRefresh={query.refresh} />}
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets={!isAboveBottomBar}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: query.items?.length ? 0 : 1,
        paddingHorizontal: hasScreenMargin ? spacing.screenMargin : 0,
        paddingBottom: isAboveBottomBar ? spacing.screenMargin : insets.bottom,
      }}
    />
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1 } });
