import type { Bounds } from '@carspotting/domain/maps/mapBounds';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Schemas } from '../../api/types';

const KEY_NAME = 'discoverMap';
/** A response can exceed 100 kB, so unlimited panning would evict every other screen from the offline cache. */
const MAX_CACHED_VIEWPORTS = 5;

export function buildDiscoverMapKey(countryCode: string | undefined, bounds: Bounds): QueryKey {
  return [KEY_NAME, countryCode ?? null, bounds.join(',')];
}

function listQueriesNewestFirst(queryClient: QueryClient, queryKey: QueryKey): Query[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey });
  return queries.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
}

/** Merges the cached viewports. Of two versions of a group, the later response wins. */
export function listCachedFeatures(
  queryClient: QueryClient,
  countryCode: string | undefined,
): Schemas['DiscoverMapFeature'][] {
  const featuresById = new Map<string, Schemas['DiscoverMapFeature']>();
  for (const { queryKey } of listQueriesNewestFirst(queryClient, [KEY_NAME, countryCode ?? null])) {
    for (const feature of queryClient.getQueryData<Schemas['DiscoverMap']>(queryKey)?.features ?? []) {
      if (!featuresById.has(feature.id)) featuresById.set(feature.id, feature);
    }
  }
  return [...featuresById.values()];
}

/** Stores a preview's pins, so that the full-screen map starts with them, also offline. */
export function cachePreviewPins(
  queryClient: QueryClient,
  countryCode: string | undefined,
  { bounds, pins }: Schemas['MapPreview'],
): void {
  queryClient.setQueryData(buildDiscoverMapKey(countryCode, bounds), pins);
}

export function evictOldViewports(queryClient: QueryClient): void {
  for (const query of listQueriesNewestFirst(queryClient, [KEY_NAME]).slice(MAX_CACHED_VIEWPORTS)) {
    if (query.getObserversCount() === 0) queryClient.getQueryCache().remove(query);
  }
}
