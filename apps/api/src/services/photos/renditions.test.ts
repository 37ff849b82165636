import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { expect, test } from 'vitest';
import { createTestApi } from '../../../test/createTestApi';
import {
  BLUE,
  createGeotaggedJpeg,
  createMarkedImage,
  createSolidImage,
  expectColour,
  expectNoMetadata,
  publishPhoto,
  RED,
} from '../../../test/imageHelpers';

const CENTRE = [0.5, 0.5];
const MASK_COLOUR = [32, 32, 32];
const TOP_LEFT_QUARTER = { x: 0, y: 0, w: 0.5, h: 0.5 };

/** Per EXIF orientation, how a camera stores the upright scene: mirrored or not, then rotated clockwise. */
const STORED_TRANSFORMS = [
  [1, false, 0],
  [2, true, 0],
  [3, false, 180],
  [4, true, 180],
  [5, true, 270],
  [6, false, 270],
  [7, true, 90],
  [8, false, 90],
] as const;

test('serves no metadata or trailing video in any file', async () => {
  const content = await createGeotaggedJpeg();
  expect(await sharp(content).metadata()).toMatchObject({ exif: expect.any(Buffer), xmp: expect.any(Buffer) });

  const { original, renditions } = await publishPhoto(await createTestApi(), content);

  for (const file of [original, ...Object.values(renditions)]) await expectNoMetadata(file);
});

test.each(STORED_TRANSFORMS)(
  'crops the same corner with EXIF orientation %i',
  async (orientation, isMirrored, angle) => {
    const mirroredImage = await sharp(await createMarkedImage())
      .flop(isMirrored)
      .toBuffer();
    const content = await sharp(mirroredImage).rotate(angle).withMetadata({ orientation }).jpeg().toBuffer();

    const { photo, renditions } = await publishPhoto(await createTestApi(), content, { crop: TOP_LEFT_QUARTER });

    expect(photo).toMatchObject({ width: 60, height: 40, original: { width: 120, height: 80 } });
    for (const file of Object.values(renditions)) await expectColour(file, CENTRE, RED);
  },
);

test.each([
  ['Display P3', () => createSolidImage(32, 32).removeAlpha().withIccProfile('p3').jpeg(), RED, 12],
  [
    'CMYK',
    () => createSolidImage(32, 32, '#c04040').removeAlpha().withIccProfile('cmyk').toColourspace('cmyk').jpeg(),
    [192, 64, 64],
    20,
  ],
  ['greyscale', () => createSolidImage(32, 32, '#808080').toColourspace('b-w').jpeg(), [128, 128, 128], 4],
  ['16-bit PNG', () => createSolidImage(32, 32).toColourspace('rgb16').png(), RED, 12],
  ['transparent PNG', () => createSolidImage(32, 32, '#00000000').png(), [255, 255, 255], 4],
  ['WebP', () => createSolidImage(32, 32).webp(), RED, 12],
  ['panorama', () => createSolidImage(6000, 100).jpeg(), RED, 12],
  ['1 × 1', () => createSolidImage(1, 1).png(), RED, 12],
])('keeps the colour of a %s image', async (_name, createImage, expectedColour, tolerance) => {
  const content = await createImage().toBuffer();

  const { renditions } = await publishPhoto(await createTestApi(), content);

  for (const file of Object.values(renditions)) await expectColour(file, CENTRE, expectedColour, tolerance);
});

test('limits the full rendition to 2,048 pixels and gives the others their fixed sizes', async () => {
  const { renditions } = await publishPhoto(await createTestApi(), await createMarkedImage(3072, 768));

  expect(await sharp(renditions.full).metadata()).toMatchObject({ width: 2048, height: 512 });
  expect(await sharp(renditions.thumbnail).metadata()).toMatchObject({ width: 576, height: 384 });
  expect(await sharp(renditions.pin).metadata()).toMatchObject({ width: 144, height: 144 });
});

test('paints a plate mask into every rendition of a crop, and not into the original', async () => {
  const edits = { crop: { x: 0.5, y: 0.5, w: 0.5, h: 0.5 }, plateMasks: [{ x: 0.65, y: 0.65, w: 0.2, h: 0.2 }] };

  const { original, renditions } = await publishPhoto(await createTestApi(), await createMarkedImage(600, 400), edits);

  for (const file of Object.values(renditions)) await expectColour(file, CENTRE, MASK_COLOUR);
  await expectColour(renditions.full, [0.1, 0.1], BLUE);
  await expectColour(original, [0.75, 0.75], BLUE);
});

test('ignores a plate mask outside the crop', async () => {
  const edits = { crop: TOP_LEFT_QUARTER, plateMasks: [{ x: 0.6, y: 0, w: 0.4, h: 1 }] };

  const { renditions } = await publishPhoto(await createTestApi(), await createMarkedImage(), edits);

  await expectColour(renditions.full, CENTRE, RED);
});

test('renders a crop that is smaller than one pixel', async () => {
  const crop = { x: 0.9999, y: 0.9999, w: 0.0001, h: 0.0001 };

  const { photo } = await publishPhoto(await createTestApi(), await createMarkedImage(), { crop });

  expect(photo).toMatchObject({ width: 1, height: 1 });
});

test('positions the thumbnail on the focus box', async () => {
  const focusBox = { x: 0, y: 0, w: 0.5, h: 0.1 };

  const { renditions } = await publishPhoto(await createTestApi(), await createMarkedImage(120, 400), { focusBox });

  await expectColour(renditions.thumbnail, [0.25, 0.9], RED);
});

test('shows a focus box that does not fit whole, over a darkened fill', async () => {
  const focusBox = { x: 0, y: 0, w: 1, h: 1 };

  const { renditions } = await publishPhoto(await createTestApi(), await createMarkedImage(120, 160), { focusBox });

  await expectColour(renditions.thumbnail, [0.3, 0.05], RED);
  await expectColour(renditions.thumbnail, [0.3, 0.95], BLUE);
  await expectColour(renditions.thumbnail, [0.95, 0.95], [0, 0, 204]);
});

test("gives the ThumbHash the thumbnail's colour", async () => {
  const { photo } = await publishPhoto(await createTestApi(), await createMarkedImage(), { crop: TOP_LEFT_QUARTER });

  const { r, b } = thumbHashToAverageRGBA(Buffer.from(photo.thumbHash, 'base64'));

  expect(r).toBeGreaterThan(0.9);
  expect(b).toBeLessThan(0.1);
});
