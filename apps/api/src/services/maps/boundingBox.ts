import { wrapLongitude } from '@carspotting/domain/coordinates';
import { sql, type Expression, type SqlBool } from 'kysely';

/** Degrees. A box crosses the antimeridian when `east` is less than `west`, or when one is beyond ±180. */
export type BoundingBox = [west: number, south: number, east: number, north: number];

/** Removes the error of the multiplication, so that a pin exactly on an edge is inside. */
function convertToThousandths(degrees: number): number {
  return Number((degrees * 1000).toFixed(6));
}

function buildRangeFilter(column: string, minDegrees: number, maxDegrees: number): Expression<SqlBool> {
  const min = Math.ceil(convertToThousandths(minDegrees));
  const max = Math.floor(convertToThousandths(maxDegrees));
  return sql<SqlBool>`${sql.ref(column)} between ${min} and ${max}`;
}

function buildLongitudeFilter(west: number, east: number): Expression<SqlBool> {
  if (east - west >= 360) return sql.lit(true);
  const column = 'spot.publicLngThousandths';
  const wrappedWest = wrapLongitude(west);
  const wrappedEast = wrapLongitude(east);
  if (wrappedWest <= wrappedEast) return buildRangeFilter(column, wrappedWest, wrappedEast);
  return sql<SqlBool>`(${buildRangeFilter(column, wrappedWest, 180)} or ${buildRangeFilter(column, -180, wrappedEast)})`;
}

/** Matches the spots whose public coordinates are inside the box. */
export function buildBoundingBoxFilter([west, south, east, north]: BoundingBox): Expression<SqlBool> {
  const latitudeFilter = buildRangeFilter('spot.publicLatThousandths', south, north);
  return sql<SqlBool>`(${latitudeFilter} and ${buildLongitudeFilter(west, east)})`;
}
