import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { buildOpaqueText, PREPARED_STATEMENT } from '../../database/preparedStatements';
import { LISTED_CANDIDATE_FILTER } from '../visibility';
import { selectVisibleSpotKeys } from '../visibleSpotKeys';
import { convertToCoordinateRanges, type BoundingBox, type CoordinateRanges } from './boundingBox';
import { buildAreaFilter, buildLatitudeBand, buildRangeFilter, SPOT_LAT, SPOT_LNG } from './coordinateFilters';

/** Spots in the first attempt of `searchByTime`, for each group that is asked for. */
const INITIAL_SPOTS_PER_GROUP = 2;
const SPOT_LIMIT_GROWTH_FACTOR = 4;

/** A viewport that lacks enough groups since this time has few spots, so reading all of them is faster. */
const RECENT_PERIOD_START = sql<Date>`(
  select max("createdAt") - interval '14 days' from spot where ${LISTED_CANDIDATE_FILTER}
)`;

export interface MapGroupFilter {
  boundingBox?: BoundingBox;
  countryCode?: string;
  groupLimit: number;
}

function selectLocatedSpots(db: Database, viewerId: string, countryCode: string | undefined) {
  const spots = selectVisibleSpotKeys(db, viewerId, 'listed')
    .select(['spot.id', 'spot.createdAt', SPOT_LAT.as('lat'), SPOT_LNG.as('lng')])
    .where(SPOT_LAT, 'is not', null);
  return countryCode ? spots.where('spot.publicCountryCode', '=', buildOpaqueText(countryCode)) : spots;
}

type LocatedSpotQuery = ReturnType<typeof selectLocatedSpots>;

/** Groups the newest of `spots`, and repeats that with more of them while large groups leave too few. */
async function searchByTime(db: Database, spots: LocatedSpotQuery, groupLimit: number): Promise<string[]> {
  for (let spotLimit = groupLimit * INITIAL_SPOTS_PER_GROUP; ; spotLimit *= SPOT_LIMIT_GROWTH_FACTOR) {
    const { spotIds, spotCount } = await db
      .with('recent', () =>
        spots.orderBy('spot.createdAt', 'desc').orderBy('spot.id', 'desc').limit(sql.lit(spotLimit)),
      )
      .selectNoFrom([
        sql<number>`(select count(*) from recent)`.as('spotCount'),
        sql<string[]>`array_to_json(array(
          select id
          from (select distinct on (lat, lng) id, "createdAt" from recent order by lat, lng, "createdAt" desc, id desc) newest
          order by "createdAt" desc, id desc limit ${sql.lit(groupLimit)}
        ))`.as('spotIds'),
      ])
      .modifyEnd(PREPARED_STATEMENT)
      .executeTakeFirstOrThrow();
    if (spotIds.length === groupLimit || spotCount < spotLimit) return spotIds;
  }
}

/** Groups all of `spots` inside the ranges, with one scan of `spot_listed_coordinates` for each band of latitude. */
async function searchByArea(
  db: Database,
  spots: LocatedSpotQuery,
  { latRange, lngRanges }: CoordinateRanges,
  groupLimit: number,
): Promise<string[]> {
  const newestSpotsOfBand = spots
    .distinctOn([SPOT_LNG, SPOT_LAT])
    .where(buildLatitudeBand(SPOT_LAT), '=', sql.ref<number>('band'))
    .where(buildRangeFilter(SPOT_LAT, latRange))
    .where((eb) => eb.between(SPOT_LNG, sql.ref<number>('lng_range.min'), sql.ref<number>('lng_range.max')))
    .orderBy(SPOT_LNG, 'desc')
    .orderBy(SPOT_LAT, 'desc')
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc');
  const { rows } = await sql<{ id: string }>`
    select newest.id
    from
      generate_series((select ${buildLatitudeBand(latRange.min)}), ${buildLatitudeBand(latRange.max)}) as band,
      json_to_recordset(${JSON.stringify(lngRanges)}) as lng_range (min integer, max integer),
      lateral ${newestSpotsOfBand} as newest
    order by newest."createdAt" desc, newest.id desc limit ${sql.lit(groupLimit)}
    ${PREPARED_STATEMENT}
  `.execute(db);
  return rows.map((row) => row.id);
}

/**
 * Lists the id of the newest visible spot of each group, for the `groupLimit` groups with the newest spots. The planner
 * cannot choose between the two searches, because it takes latitude and longitude for independent.
 */
export async function listNewestSpotIds(db: Database, viewerId: string, filter: MapGroupFilter): Promise<string[]> {
  const { boundingBox, countryCode, groupLimit } = filter;
  const spots = selectLocatedSpots(db, viewerId, countryCode);
  if (!boundingBox) return searchByTime(db, spots, groupLimit);

  const ranges = convertToCoordinateRanges(boundingBox);
  const recentSpots = spots.where(buildAreaFilter(ranges)).where('spot.createdAt', '>', RECENT_PERIOD_START);
  const recentIds = await searchByTime(db, recentSpots, groupLimit);
  return recentIds.length === groupLimit ? recentIds : searchByArea(db, spots, ranges, groupLimit);
}
