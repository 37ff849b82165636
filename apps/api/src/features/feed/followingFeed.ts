import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { preparePageQuery } from '../../database/preparedPages';
import { prepareQuery, type QueryParameters } from '../../database/preparedQuery';
import { buildAnyId } from '../../database/preparedStatements';
import { buildPage, type Page } from '../../http/pagination';
import { buildSpot, selectSpots } from '../../services/spots/spotDetails';
import type { Spot } from '../../services/spots/spotSchemas';
import type { Viewer } from '../../services/viewer';
import { selectVisibleSpotKeys } from '../../services/visibleSpotKeys';

/**
 * Only the followees whose newest spot is among the newest can have a spot on the page. So this reads one spot of
 * each followee, and a page of spots of at most a page of followees, however many spots they have.
 */
const queryPageSpotIds = preparePageQuery((db, { viewerId }: QueryParameters<{ viewerId: string }>, bounds) => {
  const followeeSpots = selectVisibleSpotKeys(db, viewerId)
    .select(['spot.id', 'spot.createdAt'])
    .where('spot.ownerId', '=', sql.ref<string>('followee.followeeId'))
    .where(bounds.buildCursorFilter('spot.createdAt', 'spot.id'))
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc');
  const recentFollowees = db
    .selectFrom('follow as followee')
    .crossJoinLateral(followeeSpots.limit(sql.lit(1)).as('newest'))
    .select('followee.followeeId')
    .where('followee.followerId', '=', viewerId)
    .where('followee.status', '=', sql.lit('active'))
    .orderBy('newest.createdAt', 'desc')
    .orderBy('newest.id', 'desc')
    .limit(bounds.rowLimit);
  return db
    .selectFrom(recentFollowees.as('followee'))
    .crossJoinLateral(followeeSpots.limit(bounds.rowLimit).as('candidate'))
    .select('candidate.id')
    .orderBy('candidate.createdAt', 'desc')
    .orderBy('candidate.id', 'desc')
    .limit(bounds.rowLimit);
});

const querySpots = prepareQuery((db, { viewerId, spotIds }: QueryParameters<{ viewerId: string; spotIds: string[] }>) =>
  selectSpots(db, viewerId)
    .where('spot.id', '=', buildAnyId(spotIds))
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc'),
);

/** Lists the spots of the users whom the viewer follows, newest first. */
export async function fetchFollowingFeedPage(db: Database, viewer: Viewer, cursor?: string): Promise<Page<Spot>> {
  const { viewerId } = viewer;
  const candidates = await queryPageSpotIds(db, { viewerId }, { cursor });
  const rows = await querySpots(db, { viewerId, spotIds: candidates.map(({ id }) => id) });
  return buildPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => buildSpot(viewer, row),
  );
}
