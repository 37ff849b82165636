import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { buildAnyId, PREPARED_STATEMENT } from '../../database/preparedStatements';
import { buildPage, buildTimeCursorFilter, PAGE_QUERY_LIMIT, type Page } from '../../http/pagination';
import { buildSpot, selectSpots } from '../../services/spots/spotDetails';
import type { Spot } from '../../services/spots/spotSchemas';
import type { Viewer } from '../../services/viewer';
import { selectVisibleSpotKeys } from '../../services/visibleSpotKeys';

/**
 * Only the followees whose newest spot is among the newest can have a spot on the page. So this reads one spot of
 * each followee, and a page of spots of at most a page of followees, however many spots they have.
 */
async function listPageSpotIds(db: Database, viewerId: string, cursor?: string): Promise<string[]> {
  const followeeSpots = selectVisibleSpotKeys(db, viewerId)
    .select(['spot.id', 'spot.createdAt'])
    .where('spot.ownerId', '=', sql.ref<string>('followee.followeeId'))
    .where(buildTimeCursorFilter(cursor, 'spot.createdAt', 'spot.id'))
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc');
  const { rows } = await sql<{ id: string }>`
    with recent_followee as (
      select followee."followeeId" from follow followee, lateral ${followeeSpots.limit(sql.lit(1))} newest
      where followee."followerId" = ${viewerId} and followee.status = 'active'
      order by newest."createdAt" desc, newest.id desc limit ${PAGE_QUERY_LIMIT}
    )
    select candidate.id from recent_followee followee, lateral ${followeeSpots.limit(PAGE_QUERY_LIMIT)} candidate
    order by candidate."createdAt" desc, candidate.id desc limit ${PAGE_QUERY_LIMIT}
    ${PREPARED_STATEMENT}
  `.execute(db);
  return rows.map((row) => row.id);
}

/** Lists the spots of the users whom the viewer follows, newest first. */
export async function fetchFollowingFeedPage(db: Database, viewer: Viewer, cursor?: string): Promise<Page<Spot>> {
  const spotIds = await listPageSpotIds(db, viewer.viewerId, cursor);
  const rows = await selectSpots(db, viewer.viewerId)
    .where('spot.id', '=', buildAnyId(spotIds))
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc')
    .modifyEnd(PREPARED_STATEMENT)
    .execute();
  return buildPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => buildSpot(viewer, row),
  );
}
