import { calculateContainedSize, calculateZoomedOffset, clampOffset } from './zoomGeometry';

test.each([
  [4, { width: 400, height: 100 }],
  [0.5, { width: 150, height: 300 }],
])('fits a photo of aspect ratio %d whole', (aspectRatio, expectedSize) => {
  expect(calculateContainedSize(aspectRatio, { width: 400, height: 300 })).toEqual(expectedSize);
});

test('keeps the pixel under the fingers in place while zooming', () => {
  expect(calculateZoomedOffset(0, 100, 2)).toBe(-100);
});

test('stops a zoomed photo at its edge', () => {
  expect(clampOffset(500, 800, 400)).toBe(200);
});
