import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import { buildPage, buildTimeCursorFilter, PAGE_QUERY_LIMIT, type Page } from '../../http/pagination';
import {
  buildListedUser,
  canSeeAccountDetails,
  selectListedUsers,
  type ListedUser,
} from '../../services/users/listedUsers';
import type { Viewer } from '../../services/viewer';
import { createUserNotFoundError } from '../../services/visibility';

const FOLLOW_LISTS = {
  followers: { ownerColumn: 'link.followeeId', listedColumn: 'link.followerId', status: 'active' },
  following: { ownerColumn: 'link.followerId', listedColumn: 'link.followeeId', status: 'active' },
  requests: { ownerColumn: 'link.followeeId', listedColumn: 'link.followerId', status: 'pending' },
} as const;

interface FollowListRequest {
  listName: keyof typeof FOLLOW_LISTS;
  /** Whose list it is. */
  userId: string;
  cursor?: string;
}

/** Lists the newest follow first. The lists of a private account are empty for those who do not follow it. */
export async function fetchFollowPage(
  db: Database,
  { viewerId, publicUrl }: Viewer,
  { listName, userId, cursor }: FollowListRequest,
): Promise<Page<ListedUser>> {
  const listOwner = await selectListedUsers(db, viewerId)
    .where('user.id', '=', userId)
    .modifyEnd(PREPARED_STATEMENT)
    .executeTakeFirst();
  if (!listOwner) throw createUserNotFoundError(userId);
  if (!canSeeAccountDetails(viewerId, listOwner)) return { items: [], nextCursor: null };

  const { ownerColumn, listedColumn, status } = FOLLOW_LISTS[listName];
  const rows = await selectListedUsers(db, viewerId)
    .innerJoin('follow as link', listedColumn, 'user.id')
    .select('link.createdAt')
    .where(ownerColumn, '=', userId)
    .where('link.status', '=', status)
    .where(buildTimeCursorFilter(cursor, 'link.createdAt', listedColumn))
    .orderBy('link.createdAt', 'desc')
    .orderBy(listedColumn, 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .modifyEnd(PREPARED_STATEMENT)
    .execute();
  return buildPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => buildListedUser(publicUrl, row),
  );
}
