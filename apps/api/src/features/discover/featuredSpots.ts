import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import { buildPage, buildTimeCursorFilter, PAGE_SIZE, type Page, type PageRequest } from '../../http/pagination';
import { buildSpot, selectSpots } from '../../services/spots/spotDetails';
import type { Spot, SpotSummary } from '../../services/spots/spotSchemas';
import { buildSpotSummary, selectSpotSummaries } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';

/** Also in the condition of the index `spot_listed_story`. */
const MIN_STORY_PHOTO_COUNT = 3;

/** Lists the spots that hold a first appearance, newest award first. */
export async function listFirstAppearances(
  db: Database,
  viewer: Viewer,
  { cursor, pageSize = PAGE_SIZE }: PageRequest,
): Promise<Page<SpotSummary>> {
  const rows = await selectSpotSummaries(db, viewer.viewerId, 'featured')
    .innerJoin('firstAppearance as award', 'award.spotId', 'spot.id')
    .select('award.createdAt as awardedAt')
    .where(buildTimeCursorFilter(cursor, 'award.createdAt', 'award.spotId'))
    .orderBy('award.createdAt', 'desc')
    .orderBy('award.spotId', 'desc')
    .limit(sql.lit(pageSize + 1))
    .modifyEnd(PREPARED_STATEMENT)
    .execute();
  return buildPage(
    rows,
    (row) => [row.awardedAt, row.id],
    (row) => buildSpotSummary(viewer, row),
    pageSize,
  );
}

/** Lists the spots that have enough photos for a story, newest first. */
export async function listUpCloseSpots(
  db: Database,
  viewer: Viewer,
  { cursor, pageSize = PAGE_SIZE }: PageRequest,
): Promise<Page<Spot>> {
  const rows = await selectSpots(db, viewer.viewerId, 'featured')
    .where('spot.photoCount', '>=', sql.lit(MIN_STORY_PHOTO_COUNT))
    .where(buildTimeCursorFilter(cursor, 'spot.createdAt', 'spot.id'))
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc')
    .limit(sql.lit(pageSize + 1))
    .modifyEnd(PREPARED_STATEMENT)
    .execute();
  return buildPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => buildSpot(viewer, row),
    pageSize,
  );
}
