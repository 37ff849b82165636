import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SpotSummary } from '../../api/types';
import type { PagedQuery } from '../../services/usePagedQuery';
import { RecyclerList } from '../../ui/RecyclerList';
import { spacing } from '../../ui/theme';
import { ListPlaceholder } from '../ListPlaceholder';
import { usePagingProps } from '../usePagingProps';
import { SpotTile } from './SpotTile';
import { TileGridSkeleton, TileSkeleton } from './TileGridSkeleton';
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
  const nextPageSkeleton = (
    <View style={styles.fullWidth}>
      <TileGridSkeleton rowCount={1} />
    </View>
  );
  const pagingProps = usePagingProps(query, listRef, nextPageSkeleton);
  const itemCount = query.items?.length ?? 0;
  const isLastRowLoading = query.isFetchingNextPage && itemCount % TILE_COLUMN_COUNT !== 0;

  return (
    <RecyclerList
      {...listProps}
      {...pagingProps}
      numColumns={TILE_COLUMN_COUNT}
      renderItem={({ item, index }) => (
        <>
          <View style={styles.cell}>{renderTile ? renderTile(item) : <SpotTile spot={item} />}</View>
          {isLastRowLoading && index === itemCount - 1 && (
            <View style={[styles.cell, styles.adjacentCell]}>
              <TileSkeleton />
            </View>
          )}
        </>
      )}
      ListHeaderComponent={<View style={styles.fullWidth}>{header}</View>}
      ListEmptyComponent={
        <View style={[styles.fullWidth, styles.placeholder]}>
          <ListPlaceholder query={query} skeleton={<TileGridSkeleton />} emptyState={emptyState} />
        </View>
      }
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
  adjacentCell: { position: 'absolute', top: 0, left: '100%', width: '100%' },
  placeholder: { flexGrow: 1 },
  fullWidth: { paddingHorizontal: CELL_PADDING },
});
