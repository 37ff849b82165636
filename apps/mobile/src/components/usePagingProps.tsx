import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode, type RefObject } from 'react';
import type { PagedQuery } from '../services/usePagedQuery';
import { RefreshControl } from '../ui/RefreshControl';
import { NextPageFooter } from './NextPageFooter';

type PagingProps<Item> = Omit<FlashListProps<Item>, 'renderItem'> & { ref: RefObject<FlashListRef<Item> | null> };

/** Returns the `RecyclerList` props that page and refresh `query`. A press on the active tab scrolls to the top. */
export function usePagingProps<Item extends { id: string }>(
  query: PagedQuery<Item>,
  listRef?: RefObject<FlashListRef<Item> | null>,
  nextPageSkeleton?: ReactNode,
): PagingProps<Item> {
  const ownListRef = useRef<FlashListRef<Item>>(null);
  const ref = listRef ?? ownListRef;
  useScrollToTop(ref);

  return {
    ref,
    data: query.items,
    keyExtractor: (item) => item.id,
    ListFooterComponent: (
      <NextPageFooter
        isFetching={query.isFetchingNextPage}
        hasFailed={query.isFetchNextPageError}
        skeleton={nextPageSkeleton}
        onRetry={query.fetchNextPage}
      />
    ),
    onEndReached: query.fetchNextPage,
    onEndReachedThreshold: 1.5,
    refreshControl: <RefreshControl refreshing={query.isRefreshing} onRefresh={query.refresh} />,
    maintainVisibleContentPosition: { disabled: true },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
  };
}
