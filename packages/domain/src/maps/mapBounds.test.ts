import { expect, test } from 'vitest';
import { calculateBounds, isWithinBounds, snapBoundsToGrid } from './mapBounds';

function calculateRoundedBounds(lngs) {
  return calculateBounds(lngs.map((lng) => ({ lat: 10, lng }))).map(Math.round);
}

test('no points have no bounds', () => {
  expect(calculateBounds([])).toBeNull();
});

test('the bounds of one point have an area', () => {
  const [west, south, east, north] = calculateBounds([{ lat: 52, lng: 5 }]);

  expect((east - west) * (north - south)).toBeGreaterThan(0);
});

test('bounds span from the westernmost to the easternmost point', () => {
  expect(calculateRoundedBounds([140, 5, -3])).toEqual([-3, 10, 140, 10]);
});

test('bounds cross the antimeridian when that is narrower', () => {
  expect(calculateRoundedBounds([175, -170, 178])).toEqual([175, 10, 190, 10]);
});

test.each([
  [-175, [170, 0, 190, 20], true],
  [175, [-190, 0, -170, 20], true],
  [160, [170, 0, 190, 20], false],
  [-100, [-300, 0, 300, 20], true],
  [175, [170, 11, 190, 20], false],
])('latitude 10, longitude %i within %j is %s', (lng, bounds, expected) => {
  expect(isWithinBounds({ lat: 10, lng }, bounds)).toBe(expected);
});

test('a small pan snaps to the same bounds, which contain both viewports', () => {
  expect(snapBoundsToGrid([4.1, 51.1, 6.2, 53.3])).toEqual([4, 51, 6.5, 53.5]);
  expect(snapBoundsToGrid([4.2, 51.2, 6.3, 53.4])).toEqual([4, 51, 6.5, 53.5]);
});

test('snapped latitudes stay within the poles', () => {
  expect(snapBoundsToGrid([-180, -85, 180, 85])).toEqual([-192, -90, 192, 90]);
});
