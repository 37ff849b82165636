import { wrapLongitude } from '@carspotting/domain/coordinates';

/** Degrees. A box crosses the antimeridian when `east` is less than `west`, or when one is beyond ±180. */
export type BoundingBox = [west: number, south: number, east: number, north: number];

/** Thousandths of a degree, both ends included. */
export interface CoordinateRange {
  min: number;
  max: number;
}

/** The public coordinates inside a bounding box. It has two longitude ranges when it crosses the antimeridian. */
export interface CoordinateRanges {
  latRange: CoordinateRange;
  lngRanges: CoordinateRange[];
}

/** Removes the error of the multiplication, so that a pin exactly on an edge is inside. */
function convertToThousandths(degrees: number): number {
  return Number((degrees * 1000).toFixed(6));
}

function buildRange(minDegrees: number, maxDegrees: number): CoordinateRange {
  return { min: Math.ceil(convertToThousandths(minDegrees)), max: Math.floor(convertToThousandths(maxDegrees)) };
}

function listLongitudeRanges(west: number, east: number): CoordinateRange[] {
  if (east - west >= 360) return [buildRange(-180, 180)];
  const wrappedWest = wrapLongitude(west);
  const wrappedEast = wrapLongitude(east);
  if (wrappedWest <= wrappedEast) return [buildRange(wrappedWest, wrappedEast)];
  return [buildRange(wrappedWest, 180), buildRange(-180, wrappedEast)];
}

export function convertToCoordinateRanges([west, south, east, north]: BoundingBox): CoordinateRanges {
  return { latRange: buildRange(south, north), lngRanges: listLongitudeRanges(west, east) };
}
