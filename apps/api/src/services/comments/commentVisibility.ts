import { sql, type Expression, type SqlBool } from 'kysely';
import { NotFoundError } from '../../http/errors';
import type { Database } from '../../database/database';
import { buildNoBlockFilter, buildUserVisibilityFilter, selectVisibleSpots, type UserIdOperand } from '../visibility';

/**
 * The one rule for who sees a comment on a spot that they may see. The query must have the comment as `comment`, its
 * author's `user` row as `author`, and the spot as `spot`.
 */
export function buildCommentVisibilityFilter(viewerId: UserIdOperand): Expression<SqlBool> {
  return sql<SqlBool>`(
    comment."removedAt" is null
    and ${buildUserVisibilityFilter(viewerId, 'author')}
    and ${buildNoBlockFilter(sql.ref<string>('spot.ownerId'), sql.ref<string>('comment.authorId'))}
  )`;
}

/** Starts every query that reads comments for a viewer. It applies the spot's visibility too. */
export function selectVisibleComments(db: Database, viewerId: UserIdOperand) {
  return selectVisibleSpots(db, viewerId)
    .innerJoin('comment', 'comment.spotId', 'spot.id')
    .innerJoin('user as author', 'author.id', 'comment.authorId')
    .where(buildCommentVisibilityFilter(viewerId));
}

/** Counts the comments of the query's `spot` row that `viewerId` may see. */
export function buildCommentCount(viewerId: UserIdOperand) {
  return sql<number>`(
    select count(*) from comment join "user" author on author.id = comment."authorId"
    where comment."spotId" = spot.id and ${buildCommentVisibilityFilter(viewerId)}
  )`;
}

export function createCommentNotFoundError(commentId: string): NotFoundError {
  return new NotFoundError(`No comment with commentId=${commentId}`);
}
