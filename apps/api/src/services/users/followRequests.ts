import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../database/database';
import { buildNotificationInsert } from '../notifications/notifyUser';

/** Accepts the pending request of `followerId`, or every pending request without it, and notifies the followers. */
export async function acceptFollowRequests(
  transaction: DatabaseTransaction,
  { followeeId, followerId }: { followeeId: string; followerId?: string },
  now: Date,
): Promise<void> {
  let update = transaction
    .updateTable('follow')
    .set({ status: 'active', createdAt: now })
    .where('followeeId', '=', followeeId)
    .where('status', '=', 'pending');
  if (followerId) update = update.where('followerId', '=', followerId);
  const followerIds = (await update.returning('followerId').execute()).map((follow) => follow.followerId);

  const notification = { event: { type: 'followAccepted' as const }, actorId: followeeId };
  await buildNotificationInsert(sql`unnest(${followerIds}::uuid[])`, notification, now).execute(transaction);
}
