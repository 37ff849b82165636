import type { SpotSummary } from '../../api/types';

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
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
