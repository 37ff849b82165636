import type { Database } from '../../database/database';
import { prepareQuery, type QueryParameters } from '../../database/preparedQuery';
import { buildAnyId } from '../../database/preparedStatements';
import { buildPage, type Page } from '../../http/pagination';
import { buildSpot, selectSpots } from '../../services/spots/spotDetails';
import type { Spot } from '../../services/spots/spotSchemas';
import type { Viewer } from '../../services/viewer';
import { queryFeedSpotIds } from './feedSearch';

const querySpots = prepareQuery((db, { viewerId, spotIds }: QueryParameters<{ viewerId: string; spotIds: string[] }>) =>
  selectSpots(db, viewerId)
    .where('spot.id', '=', buildAnyId(spotIds))
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc'),
);

/** `isComplete` is false when a spot became invisible between the two queries. */
async function fetchPageRows(db: Database, viewerId: string, cursor?: string) {
  const [page] = await queryFeedSpotIds(db, { viewerId }, { cursor });
  const spotIds = page?.spotIds ?? [];
  const rows = await querySpots(db, { viewerId, spotIds });
  return { rows, isComplete: rows.length === spotIds.length };
}

/** Lists the spots of the users whom the viewer follows, newest first. */
export async function fetchFollowingFeedPage(db: Database, viewer: Viewer, cursor?: string): Promise<Page<Spot>> {
  let result = await fetchPageRows(db, viewer.viewerId, cursor);
  // A page with a missing row would count as the last page, so both queries run again on one snapshot.
  if (!result.isComplete) {
    result = await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((transaction) => fetchPageRows(transaction, viewer.viewerId, cursor));
  }
  return buildPage(
    result.rows,
    (row) => [row.createdAt, row.id],
    (row) => buildSpot(viewer, row),
  );
}
