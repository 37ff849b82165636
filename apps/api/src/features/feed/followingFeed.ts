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

/** Lists the spots of the users whom the viewer follows, newest first. */
export async function fetchFollowingFeedPage(db: Database, viewer: Viewer, cursor?: string): Promise<Page<Spot>> {
  const { viewerId } = viewer;
  const [page] = await queryFeedSpotIds(db, { viewerId }, { cursor });
  const rows = await querySpots(db, { viewerId, spotIds: page?.spotIds ?? [] });
  return buildPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => buildSpot(viewer, row),
  );
}
