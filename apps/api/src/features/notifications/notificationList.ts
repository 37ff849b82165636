import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import { buildPage, cursorTimeSchema, PAGE_QUERY_LIMIT, parseCursor, type Page } from '../../http/pagination';
import type { Viewer } from '../../services/viewer';
import { buildNotifications, selectNotifications, type Notification } from './notificationItems';
import { buildListedNotificationFilter } from './notificationVisibility';

const sortKeySchema = z.tuple([cursorTimeSchema, z.int()]);
const sortKey = sql`(notification."createdAt", notification."sequenceNumber")`;

/** Lists the viewer's notifications, newest first. */
export async function fetchNotificationPage(
  db: Database,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<Notification>> {
  let query = selectNotifications(db, viewer.viewerId).where(buildListedNotificationFilter(viewer.viewerId));
  if (cursor) {
    const [time, sequenceNumber] = parseCursor(cursor, sortKeySchema);
    query = query.where(sql<SqlBool>`${sortKey} < (${time}::timestamptz, ${sequenceNumber}::bigint)`);
  }
  const rows = await query
    .orderBy('notification.createdAt', 'desc')
    .orderBy('notification.sequenceNumber', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .modifyEnd(PREPARED_STATEMENT)
    .execute();
  const { items: pageRows, nextCursor } = buildPage(
    rows,
    (row) => [row.createdAt, row.sequenceNumber],
    (row) => row,
  );
  return { items: await buildNotifications(db, viewer, pageRows), nextCursor };
}

/** Counts the items of the list that have `isRead: false`. */
export async function countUnreadNotifications(db: Database, recipientId: string): Promise<number> {
  const { unreadCount } = await db
    .selectFrom('notification')
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('notification.isRead', '=', sql.lit(false))
    .where(buildListedNotificationFilter(recipientId))
    .modifyEnd(PREPARED_STATEMENT)
    .executeTakeFirstOrThrow();
  return unreadCount;
}

/** Marks the notification `upToId` and every older one as read. An unknown `upToId` marks nothing. */
export async function markNotificationsRead(db: Database, recipientId: string, upToId: string): Promise<void> {
  await sql`
    update notification set "isRead" = true
    where "userId" = ${recipientId} and not "isRead" and ${sortKey} <= (
      select "createdAt", "sequenceNumber" from notification seen where id = ${upToId} and "userId" = ${recipientId}
    )
  `.execute(db);
}
