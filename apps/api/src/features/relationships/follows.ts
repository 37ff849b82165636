import type { FollowStatus } from '@carspotting/domain/follows';
import type { Database, DatabaseTransaction } from '../../database/database';
import { InvalidInputError, NotFoundError } from '../../http/errors';
import { notifyUser } from '../../services/notifications/notifyUser';
import { acceptFollowRequests } from '../../services/users/followRequests';
import { buildUserVisibilityFilter, createUserNotFoundError, getVisibleUser } from '../../services/visibility';
import { lockUserPair } from './userPairLock';

export interface FollowKey {
  followerId: string;
  followeeId: string;
}

async function getFollowStatus(db: Database, key: FollowKey): Promise<FollowStatus> {
  const follow = await db
    .selectFrom('follow')
    .select('status')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  return follow?.status ?? 'none';
}

/** Follows a public account, or sends a private one a request. An existing follow or request stays as it is. */
export async function followUser(transaction: DatabaseTransaction, key: FollowKey, now: Date): Promise<FollowStatus> {
  const { followerId, followeeId } = key;
  if (followerId === followeeId) throw new InvalidInputError('You can’t follow yourself.');
  await lockUserPair(transaction, followerId, followeeId);
  const followee = await transaction
    .selectFrom('user')
    .select('isPrivate')
    .where('id', '=', followeeId)
    .where(buildUserVisibilityFilter(followerId))
    // An account that turns public at the same time must find this request, to accept it.
    .forShare()
    .executeTakeFirst();
  if (!followee) throw createUserNotFoundError(followeeId);

  const currentStatus = await getFollowStatus(transaction, key);
  if (currentStatus !== 'none') return currentStatus;

  const status = followee.isPrivate ? 'pending' : 'active';
  await transaction
    .insertInto('follow')
    .values({ ...key, status, createdAt: now })
    .execute();
  const type = followee.isPrivate ? 'followRequest' : 'follow';
  await notifyUser(transaction, followeeId, { event: { type }, actorId: followerId }, now);
  return status;
}

/** Idempotent. Throws 404 when the follower has no request and does not follow. */
export async function acceptFollowRequest(transaction: DatabaseTransaction, key: FollowKey, now: Date): Promise<void> {
  await lockUserPair(transaction, key.followerId, key.followeeId);
  await getVisibleUser(transaction, key.followeeId, key.followerId);
  if ((await getFollowStatus(transaction, key)) === 'none') {
    throw new NotFoundError(`No follow request from userId=${key.followerId}`);
  }
  await acceptFollowRequests(transaction, key, now);
}

/** Deletes the follow or request; with `status`, only one in that state. Idempotent. */
export async function deleteFollow(db: Database, filter: FollowKey & { status?: 'pending' }): Promise<void> {
  await db
    .deleteFrom('follow')
    .where((eb) => eb.and(filter))
    .execute();
}
