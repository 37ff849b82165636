import { z } from 'zod';
import type { Database, DatabaseTransaction } from '../../database/database';
import { InvalidInputError } from '../../http/errors';
import { buildPage, buildTimeCursorFilter, PAGE_QUERY_LIMIT, type Page } from '../../http/pagination';
import { timestampSchema } from '../../http/schemas';
import { createUserNotFoundError } from '../../services/visibility';
import { deleteFollow } from './follows';
import { lockUserPair } from './userPairLock';

interface BlockKey {
  blockerId: string;
  blockedId: string;
}

/** Has no avatar: a block hides it from both sides. */
export const blockedUserSchema = z
  .object({ id: z.string(), handle: z.string(), blockedAt: timestampSchema })
  .meta({ id: 'BlockedUser' });

/** Blocks a user, also one who blocks the blocker, and deletes the follows in both directions. Idempotent. */
export async function blockUser(transaction: DatabaseTransaction, key: BlockKey, now: Date): Promise<void> {
  const { blockerId, blockedId } = key;
  if (blockerId === blockedId) throw new InvalidInputError('You can’t block yourself.');
  await lockUserPair(transaction, blockerId, blockedId);
  const blockedUser = await transaction
    .selectFrom('user')
    .select('id')
    .where('id', '=', blockedId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!blockedUser) throw createUserNotFoundError(blockedId);

  await transaction
    .insertInto('block')
    .values({ ...key, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await deleteFollow(transaction, { followerId: blockerId, followeeId: blockedId });
  await deleteFollow(transaction, { followerId: blockedId, followeeId: blockerId });
}

export async function unblockUser(db: Database, key: BlockKey): Promise<void> {
  await db
    .deleteFrom('block')
    .where((eb) => eb.and(key))
    .execute();
}

/** Lists the newest block first. */
export async function fetchBlockedPage(
  db: Database,
  blockerId: string,
  cursor?: string,
): Promise<Page<z.infer<typeof blockedUserSchema>>> {
  const rows = await db
    .selectFrom('block')
    .innerJoin('user', 'user.id', 'block.blockedId')
    .select(['user.id', 'user.handle', 'block.createdAt'])
    .where('block.blockerId', '=', blockerId)
    .where('user.deletedAt', 'is', null)
    .where(buildTimeCursorFilter(cursor, 'block.createdAt', 'block.blockedId'))
    .orderBy('block.createdAt', 'desc')
    .orderBy('block.blockedId', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => ({ id: row.id, handle: row.handle ?? '', blockedAt: row.createdAt.toISOString() }),
  );
}
