import type { QueryClient } from '@tanstack/react-query';
import type { Spot, SpotSummary } from '../../api/types';

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export type ObjectMatcher = (object: JsonObject) => boolean;

/** Returns the matching objects, at any depth, of every cached response. */
export function findCachedObjects(queryClient: QueryClient, isMatch: ObjectMatcher): JsonObject[] {
  const matches: JsonObject[] = [];
  function collectMatches(value: unknown): void {
    if (typeof value !== 'object' || value === null) return;
    if (isJsonObject(value) && isMatch(value)) matches.push(value);
    Object.values(value).forEach(collectMatches);
  }
  for (const { state } of queryClient.getQueryCache().getAll()) collectMatches(state.data);
  return matches;
}

/** Only a full spot has more than `id` for certain. */
type CachedSpot = Pick<Spot, 'id'> & Partial<Spot>;

/** Returns each cached spot, summary and map pin of `ownerId`. A card stands for its spot. */
export function listCachedSpots(queryClient: QueryClient, ownerId: string): CachedSpot[] {
  return findCachedObjects(queryClient, (object) => object.ownerId === ownerId).map((object) => ({
    ...object,
    id: String(object.spotId ?? object.id),
  }));
}

function isSpotSummary(object: JsonObject): object is JsonObject & SpotSummary {
  return 'ownerHandle' in object && 'brandName' in object && 'isLiked' in object;
}

/** Returns every spot summary, at any depth, in the response `data`. */
export function listSpotSummaries(data: unknown): SpotSummary[] {
  if (Array.isArray(data)) return data.flatMap(listSpotSummaries);
  if (!isJsonObject(data)) return [];
  return isSpotSummary(data) ? [data] : Object.values(data).flatMap(listSpotSummaries);
}
