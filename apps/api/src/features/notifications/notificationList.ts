import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { prepareQuery, type QueryParameters } from '../../database/preparedQuery';
import { buildPage, cursorTimeSchema, PAGE_QUERY_LIMIT, parseCursor, type Page } from '../../http/pagination';
import type { Viewer } from '../../services/viewer';
import { buildNotification, selectNotifications, type Notification } from './notificationItems';
import { buildNewestOfGroupFilter, selectVisibleNotifications } from './notificationVisibility';

const sortKeySchema = z.tuple([cursorTimeSchema, z.int()]);
const sortKey = sql`(notification."createdAt", notification."sequenceNumber")`;

/** Greater than the sort key of every notification, so the first page needs no query of its own. */
const FIRST_PAGE_SORT_KEY = ['infinity', 0] as const;

type PageParameters = QueryParameters<{ recipientId: string; time: string; sequenceNumber: number }>;

const queryPage = prepareQuery((db, { recipientId, time, sequenceNumber }: PageParameters) =>
  selectNotifications(db, recipientId)
    .where(buildNewestOfGroupFilter(db, recipientId))
    .where(sql<SqlBool>`${sortKey} < (${time}::timestamptz, ${sequenceNumber}::bigint)`)
    .orderBy('notification.createdAt', 'desc')
    .orderBy('notification.sequenceNumber', 'desc')
    .limit(PAGE_QUERY_LIMIT),
);

const queryUnreadCount = prepareQuery((db, { recipientId }: QueryParameters<{ recipientId: string }>) =>
  selectVisibleNotifications(db, recipientId)
    .where(buildNewestOfGroupFilter(db, recipientId))
    .where('notification.isRead', '=', sql.lit(false))
    .select((eb) => eb.fn.countAll<number>().as('unreadCount')),
);

/** Lists the viewer's notifications, newest first. */
export async function fetchNotificationPage(
  db: Database,
  { viewerId, publicUrl }: Viewer,
  cursor?: string,
): Promise<Page<Notification>> {
  const [time, sequenceNumber] = cursor ? parseCursor(cursor, sortKeySchema) : FIRST_PAGE_SORT_KEY;
  return buildPage(
    await queryPage(db, { recipientId: viewerId, time, sequenceNumber }),
    (row) => [row.createdAt, row.sequenceNumber],
    (row) => buildNotification(publicUrl, row),
  );
}

/** Counts the items of the list that have `isRead: false`. */
export async function countUnreadNotifications(db: Database, recipientId: string): Promise<number> {
  const [row] = await queryUnreadCount(db, { recipientId });
  return row?.unreadCount ?? 0;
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
