import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';

const DETAILED_BOUNDS = { west: -6, south: 42, east: 17, north: 56 };
const DETAILED_STEPS_PER_DEGREE = 1000;
const COARSE_STEPS_PER_DEGREE = 5;
const MIN_RING_POINT_COUNT = 4;

/** Rounds to a grid that is fine in Western Europe, where the demo spots are. Shared borders stay aligned. */
function snapToGrid([lng = 0, lat = 0]: Position): [number, number] {
  const { west, south, east, north } = DETAILED_BOUNDS;
  const isDetailed = lng > west && lng < east && lat > south && lat < north;
  const stepsPerDegree = isDetailed ? DETAILED_STEPS_PER_DEGREE : COARSE_STEPS_PER_DEGREE;
  return [Math.round(lng * stepsPerDegree) / stepsPerDegree, Math.round(lat * stepsPerDegree) / stepsPerDegree];
}

/** Drops repeated grid points, and continues past ±180° where `ring` crosses the antimeridian. */
function simplifyRing(ring: Position[]): Position[] {
  const points: [number, number][] = [];
  for (const [lng, lat] of ring.map(snapToGrid)) {
    const [previousLng, previousLat] = points.at(-1) ?? [lng, NaN];
    const unwrappedLng = lng + 360 * Math.round((previousLng - lng) / 360);
    if (unwrappedLng !== previousLng || lat !== previousLat) points.push([unwrappedLng, lat]);
  }
  return points;
}

/** Builds the GeoJSON of the preview's offline map from world-atlas. */
export async function buildCountryOutlines(): Promise<MultiPolygon> {
  const atlasPath = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  const topology = JSON.parse(await readFile(atlasPath, 'utf8'));
  const countries = feature(topology, topology.objects.countries) as unknown as FeatureCollection<
    Polygon | MultiPolygon
  >;
  const coordinates = countries.features
    // Antarctica's outline encloses the pole, so it is not a closed ring on a Mercator map.
    .filter(({ properties }) => properties?.name !== 'Antarctica')
    .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .map((rings) => rings.map(simplifyRing).filter((ring) => ring.length >= MIN_RING_POINT_COUNT))
    .filter((rings) => rings.length > 0);
  return { type: 'MultiPolygon', coordinates };
}
