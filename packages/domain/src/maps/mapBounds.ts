import { wrapLongitude, type Coordinates } from '../coordinates';

/** Degrees. Across the antimeridian, `west` is below -180 or `east` is above 180. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** Gives the bounds of a single point an area. */
const MARGIN_DEGREES = 0.01;
const GRID_CELLS_PER_SPAN = 4;

/** Returns the narrowest bounds around `points`, which can cross the antimeridian, or null without points. */
export function calculateBounds(points: Coordinates[]): Bounds | null {
  const lngs = points.map(({ lng }) => wrapLongitude(lng)).sort((first, second) => first - second);
  const lats = points.map(({ lat }) => lat);
  const maxLng = lngs.at(-1);
  if (maxLng === undefined) return null;

  // The bounds are the complement of the widest gap between two neighbouring longitudes.
  let [west, east] = [-Infinity, Infinity];
  let previousLng = maxLng - 360;
  for (const lng of lngs) {
    if (previousLng + 360 - lng < east - west) [west, east] = [lng, previousLng + 360];
    previousLng = lng;
  }
  const south = Math.max(lats.reduce((min, lat) => Math.min(min, lat)) - MARGIN_DEGREES, -90);
  const north = Math.min(lats.reduce((max, lat) => Math.max(max, lat)) + MARGIN_DEGREES, 90);
  return [west - MARGIN_DEGREES, south, east + MARGIN_DEGREES, north];
}

export function isWithinBounds({ lat, lng }: Coordinates, [west, south, east, north]: Bounds): boolean {
  const degreesEastOfWest = (((lng - west) % 360) + 360) % 360;
  return lat >= south && lat <= north && degreesEastOfWest <= east - west;
}

/** Grows `bounds` to the lines of a grid that scales with them, so that a small pan gives the same result. */
export function snapBoundsToGrid([west, south, east, north]: Bounds): Bounds {
  const cellSize = 2 ** Math.floor(Math.log2(Math.max(east - west, MARGIN_DEGREES) / GRID_CELLS_PER_SPAN));
  const roundDown = (degrees: number) => Math.floor(degrees / cellSize) * cellSize;
  const roundUp = (degrees: number) => Math.ceil(degrees / cellSize) * cellSize;
  return [roundDown(west), Math.max(roundDown(south), -90), roundUp(east), Math.min(roundUp(north), 90)];
}
