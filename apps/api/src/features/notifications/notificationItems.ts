import { getBrandName, OTHER_BRAND_ID } from '@carspotting/domain/catalog/catalog';
import { buildNotificationSegments } from '@carspotting/domain/notifications/notificationText';
import { NOTIFICATION_TYPES } from '@carspotting/domain/notifications/notificationTypes';
import { sql, type InferResult } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { timestampSchema } from '../../http/schemas';
import { buildRenditionUrl } from '../../services/photos/photoUrls';
import { buildUserSummary, userSummarySchema, type UserSummaryRow } from '../../services/users/userSummary';
import type { UserIdOperand } from '../../services/visibility';
import { buildOtherActorCount, selectVisibleNotifications } from './notificationVisibility';

export const notificationSchema = z
  .object({
    id: z.string(),
    type: z.enum(NOTIFICATION_TYPES),
    refId: z.string().describe('With `type`, names what a tap opens, as in a push message.'),
    segments: z.array(z.object({ text: z.string(), isStrong: z.boolean() })).describe('The wording.'),
    actor: userSummarySchema.nullable().describe('For grouped likes, the latest liker.'),
    otherActorCount: z.int(),
    spot: z.object({ id: z.string(), thumbnailUrl: z.string(), thumbHash: z.string() }).nullable(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

/** Selects the columns of `buildNotification` from the notifications that `recipientId` may see. */
export function selectNotifications(db: Database, recipientId: UserIdOperand) {
  return selectVisibleNotifications(db, recipientId).select((eb) => [
    'notification.id',
    'notification.sequenceNumber',
    'notification.event',
    'notification.refId',
    'notification.isRead',
    'notification.createdAt',
    'spot.brandId',
    'spot.modelName',
    sql<UserSummaryRow | null>`to_json(actor)`.as('actor'),
    buildOtherActorCount(recipientId).as('otherActorCount'),
    eb.selectFrom('comment').select('text').whereRef('comment.id', '=', 'notification.commentId').as('commentText'),
    jsonObjectFrom(
      eb
        .selectFrom('photo')
        .select(['photo.spotId', 'photo.id as photoId', 'photo.renditionKey', 'photo.thumbHash'])
        .whereRef('photo.spotId', '=', 'spot.id')
        .where('photo.sortIndex', '=', sql.lit(0)),
    ).as('cover'),
  ]);
}

type NotificationRow = InferResult<ReturnType<typeof selectNotifications>>[number];

function buildCarName({ brandId, modelName }: NotificationRow): string | null {
  if (brandId === null || brandId === OTHER_BRAND_ID) return modelName;
  return modelName === null ? getBrandName(brandId) : `${getBrandName(brandId)} ${modelName}`;
}

export function buildNotification(publicUrl: string, row: NotificationRow): Notification {
  const { actor, cover, event, otherActorCount, commentText } = row;
  const context = { actorHandle: actor?.handle ?? null, otherActorCount, carName: buildCarName(row), commentText };
  return {
    id: row.id,
    type: event.type,
    refId: row.refId,
    segments: buildNotificationSegments(event, context),
    actor: actor && buildUserSummary(publicUrl, actor),
    otherActorCount,
    spot: cover && {
      id: cover.spotId,
      thumbnailUrl: buildRenditionUrl(publicUrl, cover, 'thumbnail'),
      thumbHash: cover.thumbHash,
    },
    isRead: row.isRead,
    createdAt: row.createdAt.toISOString(),
  };
}
