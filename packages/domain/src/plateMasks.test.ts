import { expect, test } from 'vitest';
import { boxSchema, MAX_PLATE_MASKS } from './photoEdits';
import { addPlateMasks } from './plateMasks';

const PHOTO_SIZE = { width: 1000, height: 500 };
const FRAME = { left: 400, top: 300, width: 200, height: 50 };

test.each(['12-ABC-3', 'M XY 1234', 'AB12 CDE'])('covers "%s" with a margin on every side', (text) => {
  const masks = addPlateMasks([], [{ text, frame: FRAME }], PHOTO_SIZE);

  expect(masks).toEqual([
    { x: expect.closeTo(0.355), y: expect.closeTo(0.56), w: expect.closeTo(0.29), h: expect.closeTo(0.18) },
  ]);
});

test('leaves other text uncovered', () => {
  expect(addPlateMasks([], [{ text: 'Bakery', frame: FRAME }], PHOTO_SIZE)).toEqual([]);
});

test.each([
  { left: -20, top: -5 },
  { left: 850, top: 470 },
])('keeps the mask of a plate at %o inside the photo', (position) => {
  const [mask] = addPlateMasks([], [{ text: '12-ABC-3', frame: { ...FRAME, ...position } }], PHOTO_SIZE);

  expect(boxSchema.safeParse(mask).success).toBe(true);
});

test('adds no second mask to a covered plate', () => {
  const lines = [{ text: '12-ABC-3', frame: FRAME }];
  const masks = addPlateMasks([], lines, PHOTO_SIZE);

  expect(addPlateMasks(masks, lines, PHOTO_SIZE)).toEqual(masks);
});

test('adds a mask to a partly covered plate', () => {
  const partialMask = { x: 0.3, y: 0.5, w: 0.2, h: 0.3 };

  expect(addPlateMasks([partialMask], [{ text: '12-ABC-3', frame: FRAME }], PHOTO_SIZE)).toHaveLength(2);
});

test('covers the largest plates when there are too many', () => {
  const smallLines = Array(MAX_PLATE_MASKS).fill({
    text: 'GB-123-D',
    frame: { left: 9, top: 9, width: 40, height: 9 },
  });

  const masks = addPlateMasks([], [...smallLines, { text: '12-ABC-3', frame: FRAME }], PHOTO_SIZE);

  expect(masks).toHaveLength(MAX_PLATE_MASKS);
  expect(masks[0].w).toBeCloseTo(0.29);
});
