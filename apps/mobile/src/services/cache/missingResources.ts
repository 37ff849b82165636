import type { QueryClient } from '@tanstack/react-query';
import { removeSpotsFromCache, removeUserFromCache } from './cacheRemoval';

/** Omits `corrections`, where a proposal also gets 404 for a spot that is visible but not public. */
const SPOT_URL_PATTERN = /\/v1\/spots\/([^/?]+)(?:\/(?:card|comments|like|read|save))?(?:\?|$)/;
const USER_URL_PATTERN = /\/v1\/users\/([^/?]+)/;

/** Removes the spot or user that `url` names from the cache. Call it when a request to `url` got `not_found`. */
export function removeMissingResource(queryClient: QueryClient, url: string): void {
  const spotId = SPOT_URL_PATTERN.exec(url)?.[1];
  const userId = USER_URL_PATTERN.exec(url)?.[1];
  if (spotId) removeSpotsFromCache(queryClient, [spotId]);
  if (userId) removeUserFromCache(queryClient, userId);
}
