import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  createCorruptJpeg,
  createGeotaggedJpeg,
  createSolidImage,
  END_OF_IMAGE,
  expectColour,
  expectNoMetadata,
  RED,
} from '../../../test/imageHelpers';
import { renderRenditions } from './renditions';
import { createOriginal } from './uploadedImage';

const PRIVATE_TEXT = 'private-text';

/** Noise changes with every encoding. */
function createNoiseImage(width = 128, height = 128) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}

function insertSegment(jpeg: Buffer, offset: number, marker: number, payload: string): Buffer {
  const header = Buffer.from([0xff, marker, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, offset), header, Buffer.from(payload, 'latin1'), jpeg.subarray(offset)]);
}

async function convertToOriginal(content: Buffer): Promise<Buffer> {
  return (await createOriginal(async () => content)).content;
}

test('keeps the exact pixels of an upright JPEG', async () => {
  const content = await createNoiseImage()
    .withExif({ IFD0: { Artist: PRIVATE_TEXT } })
    .jpeg()
    .toBuffer();

  const original = await convertToOriginal(content);

  expect(await sharp(original).raw().toBuffer()).toEqual(await sharp(content).raw().toBuffer());
});

test('removes EXIF, XMP and a trailing video', async () => {
  await expectNoMetadata(await convertToOriginal(await createGeotaggedJpeg()));
});

test.each([
  ['a comment', 0xfe, PRIVATE_TEXT],
  ['a JFIF thumbnail', 0xe0, `JFXX\0${PRIVATE_TEXT}`],
  ['a multi-picture index', 0xe2, `MPF\0${PRIVATE_TEXT}`],
  ['IPTC data', 0xed, `Photoshop 3.0\0${PRIVATE_TEXT}`],
  ["a manufacturer's segment", 0xe5, PRIVATE_TEXT],
])('removes %s', async (_name, marker, payload) => {
  const jpeg = await createNoiseImage().jpeg().toBuffer();

  expect(await convertToOriginal(insertSegment(jpeg, 2, marker, payload))).toEqual(jpeg);
});

test('removes a second JPEG after the first', async () => {
  const jpeg = await createNoiseImage().jpeg().toBuffer();

  expect(await convertToOriginal(Buffer.concat([jpeg, await createGeotaggedJpeg()]))).toEqual(jpeg);
});

test.each([false, true])('removes a comment after the pixels with progressive=%s', async (progressive) => {
  const jpeg = await createNoiseImage().jpeg({ progressive }).toBuffer();

  const original = await convertToOriginal(insertSegment(jpeg, jpeg.length - END_OF_IMAGE.length, 0xfe, PRIVATE_TEXT));

  expect(original.includes(PRIVATE_TEXT)).toBe(false);
});

test('keeps the colour of a Display P3 JPEG', async () => {
  const content = await createSolidImage(32, 32).removeAlpha().withIccProfile('p3').jpeg().toBuffer();

  const original = await convertToOriginal(content);

  await expectColour(await sharp(original).png().toBuffer(), [0.5, 0.5], RED);
});

test.each([0.2, 0.99])('renders a JPEG whose coded data ends early, at the fraction %d', async (fraction) => {
  const jpeg = await createNoiseImage(128, 512).jpeg().toBuffer();
  const content = Buffer.concat([jpeg.subarray(0, Math.floor(jpeg.length * fraction)), END_OF_IMAGE]);
  const photoSize = { width: 128, height: 512 };
  const input = { photoSize, crop: null, focusBox: null, plateMasks: [] };

  const renditions = await renderRenditions(await convertToOriginal(content), input);

  expect(renditions).toMatchObject(photoSize);
});

test('renders a JPEG with hundreds of invalid Huffman codes after its first rows', async () => {
  const photoSize = { width: 512, height: 512 };
  const input = { photoSize, crop: null, focusBox: null, plateMasks: [] };

  const renditions = await renderRenditions(await convertToOriginal(await createCorruptJpeg(photoSize)), input);

  expect(renditions).toMatchObject(photoSize);
});

test('encodes a JPEG of more than 5 MB again', async () => {
  const content = await createNoiseImage(1400, 1400).jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer();

  const original = await convertToOriginal(content);

  expect(original.length).toBeLessThan(content.length / 2);
});
