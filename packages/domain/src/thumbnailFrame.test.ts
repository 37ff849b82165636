import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FULL_BOX } from './photoEdits';
import { calculateCoverBox, calculateThumbnailFrame, intersectBoxes } from './thumbnailFrame';

const PORTRAIT = { width: 900, height: 1200 };
const TOLERANCE = 1e-9;

const fractionArbitrary = fc.double({ min: 0, max: 0.9, noNaN: true });
const boxArbitrary = fc
  .tuple(fractionArbitrary, fractionArbitrary, fractionArbitrary, fractionArbitrary)
  .map(([x, y, right, bottom]) => ({ x, y, w: (1 - x) * (1 - right), h: (1 - y) * (1 - bottom) }));
const inputArbitrary = fc.record({
  photoSize: fc.record({ width: fc.integer({ min: 1, max: 3072 }), height: fc.integer({ min: 1, max: 3072 }) }),
  crop: fc.option(boxArbitrary),
  focusBox: fc.option(boxArbitrary),
});

function assertForAllInputs(predicate) {
  fc.assert(fc.property(inputArbitrary, predicate), { seed: 1, numRuns: 500 });
}

test('centres the frame without a focus box', () => {
  const frame = calculateThumbnailFrame({ photoSize: PORTRAIT, crop: null, focusBox: null });

  expect(frame).toEqual({ source: { x: 0, y: 0.25, w: 1, h: 0.5 }, destination: FULL_BOX, hasFill: false });
});

test('moves the frame to a car at the bottom of a portrait photo', () => {
  const focusBox = { x: 0.1, y: 0.75, w: 0.8, h: 0.2 };

  const { source } = calculateThumbnailFrame({ photoSize: PORTRAIT, crop: null, focusBox });

  expect(source).toEqual({ x: 0, y: 0.5, w: 1, h: 0.5 });
});

test('centres the frame in the crop when the focus box is outside it', () => {
  const crop = { x: 0, y: 0, w: 1, h: 0.75 };

  const { source } = calculateThumbnailFrame({ photoSize: PORTRAIT, crop, focusBox: { x: 0, y: 0.8, w: 1, h: 0.2 } });

  expect(source).toEqual({ x: 0, y: 0.125, w: 1, h: 0.5 });
});

test('shows a car that does not fit whole, with fill on both sides', () => {
  const frame = calculateThumbnailFrame({ photoSize: PORTRAIT, crop: null, focusBox: FULL_BOX });

  expect(frame).toEqual({ source: FULL_BOX, destination: { x: 0.25, y: 0, w: 0.5, h: 1 }, hasFill: true });
});

test('positions a square cover box on the focus box', () => {
  const focusBox = { x: 0.4, y: 0.9, w: 0.2, h: 0.1 };

  expect(calculateCoverBox({ photoSize: PORTRAIT, crop: null, focusBox }, 1)).toEqual({ x: 0, y: 0.25, w: 1, h: 0.75 });
});

test('never shows an area outside the crop', () => {
  assertForAllInputs((input) => {
    const { source } = calculateThumbnailFrame(input);
    const overlap = intersectBoxes(source, input.crop ?? FULL_BOX);
    expect(overlap.w * overlap.h).toBeGreaterThan(source.w * source.h - TOLERANCE);
  });
});

test('keeps at least 96% of the focus box that the crop contains', () => {
  assertForAllInputs((input) => {
    const focus = input.focusBox && intersectBoxes(input.focusBox, input.crop ?? FULL_BOX);
    fc.pre(focus !== null && focus.w * focus.h > TOLERANCE);
    const overlap = intersectBoxes(calculateThumbnailFrame(input).source, focus);
    expect((overlap.w * overlap.h) / (focus.w * focus.h)).toBeGreaterThan(0.96);
  });
});

test('never distorts the photo', () => {
  assertForAllInputs((input) => {
    const { source, destination } = calculateThumbnailFrame(input);
    const sourceRatio = (source.w * input.photoSize.width) / (source.h * input.photoSize.height);
    expect((destination.w * 3) / (destination.h * 2) / sourceRatio).toBeCloseTo(1);
  });
});
