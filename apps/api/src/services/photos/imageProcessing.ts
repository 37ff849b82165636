import { availableParallelism } from 'node:os';
import type { Box, Size } from '@carspotting/domain/photoEdits';
import pLimit from 'p-limit';
import sharp, { type Region, type Sharp } from 'sharp';

export const RGB_CHANNEL_COUNT = 3;

/** Stays below the 4 threads of libuv's pool, which sharp shares with file reads. */
const MAX_SIMULTANEOUS_DECODES = Math.min(3, availableParallelism());

// Every image is processed once, and requests supply the parallelism.
sharp.cache(false);
sharp.concurrency(1);

/** Runs a function that decodes an image when a slot is free, which bounds memory use. */
export const runImageTask = pLimit(MAX_SIMULTANEOUS_DECODES);

/** Decoded 8-bit RGB pixels. */
export interface Bitmap extends Size {
  pixels: Buffer;
}

export async function renderBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function openBitmap({ pixels, width, height }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: RGB_CHANNEL_COUNT } });
}

/** Converts `box` to whole pixels of an image of `size`. The region is at least 1 × 1 and inside the image. */
export function convertToRegion(box: Box, size: Size): Region {
  const left = Math.max(0, Math.min(size.width - 1, Math.round(box.x * size.width)));
  const top = Math.max(0, Math.min(size.height - 1, Math.round(box.y * size.height)));
  return {
    left,
    top,
    width: Math.max(1, Math.min(size.width - left, Math.round(box.w * size.width))),
    height: Math.max(1, Math.min(size.height - top, Math.round(box.h * size.height))),
  };
}
