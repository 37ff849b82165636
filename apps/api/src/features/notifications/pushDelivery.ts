import { buildPushBody } from '@carspotting/domain/notifications/notificationText';
import { getPushGroup, PUSH_GROUP_LABELS } from '@carspotting/domain/notifications/pushGroups';
import type { PushMessage } from '../../adapters/pushSender';
import type { Database } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import { buildNotification, selectNotifications } from './notificationItems';
import { countUnreadNotifications } from './notificationList';
import { recordPushTickets } from './pushReceipts';
import { getPushPreferences } from './pushSettings';

async function listDeviceTokens(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('deviceToken')
    .innerJoin('session', 'session.id', 'deviceToken.sessionId')
    .select('token')
    .where('session.userId', '=', userId)
    .execute();
  return rows.map((row) => row.token);
}

/** Builds a message for each device of the recipient; none when the notification is read, muted or invisible now. */
async function buildPushMessages(db: Database, notificationId: string): Promise<PushMessage[]> {
  const recipient = await db
    .selectFrom('notification')
    .innerJoin('user', 'user.id', 'notification.userId')
    .select(['user.id', 'user.suspendedAt'])
    .where('notification.id', '=', notificationId)
    .where('user.deletedAt', 'is', null)
    .executeTakeFirst();
  if (!recipient) return [];

  const row = await selectNotifications(db, recipient.id)
    .where('notification.id', '=', notificationId)
    .executeTakeFirst();
  if (!row || row.isRead) return [];

  // A push message has no URL.
  const { type, refId, segments } = buildNotification('', row);
  if (recipient.suspendedAt && type !== 'accountSuspended') return [];
  const pushGroup = getPushGroup(type);
  const preferences = await getPushPreferences(db, recipient.id);
  if (!preferences[pushGroup]) return [];

  const content = { title: PUSH_GROUP_LABELS[pushGroup], body: buildPushBody(segments), data: { type, refId } };
  const badge = await countUnreadNotifications(db, recipient.id);
  return (await listDeviceTokens(db, recipient.id)).map((token) => ({
    to: token,
    collapseId: notificationId,
    badge,
    ...content,
  }));
}

/** Resolves to false when the notification has been deleted or replaced. */
async function setIsPushed(db: Database, notificationId: string, isPushed: boolean): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('notification')
    .set({ isPushed })
    .where('id', '=', notificationId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/**
 * Pushes a notification, and rejects while the push service is unavailable, so that the job is retried. An interrupted
 * job cannot tell whether its request arrived, so it sends again, and the phone replaces the message by `collapseId`.
 */
export async function sendPush(
  { db, clock, pushSender, logger }: ApiDependencies,
  notificationId: string,
): Promise<void> {
  const messages = await buildPushMessages(db, notificationId);
  if (messages.length === 0) return;
  // Set before sending, so that a like that is repeated during the request causes no second push.
  if (!(await setIsPushed(db, notificationId, true))) return;

  const tickets = await pushSender.sendMessages(messages).catch(async (error: unknown) => {
    await setIsPushed(db, notificationId, false);
    throw error;
  });
  // A retry would repeat the push, while a lost ticket only delays the removal of an invalid token.
  await recordPushTickets(db, messages, tickets, clock.getCurrentTime()).catch((error: unknown) =>
    logger.error({ err: error }, 'Storing push tickets failed'),
  );
}
