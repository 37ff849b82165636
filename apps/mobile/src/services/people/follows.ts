import type { FollowStatus } from '@carspotting/domain/follows';
import { getData } from '../../api/apiClient';
import { updateCachedObjects } from '../cache/cacheUpdates';
import type { Account } from '../session/account';
import { removeFollowerOnlyContent } from './followerOnlyContent';
import { isFollowListQuery, refreshAfterFollowChange } from './peopleQueries';

function cacheFollowStatus({ queryClient }: Account, userId: string, followStatus: FollowStatus): void {
  updateCachedObjects(queryClient, (object) => {
    if (object.id === userId && 'followStatus' in object) return { ...object, followStatus };
    if (object.ownerId === userId && 'ownerFollowStatus' in object)
      return { ...object, ownerFollowStatus: followStatus };
    return object;
  });
  refreshAfterFollowChange(queryClient);
}

/** Resolves to `pending` when `userId` is a private account. */
export async function followUser(account: Account, userId: string): Promise<FollowStatus> {
  const { followStatus } = await getData(
    account.api.PUT('/v1/users/{userId}/follow', { params: { path: { userId } } }),
  );
  cacheFollowStatus(account, userId, followStatus);
  return followStatus;
}

/** Also withdraws a follow request. */
export async function unfollowUser(account: Account, userId: string): Promise<void> {
  await account.api.DELETE('/v1/users/{userId}/follow', { params: { path: { userId } } });
  // A response that was requested earlier can still contain the user's spots.
  await account.queryClient.cancelQueries({ predicate: (query) => !isFollowListQuery(query) });
  removeFollowerOnlyContent(account.queryClient, userId);
  cacheFollowStatus(account, userId, 'none');
  await account.saveCache();
}

/** Resolves once the lists on screen have been refetched. */
export async function answerFollowRequest(account: Account, userId: string, isAccepted: boolean): Promise<void> {
  const request = { params: { path: { userId } } };
  try {
    if (isAccepted) await account.api.POST('/v1/me/follow-requests/{userId}/accept', request);
    else await account.api.DELETE('/v1/me/follow-requests/{userId}', request);
  } catch (error) {
    // A withdrawn request is refused, and has to leave the list too.
    void account.queryClient.invalidateQueries();
    throw error;
  }
  await account.queryClient.invalidateQueries();
}

/** Resolves once the lists on screen have been refetched. */
export async function removeFollower(account: Account, userId: string): Promise<void> {
  await account.api.DELETE('/v1/me/followers/{userId}', { params: { path: { userId } } });
  await account.queryClient.invalidateQueries();
}
