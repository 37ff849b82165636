import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../api/apiClient';
import type { Spot, SpotSummary } from '../../api/types';
import { listSpotSummaries } from '../cache/cachedObjects';
import { buildGarageQuery, buildMeQuery, queryKeys } from '../cache/sharedQueries';

export interface SpotCacheContext {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
}

/** Returns the spot's summary from any cached list, so that a detail screen can draw before its request ends. */
export function findCachedSpotSummary(queryClient: QueryClient, spotId: string): SpotSummary | undefined {
  for (const query of queryClient.getQueryCache().getAll()) {
    const summary = listSpotSummaries(query.state.data).find(({ id }) => id === spotId);
    if (summary) return summary;
  }
  return undefined;
}

/** Stores a spot that a write returned. A read that started before the write is cancelled. */
export async function cacheSpot(queryClient: QueryClient, spot: Spot): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeys.spot(spot.id), exact: true });
  queryClient.setQueryData(queryKeys.spot(spot.id), spot);
}

/**
 * Invalidates every query, since any list can hold the viewer's spots. Resolves when the viewer's garage and HP are
 * current, whether or not a screen shows them, and rejects when they cannot be fetched.
 */
export async function refreshAfterOwnSpotChange({ userId, api, queryClient }: SpotCacheContext): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeys.garage(userId) });
  void queryClient.invalidateQueries();
  await Promise.all([queryClient.fetchQuery(buildGarageQuery(api, userId)), queryClient.fetchQuery(buildMeQuery(api))]);
}
