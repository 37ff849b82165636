import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { RootScreenProps } from '../../../navigation/routes';
import { useSpotSearch } from '../../../services/search/useSpotSearch';
import { useAdapters } from '../../../services/ServicesContext';
import { createStylesHook } from '../../../ui/theme';
import { SpotDetailPage } from '../SpotDetailScreen';
import { PageRoleContext } from './pageRole';
import { PagerControls } from './PagerControls';
import { usePageSwipe } from './usePageSwipe';
import { useResultIds } from './useResultIds';

/** The next results are requested when this many remain. */
const PREFETCH_DISTANCE = 5;

interface PageFrameProps {
  index: number;
  position: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

function PageFrame({ index, position, isCurrent, children }: PageFrameProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * width }] }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, offsetStyle]}>
      <PageRoleContext value={isCurrent ? 'current' : 'adjacent'}>{children}</PageRoleContext>
    </Animated.View>
  );
}

/** Spot Detail for each result of a search. Only the shown page and its two neighbours are mounted. */
export function SpotPagerScreen({ route: { params }, navigation }: RootScreenProps<'SpotPager'>) {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const pageWidth = useWindowDimensions().width;
  // The grid below shares this query. A refetch on mount could add spots above its scroll offset.
  const results = useSpotSearch(params.filters, { staleTime: Infinity });
  const spotIds = useResultIds(params.spotId, results.items);
  const pageCount = spotIds.length;
  const pageIndex = spotIds.indexOf(params.spotId);

  // A refetch replaces the outcome of a next-page request, so any error offers Retry and its end resumes prefetching.
  const hasError = results.error !== null;
  const fetchNextPage = useEffectEvent(results.fetchNextPage);
  useEffect(() => {
    if (!hasError && pageCount - pageIndex <= PREFETCH_DISTANCE) fetchNextPage();
  }, [hasError, pageCount, pageIndex]);

  function selectPage(index: number): void {
    if (index >= pageCount) return results.fetchNextPage();
    if (index < 0) return;
    haptics.playFeedback('selection');
    navigation.setParams({ spotId: spotIds[index] });
  }

  const { gesture, position } = usePageSwipe({ pageIndex, pageCount, pageWidth, onSwipe: selectPage });
  const firstIndex = Math.max(pageIndex - 1, 0);
  const hasFailed = hasError && !results.isFetchingNextPage;
  const nextPageStatus = hasFailed ? 'failed' : 'pending';

  return (
    <View style={styles.screen}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.screen}>
          {spotIds.slice(firstIndex, pageIndex + 2).map((spotId, offset) => (
            <PageFrame
              key={spotId}
              index={firstIndex + offset}
              position={position}
              isCurrent={firstIndex + offset === pageIndex}
            >
              <SpotDetailPage spotId={spotId} />
            </PageFrame>
          ))}
        </View>
      </GestureDetector>
      {pageCount > 1 && (
        <PagerControls
          pageIndex={pageIndex}
          pageCount={pageCount}
          nextPageStatus={results.hasNextPage ? nextPageStatus : 'none'}
          onSelectPage={selectPage}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  page: { position: 'absolute', inset: 0 },
}));
