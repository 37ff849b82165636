import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { getData } from '../../../api/apiClient';
import { TILE_MAX_FONT_SCALE, useTileNameFontScale } from '../../../components/tiles/PhotoTile';
import { SpotTile } from '../../../components/tiles/SpotTile';
import { TILE_COLUMN_COUNT, TileRow } from '../../../components/tiles/TileRow';
import { useCanFitWideTile } from '../../../components/tiles/useCanFitWideTile';
import { savedQueryKeys } from '../../../services/reactions/savedSpots';
import { useApi } from '../../../services/ServicesContext';
import { usePagedQuery } from '../../../services/usePagedQuery';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { createStylesHook, radii } from '../../../ui/theme';
import type { SavedBrand } from './savedRows';

interface PendingTileProps {
  isWide: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** Has the height of a loaded tile, so that rows keep their offsets while spots arrive. */
function PendingTile({ isWide, hasFailed, onRetry }: PendingTileProps) {
  const styles = useStyles();
  const nameFontScale = useTileNameFontScale();
  const retryButton = hasFailed && (
    <TextButton label="Retry" icon={RotateCw} variant="captionStrong" onPress={onRetry} />
  );
  if (isWide) {
    return (
      <View style={[styles.frame, styles.wideFrame]}>
        {hasFailed && (
          <Text variant="tileTitle" color="textSecondary" align="center">
            Couldn’t load
          </Text>
        )}
        {retryButton}
      </View>
    );
  }
  return (
    <View>
      <View style={styles.frame}>{retryButton}</View>
      <Text variant="tileTitle" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={nameFontScale}>
        {hasFailed ? 'Couldn’t load' : '\u00a0'}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}>
        {'\u00a0'}
      </Text>
    </View>
  );
}

/** One row of a brand's saved spots. The rows of a brand share a query, and each requests the pages that it needs. */
export function SavedTileRow({ brand, firstSpotIndex }: { brand: SavedBrand; firstSpotIndex: number }) {
  const { brandId, spotCount } = brand;
  const isOnlyTile = spotCount === 1;
  const isWide = useCanFitWideTile() && isOnlyTile;
  const api = useApi();
  const spots = usePagedQuery(
    savedQueryKeys.brandSpots(brandId),
    (cursor) => getData(api.GET('/v1/me/saved', { params: { query: { brandId, cursor } } })),
    { enabled: brand.spots === undefined },
  );
  const loadedCount = spots.items?.length ?? 0;
  const isBeyondLoadedPages = !brand.spots && spots.hasNextPage && loadedCount < firstSpotIndex + TILE_COLUMN_COUNT;
  const shouldFetchPage = isBeyondLoadedPages && !spots.isFetchingNextPage && !spots.error;
  const fetchNextPage = useEffectEvent(spots.fetchNextPage);

  useEffect(() => {
    if (shouldFetchPage) fetchNextPage();
  }, [shouldFetchPage, brandId, loadedCount]);

  function renderTile(spotIndex: number): ReactNode {
    const spot = (brand.spots ?? spots.items)?.[spotIndex];
    if (spot)
      return (
        <SpotTile isBrandHidden isWide={isWide} spot={spot} caption={`@${spot.ownerHandle}`} captionLineCount={1} />
      );
    const isListComplete = spots.items !== undefined && !spots.hasNextPage && !spots.error;
    if (spotIndex >= spotCount || isListComplete) return null;
    return (
      <PendingTile
        isWide={isWide}
        hasFailed={spots.error !== null}
        onRetry={spots.hasNextPage ? spots.fetchNextPage : spots.refresh}
      />
    );
  }

  return (
    <TileRow isWide={isOnlyTile}>
      {renderTile(firstSpotIndex)}
      {renderTile(firstSpotIndex + 1)}
    </TileRow>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    marginBottom: 7,
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
  wideFrame: { aspectRatio: THUMBNAIL_ASPECT_RATIO * TILE_COLUMN_COUNT, marginBottom: 0 },
}));
