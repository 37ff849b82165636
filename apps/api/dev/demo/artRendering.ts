import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

export const ART_DIRECTORY = path.join(import.meta.dirname, 'art');
export const ART_SIZE = { width: 1500, height: 1000 };
export const RASTER_SIZE = { width: 1200, height: 800 };
export const DETAIL_NAMES = ['wheel-and-caliper', 'headlight', 'tail-light-and-exhaust'];

const RAW_FORMAT = { ...RASTER_SIZE, channels: 4 } as const;
const JPEG_OPTIONS = { quality: 92, optimiseCoding: false };

/** The `currentColor` of a raster. */
export type RasterPaint = 'black' | 'white';

export function buildRasterPath(artName: string, paint: RasterPaint): string {
  return path.join(ART_DIRECTORY, 'rasters', `${artName}.${paint}.webp`);
}

function readRaster(artName: string, paint: RasterPaint): Promise<Buffer> {
  return sharp(buildRasterPath(artName, paint)).ensureAlpha().raw().toBuffer();
}

/** Returns RGBA pixels in the colour `paint` (`#rrggbb`). Each channel is linear between the black and the white raster. */
async function paintArt(artName: string, paint: string): Promise<Buffer> {
  const [pixels, whitePixels] = await Promise.all([readRaster(artName, 'black'), readRaster(artName, 'white')]);
  for (const [channelIndex, level] of Buffer.from(paint.slice(1), 'hex').entries()) {
    const weight = level / 255;
    for (let index = channelIndex; index < pixels.length; index += RAW_FORMAT.channels) {
      pixels[index] = (pixels[index] ?? 0) * (1 - weight) + (whitePixels[index] ?? 0) * weight;
    }
  }
  return pixels;
}

function encodePhoto(image: Sharp): Promise<Buffer> {
  return image.jpeg(JPEG_OPTIONS).toBuffer();
}

export async function renderCarPhoto(drawingName: string, paint: string, backdropName: string): Promise<Buffer> {
  const car = { input: await paintArt(`cars/${drawingName}`, paint), raw: RAW_FORMAT };
  return encodePhoto(sharp(buildRasterPath(`backdrops/${backdropName}`, 'black')).composite([car]));
}

export async function renderDetailPhoto(detailName: string, paint: string): Promise<Buffer> {
  return encodePhoto(sharp(await paintArt(`details/${detailName}`, paint), { raw: RAW_FORMAT }));
}
