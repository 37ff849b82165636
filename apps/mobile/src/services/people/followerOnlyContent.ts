import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';
import type { Garage } from '../../api/types';
import { findCachedObjects, listCachedSpots } from '../cache/cachedObjects';
import { dropResponses, removeSpotsFromCache } from '../cache/cacheRemoval';
import { updateCachedObjects } from '../cache/cacheUpdates';
import { queryKeys } from '../cache/sharedQueries';
import type { Profile } from './peopleQueries';

/** `sourceQuery` is the response that reported the account as private. It is current, so it stays. */
function removePrivateAccountContent(queryClient: QueryClient, userId: string, sourceQuery?: Query): void {
  const spotIds = listCachedSpots(queryClient, userId).map(({ id }) => id);
  updateCachedObjects(queryClient, (object) =>
    object.id === userId && object.details ? { ...object, details: null } : object,
  );
  dropResponses(
    queryClient,
    (query) => query !== sourceQuery && query.queryKey[0] !== 'profile' && query.queryKey.includes(userId),
  );
  removeSpotsFromCache(queryClient, spotIds);
}

function removeFollowersOnlySpots(queryClient: QueryClient, userId: string): void {
  const spots = listCachedSpots(queryClient, userId).filter(({ visibility }) => visibility === 'followers');
  removeSpotsFromCache(
    queryClient,
    spots.map(({ id }) => id),
  );
}

function isCachedAsPrivate(queryClient: QueryClient, userId: string): boolean {
  const evidence = findCachedObjects(
    queryClient,
    ({ id, isPrivate, ownerId, visibility, isPublic }) =>
      (id === userId && isPrivate === true) || (ownerId === userId && visibility === 'public' && isPublic === false),
  );
  return evidence.length > 0;
}

/** Removes from the cache what only the followers of `userId` may see. */
export function removeFollowerOnlyContent(queryClient: QueryClient, userId: string): void {
  if (isCachedAsPrivate(queryClient, userId)) {
    removePrivateAccountContent(queryClient, userId);
    return;
  }
  removeFollowersOnlySpots(queryClient, userId);
  // A garage tile does not state the visibility of its spots.
  dropResponses(queryClient, (query) => matchQuery({ queryKey: queryKeys.garage(userId) }, query));
}

/**
 * Removes follower-only content whenever a fetched profile or garage shows that `viewerId` has no access to it: they
 * were removed as a follower, unfollowed on another phone, or the account has turned private.
 */
export function watchForLostAccess(queryClient: QueryClient, viewerId: string): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;
    const query: Query = event.query;
    const [keyName, userId] = query.queryKey;
    if (typeof userId !== 'string' || userId === viewerId) return;

    const garage = keyName === 'garage' ? (query.state.data as Garage) : undefined;
    const profile = keyName === 'profile' ? (query.state.data as Profile) : undefined;
    if (garage?.hp === null || profile?.details === null) removePrivateAccountContent(queryClient, userId, query);
    else if (profile && profile.followStatus !== 'active') removeFollowersOnlySpots(queryClient, userId);
  });
}
