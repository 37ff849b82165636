import { sql, type Expression, type SqlBool } from 'kysely';
import type { CoordinateRange, CoordinateRanges } from './boundingBox';

type Thousandths = number | Expression<number>;

export const SPOT_LAT = sql.ref<number>('spot.publicLatThousandths');
export const SPOT_LNG = sql.ref<number>('spot.publicLngThousandths');

/** Returns the band of 0.064° that `lat` is in. It is the first column of the index `spot_listed_coordinates`. */
export function buildLatitudeBand(lat: Thousandths): Expression<number> {
  return sql<number>`(${lat}::integer >> 6)`;
}

/** Hides the bounds from the planner, so that every viewport has the same plan. */
export function buildRangeFilter(coordinate: Expression<number>, { min, max }: CoordinateRange): Expression<SqlBool> {
  return sql<SqlBool>`${coordinate} between (select ${min}::integer) and (select ${max}::integer)`;
}

/** Matches the spots whose public coordinates are inside the ranges. */
export function buildAreaFilter({ latRange, lngRanges }: CoordinateRanges): Expression<SqlBool> {
  const lngFilters = lngRanges.map((lngRange) => buildRangeFilter(SPOT_LNG, lngRange));
  return sql<SqlBool>`(${buildRangeFilter(SPOT_LAT, latRange)} and (${sql.join(lngFilters, sql` or `)}))`;
}

/** Matches the spots at exactly these public coordinates. */
export function buildPointFilter(lat: Thousandths, lng: Thousandths): Expression<SqlBool> {
  return sql<SqlBool>`(
    ${buildLatitudeBand(SPOT_LAT)} = ${buildLatitudeBand(lat)} and ${SPOT_LAT} = ${lat} and ${SPOT_LNG} = ${lng}
  )`;
}
