import type { ModerationQueue, NotificationEvent } from '@carspotting/domain/notifications/notificationTypes';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';

export const SEND_PUSH_TASK_NAME = 'sendPush';

/** With the job runner's backoff, the last attempt is about 30 minutes after the first. */
const MAX_PUSH_ATTEMPTS = 8;

export interface NewNotification {
  event: NotificationEvent;
  /** The user whom the wording names. Leave it out for a moderator or the system. */
  actorId?: string | Expression<string>;
  /** Required for every type about a spot, a comment or a correction. */
  spotId?: string | Expression<string>;
  /** Deleting this comment deletes the notification. */
  commentId?: string;
}

/**
 * Builds the one statement that notifies the users in `recipientIds`, a subquery of ids, and enqueues a push job for
 * those who have a device. Nobody is notified of their own action.
 *
 * A repeated like or follow replaces its earlier notification only when that one is over a day old or has not
 * reached the recipient, so toggling notifies once.
 */
export function buildNotificationInsert(
  recipientIds: Expression<unknown>,
  { event, actorId, spotId, commentId }: NewNotification,
  now: Date | Expression<Date>,
): RawBuilder<unknown> {
  const refId = event.type === 'moderationWork' ? event.queue : (spotId ?? actorId);
  return sql`
    insert into notification ("userId", event, "refId", "actorId", "spotId", "commentId", "createdAt")
    select
      recipient.id, ${JSON.stringify(event)}::jsonb, coalesce(${refId ?? null}::text, recipient.id::text),
      ${actorId ?? null}::uuid, ${spotId ?? null}::uuid, ${commentId ?? null}::uuid, ${now}::timestamptz
    from ${recipientIds} as recipient (id)
    where recipient.id is distinct from ${actorId ?? null}::uuid
    on conflict ("userId", type, "refId", "actorId") where type in ('like', 'follow', 'followRequest', 'followAccepted')
    do update set
      id = excluded.id, "sequenceNumber" = default, "createdAt" = excluded."createdAt",
      "isRead" = false, "isPushed" = false
    where notification."createdAt" < excluded."createdAt" - interval '1 day'
      or not (notification."isRead" or notification."isPushed")
    returning case
      when exists (
        select from session join "deviceToken" on "sessionId" = session.id where session."userId" = notification."userId"
      )
      then (graphile_worker.add_job(
        ${sql.lit(SEND_PUSH_TASK_NAME)}, json_build_object('notificationId', notification.id),
        max_attempts => ${sql.lit(MAX_PUSH_ATTEMPTS)}
      )).id
    end as "jobId"
  `;
}

/** Notifies `userId` in the Activity list and by push. Pass the transaction of the write as `db`. */
export async function notifyUser(
  db: Database,
  userId: string,
  notification: NewNotification,
  now: Date,
): Promise<void> {
  const statement = buildNotificationInsert(sql`(select ${userId}::uuid)`, notification, now);
  await sql`${statement} ${PREPARED_STATEMENT}`.execute(db);
}

/** Tells every moderator that `queue` has new work. Pass the transaction of the write as `db`. */
export async function notifyModerators(db: Database, queue: ModerationQueue, now: Date): Promise<void> {
  const moderatorIds = db
    .selectFrom('user')
    .select('id')
    .where('role', '=', sql.lit('moderator' as const));
  await buildNotificationInsert(moderatorIds, { event: { type: 'moderationWork', queue } }, now).execute(db);
}
