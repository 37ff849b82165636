import type { InferResult } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import { buildPage, buildTimeCursorFilter, PAGE_QUERY_LIMIT, type Page } from '../../http/pagination';
import { timestampSchema } from '../../http/schemas';
import { createCommentNotFoundError, selectVisibleComments } from '../../services/comments/commentVisibility';
import { buildUserSummary, userSummarySchema } from '../../services/users/userSummary';
import type { Viewer } from '../../services/viewer';

export const commentSchema = z
  .object({
    id: z.string(),
    spotId: z.string(),
    author: userSummarySchema,
    text: z.string(),
    canDelete: z.boolean().describe('Whether the viewer wrote the comment or owns the spot.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;

function selectComments(db: Database, viewerId: string) {
  return selectVisibleComments(db, viewerId).select([
    'comment.id',
    'comment.spotId',
    'comment.authorId',
    'comment.text',
    'comment.createdAt',
    'spot.ownerId',
    'author.handle',
    'author.avatarKey',
    'author.isPrivate',
    'author.hp',
  ]);
}

type CommentRow = InferResult<ReturnType<typeof selectComments>>[number];

function buildComment({ viewerId, publicUrl }: Viewer, row: CommentRow): Comment {
  return {
    id: row.id,
    spotId: row.spotId,
    author: buildUserSummary(publicUrl, { ...row, id: row.authorId }),
    text: row.text,
    canDelete: viewerId === row.authorId || viewerId === row.ownerId,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Throws the same 404 for a missing and for an invisible comment. */
export async function getComment(db: Database, viewer: Viewer, commentId: string): Promise<Comment> {
  const row = await selectComments(db, viewer.viewerId)
    .where('comment.id', '=', commentId)
    .modifyEnd(PREPARED_STATEMENT)
    .executeTakeFirst();
  if (!row) throw createCommentNotFoundError(commentId);
  return buildComment(viewer, row);
}

/** Lists the comments of `spotId`, newest first. */
export async function fetchCommentPage(
  db: Database,
  viewer: Viewer,
  spotId: string,
  cursor?: string,
): Promise<Page<Comment>> {
  const rows = await selectComments(db, viewer.viewerId)
    .where('comment.spotId', '=', spotId)
    .where(buildTimeCursorFilter(cursor, 'comment.createdAt', 'comment.id'))
    .orderBy('comment.createdAt', 'desc')
    .orderBy('comment.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .modifyEnd(PREPARED_STATEMENT)
    .execute();
  return buildPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => buildComment(viewer, row),
  );
}
