import { expect, test } from 'vitest';
import { normalizeCoordinates, roundToPublicCoordinates } from './coordinates';

test.each([
  [0, 0],
  [0, 360],
  [NaN, 4],
  [52, Infinity],
  [null, 4],
  [91, 4],
])('treats (%s, %s) as no location', (lat, lng) => {
  expect(normalizeCoordinates(lat, lng)).toBeNull();
});

test('treats a point on the prime meridian as a location', () => {
  expect(normalizeCoordinates(51.478, 0)).toEqual({ lat: 51.478, lng: 0 });
});

test('wraps a longitude west of the antimeridian', () => {
  expect(normalizeCoordinates(10, -186.6)).toEqual({ lat: 10, lng: 173.4 });
});

test('rounds points on both sides of the prime meridian to the same public coordinates', () => {
  expect(roundToPublicCoordinates({ lat: 51.478, lng: -0.0004 })).toEqual(
    roundToPublicCoordinates({ lat: 51.478, lng: 0.0004 }),
  );
});
