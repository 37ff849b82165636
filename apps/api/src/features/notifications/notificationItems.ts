import { OTHER_BRAND_ID } from '@carspotting/domain/catalog/catalog';
import { buildNotificationSegments } from '@carspotting/domain/notifications/notificationText';
import { NOTIFICATION_TYPES } from '@carspotting/domain/notifications/notificationTypes';
import type { InferResult } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { timestampSchema } from '../../http/schemas';
import type { SpotSummary } from '../../services/spots/spotSchemas';
import { fetchSpotSummariesById } from '../../services/spots/spotSummaries';
import { buildUserSummary, USER_SUMMARY_COLUMNS, userSummarySchema } from '../../services/users/userSummary';
import type { Viewer } from '../../services/viewer';
import { buildOtherActorCount } from './notificationVisibility';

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

/** Selects the columns of `buildNotifications`. The caller adds a visibility filter. */
export function selectNotifications(db: Database, recipientId: string) {
  return db
    .selectFrom('notification')
    .select((eb) => [
      'notification.id',
      'notification.sequenceNumber',
      'notification.event',
      'notification.refId',
      'notification.spotId',
      'notification.isRead',
      'notification.createdAt',
      buildOtherActorCount(recipientId).as('otherActorCount'),
      eb.selectFrom('comment').select('text').whereRef('comment.id', '=', 'notification.commentId').as('commentText'),
      jsonObjectFrom(
        eb.selectFrom('user').select(USER_SUMMARY_COLUMNS).whereRef('user.id', '=', 'notification.actorId'),
      ).as('actor'),
    ]);
}

type NotificationRow = InferResult<ReturnType<typeof selectNotifications>>[number];

function buildCarName({ brandId, brandName, modelName }: SpotSummary): string | null {
  if (brandId === OTHER_BRAND_ID) return modelName;
  return modelName === null ? brandName : `${brandName} ${modelName}`;
}

function buildNotification(publicUrl: string, row: NotificationRow, spot: SpotSummary | undefined): Notification {
  const { actor, event, otherActorCount, commentText } = row;
  const carName = spot ? buildCarName(spot) : null;
  const context = { actorHandle: actor?.handle ?? null, otherActorCount, carName, commentText };
  return {
    id: row.id,
    type: event.type,
    refId: row.refId,
    segments: buildNotificationSegments(event, context),
    actor: actor && buildUserSummary(publicUrl, actor),
    otherActorCount,
    spot: spot ? { id: spot.id, thumbnailUrl: spot.thumbnailUrl, thumbHash: spot.thumbHash } : null,
    isRead: row.isRead,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Loads the spots of `rows` in one query. */
export async function buildNotifications(
  db: Database,
  recipient: Viewer,
  rows: NotificationRow[],
): Promise<Notification[]> {
  const spotIds = rows.flatMap((row) => row.spotId ?? []);
  const spots = await fetchSpotSummariesById(db, recipient, spotIds);
  return rows.map((row) => buildNotification(recipient.publicUrl, row, row.spotId ? spots.get(row.spotId) : undefined));
}
