import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyCropAspect,
  buildCrop,
  calculatePhotoLayout,
  dragBox,
  findEdgeSide,
  getBoxRatio,
  scaleBox,
} from './cropGeometry';
import { CROP_ASPECTS, cropSchema, FULL_BOX } from './photoEdits';

const RUN_OPTIONS = { seed: 1, numRuns: 500 };
const FREE_CONSTRAINTS = { bounds: FULL_BOX, minW: 0.1, minH: 0.1, ratio: null };

const edgeLength = fc.integer({ min: 1, max: 3072 });
const photoSizes = fc.record({ width: edgeLength, height: edgeLength });
const edgeSides = fc.constantFrom(-1 as const, 0 as const, 1 as const);
const offsets = fc.double({ min: -2, max: 2, noNaN: true });
const drags = fc.array(
  fc.record({ handle: fc.record({ horizontal: edgeSides, vertical: edgeSides }), dx: offsets, dy: offsets }),
);
type Drags = typeof drags extends fc.Arbitrary<infer Value> ? Value : never;

function applyDrags(photoSize: { width: number; height: number }, aspect: (typeof CROP_ASPECTS)[number], steps: Drags) {
  const constraints = { ...FREE_CONSTRAINTS, ratio: getBoxRatio(aspect, photoSize) };
  const initialBox = applyCropAspect(FULL_BOX, aspect, photoSize);
  return steps.reduce((box, { handle, dx, dy }) => dragBox(box, handle, dx, dy, constraints), initialBox);
}

test('any sequence of drags gives a crop that the API accepts', () => {
  fc.assert(
    fc.property(photoSizes, fc.constantFrom(...CROP_ASPECTS), drags, (photoSize, aspect, steps) => {
      expect(cropSchema.safeParse({ ...applyDrags(photoSize, aspect, steps), aspect }).error).toBeUndefined();
    }),
    RUN_OPTIONS,
  );
});

test.each([
  ['1:1', 1],
  ['4:5', 0.8],
  ['16:9', 16 / 9],
] as const)('any sequence of drags keeps the %s aspect in pixels', (aspect, expectedRatio) => {
  fc.assert(
    fc.property(photoSizes, drags, (photoSize, steps) => {
      const { w, h } = applyDrags(photoSize, aspect, steps);
      expect((w * photoSize.width) / (h * photoSize.height)).toBeCloseTo(expectedRatio);
    }),
    RUN_OPTIONS,
  );
});

test('a free box never gets smaller than the minimum', () => {
  fc.assert(
    fc.property(photoSizes, drags, (photoSize, steps) => {
      const { w, h } = applyDrags(photoSize, 'free', steps);
      expect(Math.min(w, h)).toBeGreaterThan(0.0999);
    }),
    RUN_OPTIONS,
  );
});

test('dragging a corner keeps the opposite corner', () => {
  const initialBox = { x: 0.2, y: 0.3, w: 0.4, h: 0.4 };
  fc.assert(
    fc.property(offsets, offsets, fc.constantFrom(null, 1), (dx, dy, ratio) => {
      const box = dragBox(initialBox, { horizontal: -1, vertical: 1 }, dx, dy, { ...FREE_CONSTRAINTS, ratio });
      expect(box.x + box.w).toBeCloseTo(0.6);
      expect(box.y).toBeCloseTo(0.3);
    }),
    RUN_OPTIONS,
  );
});

test('moving stops at the bounds and keeps the size', () => {
  const constraints = { ...FREE_CONSTRAINTS, bounds: { x: 0.25, y: 0.25, w: 0.5, h: 0.5 } };
  const box = dragBox({ x: 0.3, y: 0.3, w: 0.25, h: 0.25 }, { horizontal: 0, vertical: 0 }, 1, -1, constraints);
  expect(box).toEqual({ x: 0.5, y: 0.25, w: 0.25, h: 0.25 });
});

test('scaling keeps the shape and stops at the bounds', () => {
  expect(scaleBox({ x: 0, y: 0.5, w: 0.5, h: 0.25 }, 10, FREE_CONSTRAINTS)).toEqual({ x: 0, y: 0.375, w: 1, h: 0.5 });
});

test('a small box keeps a middle area that moves it', () => {
  expect([2, 15, 28].map((offset) => findEdgeSide(offset, 30, 22))).toEqual([-1, 0, 1]);
});

test('a free crop of the whole photo is no crop', () => {
  expect(buildCrop(FULL_BOX, 'free')).toBeNull();
});

test('lays a photo out so that the box fills the view', () => {
  const layout = calculatePhotoLayout({ x: 0.5, y: 0.25, w: 0.5, h: 0.5 }, { width: 100, height: 50 });
  expect(layout).toEqual({ left: -100, top: -25, width: 200, height: 100 });
});
