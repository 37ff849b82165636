import type { QueryClient } from '@tanstack/react-query';
import { isJsonObject, type JsonObject } from './cachedObjects';

type ObjectMatcher = (object: JsonObject) => boolean;

/** Whether `value` is a match, or holds one outside any array, as a notification holds its actor. */
function dependsOnMatch(value: unknown, isMatch: ObjectMatcher): boolean {
  return (
    isJsonObject(value) && (isMatch(value) || Object.values(value).some((child) => dependsOnMatch(child, isMatch)))
  );
}

/** Returns `value` without the array items that depend on a match, or `value` itself when it has none. */
function omitMatchingItems(value: unknown, isMatch: ObjectMatcher): unknown {
  if (Array.isArray(value)) {
    const items = value
      .filter((item) => !dependsOnMatch(item, isMatch))
      .map((item) => omitMatchingItems(item, isMatch));
    return items.length === value.length && items.every((item, index) => item === value[index]) ? value : items;
  }
  if (!isJsonObject(value)) return value;
  const entries = Object.entries(value).map(([key, child]) => [key, omitMatchingItems(child, isMatch)] as const);
  return entries.every(([key, child]) => child === value[key]) ? value : Object.fromEntries(entries);
}

/** Removes matches from every cached list, and resets each query whose whole response depends on one. */
function removeMatches(queryClient: QueryClient, isMatch: ObjectMatcher): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const { data } = query.state;
    if (dependsOnMatch(data, isMatch)) {
      query.setState({ data: undefined, status: 'pending', isInvalidated: true });
      void queryClient.refetchQueries({ queryKey: query.queryKey, exact: true, type: 'active' });
      continue;
    }
    const remainingData = omitMatchingItems(data, isMatch);
    if (remainingData !== data) query.setState({ data: remainingData, isInvalidated: true });
  }
}

/** Drops a deleted or invisible spot, and every item that refers to it, from all cached responses. */
export function removeSpotFromCache(queryClient: QueryClient, spotId: string): void {
  removeMatches(queryClient, (object) => object.id === spotId || object.spotId === spotId);
}

/** Drops a blocked user, and their spots, comments, corrections and notifications, from all cached responses. */
export function removeUserFromCache(queryClient: QueryClient, userId: string): void {
  removeMatches(queryClient, (object) =>
    [object.id, object.ownerId, object.authorId, object.actorId, object.proposerId].includes(userId),
  );
}
