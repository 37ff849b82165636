import { LIMITS } from '@carspotting/domain/limits';
import type { Database, DatabaseTransaction } from '../../database/database';
import { ApiError } from '../../http/errors';
import { createCommentNotFoundError, selectVisibleComments } from '../../services/comments/commentVisibility';
import { HOUR_MS } from '../../services/durations';
import { notifyUser } from '../../services/notifications/notifyUser';
import { consumeRateLimit, type RateLimit } from '../../services/rateLimit';
import { lockVisibleSpot } from '../../services/visibility';

interface NewComment {
  id: string;
  spotId: string;
  authorId: string;
  text: string;
}

function buildCommentLimit(authorId: string): RateLimit {
  return {
    key: `comment:${authorId}`,
    maxCount: LIMITS.commentsPerHour,
    windowMs: HOUR_MS,
    message: `You can post up to ${LIMITS.commentsPerHour} comments an hour. Try again later.`,
  };
}

async function assertRepeatedComment(db: Database, { id, spotId, authorId }: NewComment): Promise<void> {
  const stored = await db.selectFrom('comment').select(['spotId', 'authorId']).where('id', '=', id).executeTakeFirst();
  if (stored?.spotId !== spotId || stored.authorId !== authorId) {
    throw new ApiError(409, 'id_taken', `Another comment has id=${id}`);
  }
}

/** Stores `comment` and notifies the spot's owner. A repeat with the same `id` changes nothing. */
export async function insertComment(transaction: DatabaseTransaction, comment: NewComment, now: Date): Promise<void> {
  const { id: commentId, spotId, authorId } = comment;
  const { ownerId } = await lockVisibleSpot(transaction, authorId, spotId);
  const insertedRow = await transaction
    .insertInto('comment')
    .values({ ...comment, createdAt: now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) return assertRepeatedComment(transaction, comment);

  await consumeRateLimit(transaction, buildCommentLimit(authorId), now);
  await notifyUser(transaction, ownerId, { event: { type: 'comment' }, actorId: authorId, spotId, commentId }, now);
}

/** Deletes the viewer's own comment, or one that they see on their own spot. Throws 404 for any other. */
export async function deleteComment(db: Database, viewerId: string, commentId: string): Promise<void> {
  const commentOnOwnSpot = selectVisibleComments(db, viewerId)
    .select('comment.id')
    .where('comment.id', '=', commentId)
    .where('spot.ownerId', '=', viewerId);
  const deletedRow = await db
    .deleteFrom('comment')
    .where('id', '=', commentId)
    .where((eb) => eb.or([eb('authorId', '=', viewerId), eb.exists(commentOnOwnSpot)]))
    .returning('id')
    .executeTakeFirst();
  if (!deletedRow) throw createCommentNotFoundError(commentId);
}
