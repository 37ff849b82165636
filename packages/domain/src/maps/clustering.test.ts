import { toMercator } from '@turf/projection';
import { expect, test } from 'vitest';
import { CLUSTER_RADIUS_PX, clusterByDistance } from './clustering';

const AMSTERDAM = { lat: 52.37, lng: 4.89 };
const TOKYO = { lat: 35.68, lng: 139.69 };

function listClusterSizes(points, zoom) {
  const items = points.map((coordinates) => ({ coordinates }));
  return clusterByDistance(items, zoom).map((cluster) => cluster.length);
}

function convertPixelsToDegrees(pixels, zoom) {
  return (pixels * 360) / (512 * 2 ** zoom);
}

function measurePixelDistance(first, second, zoom) {
  const [[x1, y1], [x2, y2]] = [first, second].map(({ lat, lng }) => toMercator([lng, lat]));
  return (Math.hypot(x1 - x2, y1 - y2) / 40_075_016.686) * 512 * 2 ** zoom;
}

function createScatteredItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => ({
    coordinates: { lat: 50 + ((index * 0.618034) % 1) * 4, lng: 3 + (index / itemCount) * 5 },
  }));
}

test.each([
  [39, [2]],
  [41, [1, 1]],
])('two points %i px apart give the cluster sizes %j', (pixels, expectedSizes) => {
  const neighbour = { ...AMSTERDAM, lng: AMSTERDAM.lng + convertPixelsToDegrees(pixels, 10) };

  expect(listClusterSizes([AMSTERDAM, neighbour], 10)).toEqual(expectedSizes);
});

test('a degree of latitude covers more pixels away from the equator', () => {
  const offset = convertPixelsToDegrees(30, 10);
  const buildPair = (lat) => [lat, lat + offset].map((pointLat) => ({ lat: pointLat, lng: 5 }));

  expect(listClusterSizes(buildPair(1), 10)).toEqual([2]);
  expect(listClusterSizes(buildPair(60), 10)).toEqual([1, 1]);
});

test('30 spots at one point stay one cluster at the highest zoom', () => {
  expect(listClusterSizes(Array(30).fill(AMSTERDAM), 18)).toEqual([30]);
});

test('the counts of two spots in Amsterdam and one in Tokyo total 3 at every zoom', () => {
  const points = [AMSTERDAM, { lat: 52.36, lng: 4.88 }, TOKYO];

  for (let zoom = -1; zoom <= 18; zoom += 0.25) {
    expect(listClusterSizes(points, zoom).reduce((sum, size) => sum + size)).toBe(3);
  }
});

test('points on both sides of the antimeridian form one cluster', () => {
  const points = [179.99, -179.99].map((lng) => ({ lat: -17, lng }));

  expect(listClusterSizes(points, 8)).toEqual([2]);
});

test('a point at a pole is kept', () => {
  const points = [90, -90].map((lat) => ({ lat, lng: 10 }));

  expect(listClusterSizes(points, 3)).toEqual([1, 1]);
});

test('each of 5,000 spots is in one cluster, within the radius of its anchor', () => {
  const items = createScatteredItems(5000);

  const clusters = clusterByDistance(items, 7);

  const distances = clusters.flatMap((cluster) =>
    cluster.map((item) => measurePixelDistance(cluster[0].coordinates, item.coordinates, 7)),
  );
  expect([distances.length, new Set(clusters.flat()).size]).toEqual([5000, 5000]);
  expect(Math.max(...distances)).toBeLessThanOrEqual(CLUSTER_RADIUS_PX);
});

test('no two anchors are within the radius, which bounds the markers of a viewport', () => {
  const anchors = clusterByDistance(createScatteredItems(5000), 6).map(([anchor]) => anchor.coordinates);

  const distances = anchors.flatMap((anchor, index) =>
    anchors.slice(index + 1).map((other) => measurePixelDistance(anchor, other, 6)),
  );
  expect(Math.min(...distances)).toBeGreaterThan(CLUSTER_RADIUS_PX);
});
