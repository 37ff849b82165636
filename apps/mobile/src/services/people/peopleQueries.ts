import { queryOptions, type Query, type QueryClient } from '@tanstack/react-query';
import { getData, type ApiClient } from '../../api/apiClient';
import type { Schemas } from '../../api/types';

export type ListedUser = Schemas['ListedUser'];
export type Profile = Schemas['Profile'];
export type ProfileDetails = Schemas['ProfileDetails'];

/** Enough of a user to act on them and to name them in a message. */
export interface UserReference {
  id: string;
  handle: string;
}

export const peopleQueryKeys = {
  profile: (userId: string) => ['profile', userId] as const,
  followList: (userId: string, listName: string) => ['followList', userId, listName] as const,
  followRequests: ['followRequests'] as const,
  userSearch: (query: string) => ['userSearch', query] as const,
};

export function buildProfileQuery(api: ApiClient, userId: string) {
  return queryOptions({
    queryKey: peopleQueryKeys.profile(userId),
    queryFn: () => getData(api.GET('/v1/users/{userId}', { params: { path: { userId } } })),
  });
}

export function isFollowListQuery({ queryKey }: Query): boolean {
  return queryKey[0] === 'followList';
}

/**
 * Invalidates every query, since a follow changes which spots the viewer sees. An open follow list keeps its rows until
 * it is opened again, so that an accidental unfollow can be undone.
 */
export function refreshAfterFollowChange(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ predicate: isFollowListQuery, refetchType: 'none' });
  void queryClient.invalidateQueries({ predicate: (query) => !isFollowListQuery(query) });
}
