import type { ReportTargetType } from '@carspotting/domain/reports';
import type { Database } from '../../database/database';
import type { ReportSnapshot } from '../../database/tables/socialTables';
import { createCommentNotFoundError, selectVisibleComments } from '../comments/commentVisibility';
import { buildSpot, selectSpots } from '../spots/spotDetails';
import { ANONYMOUS_VIEWER_ID, createSpotNotFoundError, createUserNotFoundError } from '../visibility';

export interface ReportTarget {
  /** The reported user, or the author of the reported content. */
  userId: string;
  snapshot: ReportSnapshot;
}

async function getSpotTarget(db: Database, viewerId: string, spotId: string): Promise<ReportTarget> {
  // The lock keeps a simultaneous change of a privacy zone from missing this snapshot.
  const row = await selectSpots(db, viewerId).where('spot.id', '=', spotId).forShare('spot').executeTakeFirst();
  if (!row) throw createSpotNotFoundError(spotId);

  const spot = buildSpot({ viewerId: ANONYMOUS_VIEWER_ID, publicUrl: '' }, row);
  const { ownerHandle, brandName, modelName, trim, year, colour, caption, tags, localityName, lat, lng } = spot;
  const photos = row.photos.map(({ id, renditionKey, thumbHash }) => ({ photoId: id, renditionKey, thumbHash }));
  const car = { brandName, modelName, trim, year, colour };
  return {
    userId: spot.ownerId,
    snapshot: { type: 'spot', ownerHandle, ...car, caption, tags, localityName, lat, lng, photos },
  };
}

async function getCommentTarget(db: Database, viewerId: string, commentId: string): Promise<ReportTarget> {
  const comment = await selectVisibleComments(db, viewerId)
    .select(['comment.spotId', 'comment.authorId', 'comment.text', 'author.handle'])
    .where('comment.id', '=', commentId)
    .executeTakeFirst();
  if (!comment) throw createCommentNotFoundError(commentId);
  const { authorId, spotId, handle, text } = comment;
  return { userId: authorId, snapshot: { type: 'comment', spotId, authorHandle: handle ?? '', text } };
}

/** Ignores blocks, so that nobody escapes a report by blocking the reporter. */
async function getUserTarget(db: Database, userId: string): Promise<ReportTarget> {
  const user = await db
    .selectFrom('user')
    .select(['handle', 'avatarKey'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!user?.handle) throw createUserNotFoundError(userId);
  return { userId, snapshot: { type: 'user', handle: user.handle, avatarKey: user.avatarKey } };
}

/** Throws the same 404 for a missing spot or comment and for one that `viewerId` may not see. */
export function getReportTarget(
  db: Database,
  viewerId: string,
  { targetType, targetId }: { targetType: ReportTargetType; targetId: string },
): Promise<ReportTarget> {
  if (targetType === 'spot') return getSpotTarget(db, viewerId, targetId);
  if (targetType === 'comment') return getCommentTarget(db, viewerId, targetId);
  return getUserTarget(db, targetId);
}
