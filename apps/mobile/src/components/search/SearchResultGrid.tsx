import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { SpotSummary } from '../../api/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSpotSearch, type SearchFilters } from '../../services/search/useSpotSearch';
import { SpotGrid } from '../tiles/SpotGrid';
import { SpotTile } from '../tiles/SpotTile';
import { LargeSpotTile, LargeSpotTileSkeleton } from './LargeSpotTile';

interface SearchResultGridProps extends Pick<FlashListProps<SpotSummary>, 'onScroll'> {
  /** Must be stable: a new object scrolls the grid to its top. */
  filters: SearchFilters;
  header?: ReactNode;
  /** Drawn below `header`, except above an error: on a small phone, it would push Retry off the screen. */
  suggestions?: ReactNode;
  emptyState: ReactNode;
  hasLargeFirstTile?: boolean;
  /** Also called on pull to refresh, for the data of `header`. */
  onRefresh?: () => void;
}

/** The spots that match `filters`. A tile opens the pager over the same results. */
export function SearchResultGrid(props: SearchResultGridProps) {
  const { filters, header, suggestions, emptyState, hasLargeFirstTile, onRefresh, onScroll } = props;
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<SpotSummary>>(null);
  const results = useSpotSearch(filters);
  const hasLoadFailed = !results.items && results.error !== null;
  const largeSpot = hasLargeFirstTile ? results.items?.[0] : undefined;
  const items = useMemo(() => (largeSpot ? results.items?.slice(1) : results.items), [largeSpot, results.items]);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);

  const openSpot = useCallback(
    (spot: SpotSummary) => {
      Keyboard.dismiss();
      navigation.push('SpotPager', { spotId: spot.id, filters });
    },
    [navigation, filters],
  );

  function refreshResults(): void {
    results.refresh();
    onRefresh?.();
  }

  return (
    <SpotGrid
      listRef={listRef}
      onScroll={onScroll}
      query={{ ...results, items, refresh: refreshResults }}
      header={
        <>
          {header}
          {!hasLoadFailed && suggestions}
          {largeSpot && <LargeSpotTile spot={largeSpot} onPress={openSpot} />}
          {hasLargeFirstTile && !results.items && !results.error && <LargeSpotTileSkeleton />}
        </>
      }
      emptyState={largeSpot ? null : emptyState}
      renderTile={(spot) => <SpotTile spot={spot} onPress={openSpot} />}
    />
  );
}
