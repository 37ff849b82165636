import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { QueryParameters } from '../../database/preparedQuery';
import { buildPage, type Page, type PageRequest } from '../../http/pagination';
import { preparePageQuery } from '../../http/preparedPages';
import { buildSpot, selectSpots } from '../../services/spots/spotDetails';
import type { Spot, SpotSummary } from '../../services/spots/spotSchemas';
import { buildSpotSummary, selectSpotSummaries } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';

/** Also in the condition of the index `spot_listed_story`. */
const MIN_STORY_PHOTO_COUNT = 3;

const queryFirstAppearances = preparePageQuery((db, { viewerId }: QueryParameters<{ viewerId: string }>, bounds) =>
  selectSpotSummaries(db, viewerId, 'featured')
    .innerJoin('firstAppearance as award', 'award.spotId', 'spot.id')
    .select('award.createdAt as awardedAt')
    .where(bounds.buildCursorFilter('award.createdAt', 'award.spotId'))
    .orderBy('award.createdAt', 'desc')
    .orderBy('award.spotId', 'desc')
    .limit(bounds.rowLimit),
);

/** Lists the spots that hold a first appearance, newest award first. */
export async function listFirstAppearances(
  db: Database,
  viewer: Viewer,
  page: PageRequest,
): Promise<Page<SpotSummary>> {
  return buildPage(
    await queryFirstAppearances(db, { viewerId: viewer.viewerId }, page),
    (row) => [row.awardedAt, row.id],
    (row) => buildSpotSummary(viewer, row),
    page.pageSize,
  );
}

const queryUpCloseSpots = preparePageQuery((db, { viewerId }: QueryParameters<{ viewerId: string }>, bounds) =>
  selectSpots(db, viewerId, 'featured')
    .where('spot.photoCount', '>=', sql.lit(MIN_STORY_PHOTO_COUNT))
    .where(bounds.buildCursorFilter('spot.createdAt', 'spot.id'))
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc')
    .limit(bounds.rowLimit),
);

/** Lists the spots that have enough photos for a story, newest first. */
export async function listUpCloseSpots(db: Database, viewer: Viewer, page: PageRequest): Promise<Page<Spot>> {
  return buildPage(
    await queryUpCloseSpots(db, { viewerId: viewer.viewerId }, page),
    (row) => [row.createdAt, row.id],
    (row) => buildSpot(viewer, row),
    page.pageSize,
  );
}
