import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import type { TestApi } from './startTestApi';
import type { TestUser } from './userFactories';

export const RED = [255, 0, 0];
export const BLUE = [0, 0, 255];
const PRIVATE_TEXT = 'private-metadata';
export const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
/** Eight 1 bits in a JPEG's entropy-coded data. No Huffman code has only 1 bits. */
const STUFFED_BYTE = Buffer.from([0xff, 0x00]);

export function createSolidImage(width: number, height: number, background: string | object = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** A complete baseline JPEG whose second half is replaced by invalid Huffman codes, each of which is a decoder warning. */
export async function createCorruptJpeg({ width, height }: { width: number; height: number }): Promise<Buffer> {
  const jpeg = await sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
  const intactLength = jpeg.indexOf(STUFFED_BYTE, Math.floor(jpeg.length / 2));
  return Buffer.concat([jpeg.subarray(0, intactLength), Buffer.alloc(10_000, STUFFED_BYTE), END_OF_IMAGE]);
}

/** A blue PNG whose top left quarter is red. */
export async function createMarkedImage(width = 120, height = 80): Promise<Buffer> {
  const input = await createSolidImage(width / 2, height / 2)
    .png()
    .toBuffer();
  return createSolidImage(width, height, 'blue')
    .composite([{ input, left: 0, top: 0 }])
    .png()
    .toBuffer();
}

/** A JPEG with a GPS position, and `PRIVATE_TEXT` in its EXIF, its XMP and a trailing video. */
export async function createGeotaggedJpeg(): Promise<Buffer> {
  const jpeg = await createSolidImage(96, 64)
    .withExif({ IFD0: { Artist: PRIVATE_TEXT }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 22/1 12/1' } })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${PRIVATE_TEXT}</x:xmpmeta>`)
    .jpeg()
    .toBuffer();
  return Buffer.concat([jpeg, Buffer.from(`\0\0\0\x18ftypmp42${PRIVATE_TEXT}`)]);
}

export async function expectNoMetadata(image: Buffer) {
  const { exif, xmp, iptc } = await sharp(image).metadata();
  expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
  expect(image.includes(PRIVATE_TEXT)).toBe(false);
}

/** Expects `expectedColour`, within JPEG's error, at the fractions `x` and `y` of `image`. */
export async function expectColour(image: Buffer, [x, y]: number[], expectedColour: number[], tolerance = 12) {
  const { data, info } = await sharp(image, { ignoreIcc: true }).raw().toBuffer({ resolveWithObject: true });
  const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  const colour = [...data.subarray(offset, offset + 3)];
  const error = Math.max(...colour.map((level, index) => Math.abs(level - expectedColour[index])));
  expect(error, `colour=${colour} at x=${x}, y=${y}`).toBeLessThanOrEqual(tolerance);
}

export async function fetchImage(api: TestApi, viewer: TestUser | null, url: string): Promise<Buffer> {
  const response = await api.sendRequest(viewer, { url });
  expect(response.statusCode).toBe(200);
  return response.rawPayload;
}

/** Publishes `content` with `edits` as the one photo of a new user's spot. */
export async function publishPhoto(api: TestApi, content: Buffer, edits = {}) {
  const owner = await api.createUser();
  const spotId = randomUUID();
  const photoId = await api.uploadPhoto(owner, spotId, { content });
  const spot = await api.createSpot(owner, { id: spotId, photoCount: 0, photos: [{ id: photoId, ...edits }] });
  const [photo] = spot.photos;
  const fetchFile = (url: string) => fetchImage(api, owner, url);
  const renditions = {
    full: await fetchFile(photo.url),
    thumbnail: await fetchFile(photo.thumbnailUrl),
    pin: await fetchFile(photo.thumbnailUrl.replace('thumbnail.jpg', 'pin.jpg')),
  };
  return { owner, spot, photo, renditions, original: await fetchFile(photo.original.url) };
}
