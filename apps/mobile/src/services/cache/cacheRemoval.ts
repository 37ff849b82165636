import type { Query, QueryClient } from '@tanstack/react-query';
import type { Garage, Me } from '../../api/types';
import { isJsonObject, listCachedSpots, type ObjectMatcher } from './cachedObjects';
import { queryKeys } from './sharedQueries';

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

/** Drops the response of each query that has one and satisfies `predicate`, and refetches those that a screen uses. */
export function dropResponses(queryClient: QueryClient, predicate: (query: Query) => boolean): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (query.state.data === undefined || !predicate(query)) continue;
    query.setState({ data: undefined, status: 'pending', isInvalidated: true });
    void queryClient.refetchQueries({ queryKey: query.queryKey, exact: true, type: 'active' });
  }
}

/** Removes matches from every cached list, and drops each response that depends on one as a whole. */
function removeMatches(queryClient: QueryClient, isMatch: ObjectMatcher): void {
  dropResponses(queryClient, ({ state }) => dependsOnMatch(state.data, isMatch));
  for (const query of queryClient.getQueryCache().getAll()) {
    const remainingData = omitMatchingItems(query.state.data, isMatch);
    if (remainingData !== query.state.data) query.setState({ data: remainingData, isInvalidated: true });
  }
}

/** A tile stands for several spots, so its garage is dropped as a whole. The viewer's own is needed offline, and stays. */
function dropGaragesWithCover(queryClient: QueryClient, spotIds: ReadonlySet<unknown>): void {
  const viewerId = queryClient.getQueryData<Me>(queryKeys.me)?.id;
  dropResponses(queryClient, ({ queryKey: [keyName, ownerId], state }) => {
    if (keyName !== 'garage' || ownerId === viewerId) return false;
    const modelGroups = (state.data as Garage).brandGroups.flatMap((brandGroup) => brandGroup.modelGroups);
    return modelGroups.some(({ coverSpotId }) => spotIds.has(coverSpotId));
  });
}

/** Drops deleted or invisible spots, and every item that refers to one, from all cached responses. */
export function removeSpotsFromCache(queryClient: QueryClient, spotIds: string[]): void {
  if (spotIds.length === 0) return;
  const spotIdSet = new Set<unknown>(spotIds);
  dropGaragesWithCover(queryClient, spotIdSet);
  removeMatches(queryClient, (object) => spotIdSet.has(object.id) || spotIdSet.has(object.spotId));
}

/** Drops an invisible user, and their lists, spots, comments, corrections and notifications, from all cached responses. */
export function removeUserFromCache(queryClient: QueryClient, userId: string): void {
  const spotIds = listCachedSpots(queryClient, userId).map(({ id }) => id);
  dropResponses(queryClient, ({ queryKey }) => queryKey.includes(userId));
  removeSpotsFromCache(queryClient, spotIds);
  removeMatches(queryClient, (object) =>
    [object.id, object.ownerId, object.authorId, object.actorId, object.proposerId].includes(userId),
  );
}
