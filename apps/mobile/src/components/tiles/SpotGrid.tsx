import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isNotFoundError } from '../../api/apiError';
import type { SpotSummary } from '../../api/types';
import type { PagedQuery } from '../../services/usePagedQuery';
import { RefreshControl } from '../../ui/RefreshControl';
import { spacing } from '../../ui/theme';
import { NextPageFooter } from '../NextPageFooter';
import { NotAvailableState } from '../NotAvailableState';
import { RetryState } from '../RetryState';
import { SpotTile } from './SpotTile';
import { TileGridSkeleton } from './TileGridSkeleton';
import { TILE_COLUMN_COUNT, TILE_ROW_GAP } from './TileRow';

const CELL_PADDING = spacing.gridGap / 2;

interface SpotGridProps<Item> extends Pick<FlashListProps<Item>, 'onScroll' | 'onLoad'> {
  query: PagedQuery<Item>;
  emptyState: ReactNode;
  /** Scrolls with the grid, inside the screen margins, in every state. */
  header?: ReactNode;
  /** Defaults to a plain `SpotTile`. */
  renderTile?: (spot: Item) => ReactElement;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** A paged two-column grid of spots with its loading, empty and error states. */
export function SpotGrid<Item extends SpotSummary>(props: SpotGridProps<Item>) {
  const { query, emptyState, header, renderTile, listRef, ...listProps } = props;
  const insets = useSafeAreaInsets();
  const ownListRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef ?? ownListRef);

  function renderPlaceholder(): ReactNode {
    if (query.items) return emptyState;
    if (isNotFoundError(query.error)) return <NotAvailableState subject="page" />;
    return query.error ? <RetryState error={query.error} onRetry={query.refresh} /> : <TileGridSkeleton />;
  }

  return (
    <FlashList
      {...listProps}
      ref={listRef ?? ownListRef}
      data={query.items}
      numColumns={TILE_COLUMN_COUNT}
      keyExtractor={(spot) => spot.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>{renderTile ? renderTile(item) : <SpotTile spot={item} />}</View>
      )}
      ListHeaderComponent={<View style={styles.fullWidth}>{header}</View>}
      ListEmptyComponent={<View style={[styles.fullWidth, styles.placeholder]}>{renderPlaceholder()}</View>}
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
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: query.items?.length ? 0 : 1,
        paddingHorizontal: spacing.screenMargin - CELL_PADDING,
        paddingBottom: insets.bottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: TILE_ROW_GAP },
  placeholder: { flexGrow: 1 },
  fullWidth: { paddingHorizontal: CELL_PADDING },
});
