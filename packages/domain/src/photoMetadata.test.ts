import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readPhotoMetadata } from './photoMetadata';

const NO_METADATA = { coordinates: null, capturedAt: null };
const SAO_PAULO_GPS_TAGS = {
  GPSLatitudeRef: 'S',
  GPSLatitude: '23/1 33/1 36/1',
  GPSLongitudeRef: 'W',
  GPSLongitude: '46/1 39/1 0/1',
};

/** sharp names the Exif directory `IFD2` and the GPS directory `IFD3`. */
async function createImage(exif: sharp.Exif, format: 'jpeg' | 'png' | 'webp' = 'jpeg') {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
  return new Uint8Array(await image.withExif(exif).toFormat(format).toBuffer()).buffer;
}

test.each(['jpeg', 'png', 'webp'] as const)('reads south and west as negative degrees from a %s', async (format) => {
  const bytes = await createImage({ IFD3: SAO_PAULO_GPS_TAGS }, format);

  expect(readPhotoMetadata(bytes).coordinates).toEqual({ lat: expect.closeTo(-23.56), lng: expect.closeTo(-46.65) });
});

test('finds no location in a GPS block without coordinates', async () => {
  const bytes = await createImage({ IFD3: { GPSAltitude: '12/1' } });

  expect(readPhotoMetadata(bytes).coordinates).toBeNull();
});

test.each([
  ['at 0, 0', '0/1 0/1 0/1'],
  ['whose denominators are zero', '0/0 0/0 0/0'],
])('finds no location in coordinates %s', async (_description, degrees) => {
  const bytes = await createImage({ IFD3: { ...SAO_PAULO_GPS_TAGS, GPSLatitude: degrees, GPSLongitude: degrees } });

  expect(readPhotoMetadata(bytes).coordinates).toBeNull();
});

test('returns the time that the camera showed, whatever its UTC offset', async () => {
  const bytes = await createImage({ IFD2: { DateTimeOriginal: '2026:03:01 00:30:00', OffsetTimeOriginal: '+09:00' } });

  expect(readPhotoMetadata(bytes).capturedAt).toBe('2026-03-01T00:30:00');
});

test('reads a capture time that is written in ISO 8601', async () => {
  const bytes = await createImage({ IFD2: { DateTimeOriginal: '2026-03-01T00:30:00+09:00' } });

  expect(readPhotoMetadata(bytes).capturedAt).toBe('2026-03-01T00:30:00');
});

test.each(['0000:00:00 00:00:00', '2026:02:30 12:00:00', 'unknown'])(
  'ignores the invalid capture time "%s"',
  async (exifDateTime) => {
    const bytes = await createImage({ IFD2: { DateTimeOriginal: exifDateTime } });

    expect(readPhotoMetadata(bytes).capturedAt).toBeNull();
  },
);

test('finds nothing in an image without these tags', async () => {
  expect(readPhotoMetadata(await createImage({}))).toEqual(NO_METADATA);
});

test.each(['', 'not an image'])('finds nothing in the text file "%s"', (text) => {
  expect(readPhotoMetadata(new TextEncoder().encode(text).buffer)).toEqual(NO_METADATA);
});

test('does not throw on corrupt or truncated metadata', async () => {
  const bytes = await createImage({ IFD2: { DateTimeOriginal: '2026:03:01 00:30:00' }, IFD3: SAO_PAULO_GPS_TAGS });
  const byteIndex = fc.nat(bytes.byteLength - 1);

  fc.assert(
    fc.property(byteIndex, fc.nat(255), byteIndex, (corruptIndex, corruptValue, byteLength) => {
      const corruptBytes = new Uint8Array(bytes.slice(0));
      corruptBytes[corruptIndex] = corruptValue;
      expect(() => readPhotoMetadata(corruptBytes.buffer.slice(0, byteLength))).not.toThrow();
    }),
    { seed: 1, numRuns: 300 },
  );
});
