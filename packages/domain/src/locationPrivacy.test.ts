import { expect, test } from 'vitest';
import { buildZoneOutline, isInsideAnyZone } from './locationPrivacy';

test('a zone reaches across the antimeridian', () => {
  expect(isInsideAnyZone({ lat: -16.8, lng: -179.999 }, [{ lat: -16.8, lng: 179.999, radiusMeters: 500 }])).toBe(true);
});

test.each([0, 52, 70, -45])('the outline of a zone at latitude %d is within 1%% of its radius', (lat) => {
  const center = { lat, lng: 5 };

  const points = buildZoneOutline({ ...center, radiusMeters: 5000 }).map(([lng, lat]) => ({ lat, lng }));

  const countPointsWithin = (radiusMeters) =>
    points.filter((point) => isInsideAnyZone(point, [{ ...center, radiusMeters }])).length;
  expect([countPointsWithin(4950), countPointsWithin(5050)]).toEqual([0, 65]);
});
