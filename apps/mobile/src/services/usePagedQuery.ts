import { keepPreviousData, useInfiniteQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '../api/types';
import { keepFirstPages } from './cache/infiniteData';
import { useRefresh, type Refresh } from './useRefresh';

export interface PagedQueryOptions {
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  /** After a change of the key, returns the earlier items until the new ones arrive. */
  keepsPreviousItems?: boolean;
}

export interface PagedQuery<Item> extends Refresh {
  /** Undefined until the first page has arrived or was found in the cache. */
  items: Item[] | undefined;
  error: Error | null;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  /** Does nothing on the last page, so it can be passed to `onEndReached`. */
  fetchNextPage: () => void;
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  { keepsPreviousItems, ...options }: PagedQueryOptions = {},
): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const { data, error, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage, refetch } =
    useInfiniteQuery({
      ...options,
      queryKey,
      placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
      queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
    });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  // A refetch requests every loaded page in turn, and a refresh starts at the top of the list.
  const refresh = useRefresh(() => {
    queryClient.setQueryData(queryKey, keepFirstPages);
    return refetch();
  });

  async function fetchPageAfterRefetch(): Promise<void> {
    // Joins a running refetch instead of cancelling it, then requests the page.
    const isRefetching = queryClient.isFetching({ queryKey, exact: true }) > 0;
    if (isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    ...refresh,
    items,
    error,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage() {
      if (hasNextPage && !isFetchingNextPage) void fetchPageAfterRefetch();
    },
  };
}
