import type { PublicCoordinates } from '@carspotting/domain/coordinates';
import { sql, type NotNull, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { buildAnyId, PREPARED_STATEMENT } from '../../database/preparedStatements';
import { buildBoundedCount, buildCappedCount, SMALL_COUNT_LIMIT } from '../spots/spotCounts';
import type { Viewer } from '../viewer';
import { buildSpotVisibilityFilter, LISTED_CANDIDATE_FILTER, selectVisibleSpots } from '../visibility';
import { buildBoundingBoxFilter, type BoundingBox } from './boundingBox';
import type { DiscoverMap } from './mapSchemas';
import { buildMapSpot, selectMapSpots } from './mapSpots';

/** Spots read in one batch, for each group that is asked for. */
const BATCH_SIZE_FACTOR = 3;

export interface MapGroupFilter {
  boundingBox?: BoundingBox;
  countryCode?: string;
  groupLimit: number;
}

interface GroupLocation extends PublicCoordinates {
  newestSpotId: string;
}

function buildGroupId({ latThousandths, lngThousandths }: PublicCoordinates): string {
  return `${latThousandths},${lngThousandths}`;
}

/** Visibility is a column, not a filter, so that only the rows within the limit are joined with their owners. */
function selectLocatedSpots(db: Database, viewerId: string, { boundingBox, countryCode }: MapGroupFilter) {
  const isVisible = sql<boolean>`(
    select ${buildSpotVisibilityFilter(viewerId, 'listed')} from "user" owner where owner.id = spot."ownerId"
  )`;
  let query = db.selectFrom('spot').where(LISTED_CANDIDATE_FILTER).where('spot.publicLatThousandths', 'is not', null);
  if (boundingBox) query = query.where(buildBoundingBoxFilter(boundingBox));
  if (countryCode) query = query.where('spot.publicCountryCode', '=', countryCode);
  return query
    .select([
      'spot.id as newestSpotId',
      'spot.createdAt',
      isVisible.as('isVisible'),
      'spot.publicLatThousandths as latThousandths',
      'spot.publicLngThousandths as lngThousandths',
    ])
    .$narrowType<{ latThousandths: NotNull; lngThousandths: NotNull }>()
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc');
}

/** Reads spots newest first. A further batch, without the groups found so far, follows large groups or invisible spots. */
async function listGroupLocations(db: Database, viewerId: string, filter: MapGroupFilter): Promise<GroupLocation[]> {
  const batchSize = filter.groupLimit * BATCH_SIZE_FACTOR;
  const locationsById = new Map<string, GroupLocation>();
  let lastRow: { createdAt: Date; newestSpotId: string } | undefined;
  do {
    let query = selectLocatedSpots(db, viewerId, filter).limit(batchSize);
    if (lastRow) {
      const groupId = sql`spot."publicLatThousandths" || ',' || spot."publicLngThousandths"`;
      query = query
        .where(sql<SqlBool>`(spot."createdAt", spot.id) < (${lastRow.createdAt}, ${lastRow.newestSpotId})`)
        .where(sql<SqlBool>`${groupId} <> all(${[...locationsById.keys()]}::text[])`);
    }
    const rows = await query.execute();
    for (const row of rows) {
      if (row.isVisible && !locationsById.has(buildGroupId(row))) locationsById.set(buildGroupId(row), row);
    }
    lastRow = rows[batchSize - 1];
  } while (lastRow && locationsById.size < filter.groupLimit);
  return [...locationsById.values()].slice(0, filter.groupLimit);
}

/** Groups the listed spots by equal public coordinates. The group with the newest spot is first. */
export async function getMapGroups(db: Database, viewer: Viewer, filter: MapGroupFilter): Promise<DiscoverMap> {
  const locations = await listGroupLocations(db, viewer.viewerId, filter);
  const newestSpots = selectMapSpots(db, viewer.viewerId, 'listed')
    .select([
      'spot.createdAt',
      'spot.publicLatThousandths as latThousandths',
      'spot.publicLngThousandths as lngThousandths',
    ])
    .where('spot.id', '=', buildAnyId(locations.map((location) => location.newestSpotId)))
    .where('spot.publicLatThousandths', 'is not', null)
    .$narrowType<{ latThousandths: NotNull; lngThousandths: NotNull }>();
  const groupSpots = selectVisibleSpots(db, viewer.viewerId, 'listed')
    .where('spot.publicLatThousandths', '=', sql.ref<number>('newest.latThousandths'))
    .where('spot.publicLngThousandths', '=', sql.ref<number>('newest.lngThousandths'));
  const rows = await db
    .selectFrom(newestSpots.as('newest'))
    .selectAll()
    .select(buildBoundedCount(groupSpots, SMALL_COUNT_LIMIT).as('spotCount'))
    .orderBy('newest.createdAt', 'desc')
    .orderBy('newest.id', 'desc')
    .modifyEnd(PREPARED_STATEMENT)
    .execute();

  return {
    type: 'FeatureCollection',
    features: rows.map((row) => ({
      type: 'Feature',
      id: buildGroupId(row),
      geometry: { type: 'Point', coordinates: [row.lngThousandths / 1000, row.latThousandths / 1000] },
      properties: { ...buildCappedCount(row.spotCount, SMALL_COUNT_LIMIT), newestSpot: buildMapSpot(viewer, row) },
    })),
  };
}
