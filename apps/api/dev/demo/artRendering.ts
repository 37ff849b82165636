import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { openBitmap, renderBitmap, type Bitmap } from '../../src/services/photos/imageProcessing';

export const ART_SIZE = { width: 1500, height: 1000 };
export const DETAIL_NAMES = ['wheel-and-caliper', 'headlight', 'tail-light-and-exhaust'];

const PHOTO_WIDTH = 1200;

/** The backdrops' blur filters are slow, so each is rasterised once. */
const backdropsByName = new Map<string, Promise<Bitmap>>();

/** Opens `art/{artName}.svg` at `width` pixels, with `paint` as its `currentColor`. */
async function openArt(artName: string, width: number, paint = '#000000'): Promise<Sharp> {
  const svg = await readFile(path.join(import.meta.dirname, 'art', `${artName}.svg`), 'utf8');
  const height = (width * ART_SIZE.height) / ART_SIZE.width;
  return sharp(Buffer.from(svg.replace('<svg ', `<svg width="${width}" height="${height}" color="${paint}" `)));
}

function loadBackdrop(backdropName: string): Promise<Bitmap> {
  const backdrop =
    backdropsByName.get(backdropName) ?? openArt(`backdrops/${backdropName}`, PHOTO_WIDTH).then(renderBitmap);
  backdropsByName.set(backdropName, backdrop);
  return backdrop;
}

export async function renderCarPhoto(drawingName: string, paint: string, backdropName: string): Promise<Buffer> {
  const backdrop = await loadBackdrop(backdropName);
  const car = await openArt(`cars/${drawingName}`, PHOTO_WIDTH, paint);
  const { data, info } = await car.raw().toBuffer({ resolveWithObject: true });
  const overlay = { input: data, raw: { width: info.width, height: info.height, channels: info.channels } };
  return openBitmap(backdrop).composite([overlay]).jpeg({ quality: 92 }).toBuffer();
}

export async function renderDetailPhoto(detailName: string, paint: string, width = PHOTO_WIDTH): Promise<Buffer> {
  const detail = await openArt(`details/${detailName}`, width, paint);
  return detail.jpeg({ quality: 92 }).toBuffer();
}
