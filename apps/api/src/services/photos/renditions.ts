import { FULL_BOX, THUMBNAIL_ASPECT_RATIO, type Box, type Size } from '@carspotting/domain/photoEdits';
import {
  calculateCoverBox,
  calculateThumbnailFrame,
  convertToRelativeBox,
  intersectBoxes,
  type FrameInput,
} from '@carspotting/domain/thumbnailFrame';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import {
  convertToRegion,
  openBitmap,
  renderBitmap,
  RGB_CHANNEL_COUNT,
  runImageTask,
  type Bitmap,
} from './imageProcessing';
import type { RenditionName } from './photoUrls';

const FULL_LONG_EDGE = 2048;
const THUMBNAIL_SIZE: Size = { width: 576, height: 576 / THUMBNAIL_ASPECT_RATIO };
const PIN_EDGE = 144;
const PREVIEW_SIZE: Size = { width: 48, height: 48 / THUMBNAIL_ASPECT_RATIO };
const FILL_BLUR_SIGMA = 2.5;
const FILL_BRIGHTNESS = 0.8;
const MASK_GREY_LEVEL = 32;

/** Everything that determines the pixels of a photo's renditions. */
export interface RenditionInput extends FrameInput {
  plateMasks: Box[];
}

/** `width` and `height` are those of the full rendition. */
export interface Renditions extends Size {
  files: Record<RenditionName, Buffer>;
  thumbHash: string;
}

/** Overwrites every pixel that `mask` touches. */
function paintMask({ pixels, width, height }: Bitmap, mask: Box): void {
  const left = Math.floor(mask.x * width);
  const right = Math.min(width, Math.ceil((mask.x + mask.w) * width));
  const bottom = Math.min(height, Math.ceil((mask.y + mask.h) * height));
  for (let row = Math.floor(mask.y * height); row < bottom; row++) {
    pixels.fill(MASK_GREY_LEVEL, (row * width + left) * RGB_CHANNEL_COUNT, (row * width + right) * RGB_CHANNEL_COUNT);
  }
}

/** By default sharp converts a colour profile before scaling, which costs three times as much as after it. */
async function openOriginal(original: Buffer): Promise<Sharp> {
  // An original can be a copy of the upload, with faults in its coded data. Without `unlimited`, libvips refuses a JPEG
  // that causes many decoder warnings. The upload's limits on bytes and pixels bound the cost.
  const image = sharp(original, { failOn: 'error', unlimited: true, ignoreIcc: true });
  const { hasProfile } = await image.metadata();
  return hasProfile ? image.withIccProfile('srgb') : image;
}

/** Every rendition derives from this bitmap, so none can show a masked or cropped-off pixel. */
async function renderMaskedCrop(original: Buffer, { photoSize, crop, plateMasks }: RenditionInput): Promise<Bitmap> {
  const bounds = crop ?? FULL_BOX;
  const image = await openOriginal(original);
  if (crop) image.extract(convertToRegion(crop, photoSize));
  const bitmap = await renderBitmap(
    image.resize(FULL_LONG_EDGE, FULL_LONG_EDGE, { fit: 'inside', withoutEnlargement: true, kernel: 'cubic' }),
  );
  for (const mask of plateMasks) {
    const visibleMask = intersectBoxes(convertToRelativeBox(mask, bounds), FULL_BOX);
    if (visibleMask) paintMask(bitmap, visibleMask);
  }
  return bitmap;
}

/** Scales the area `box`, in fractions of the original, to `size`. */
function renderArea(cropBitmap: Bitmap, crop: Box | null, box: Box, { width, height }: Size): Promise<Bitmap> {
  const region = convertToRegion(convertToRelativeBox(box, crop ?? FULL_BOX), cropBitmap);
  return renderBitmap(openBitmap(cropBitmap).extract(region).resize(width, height, { fit: 'fill' }));
}

async function renderThumbnail(cropBitmap: Bitmap, input: RenditionInput): Promise<Bitmap> {
  const frame = calculateThumbnailFrame(input);
  const destination = convertToRegion(frame.destination, THUMBNAIL_SIZE);
  const foreground = await renderArea(cropBitmap, input.crop, frame.source, destination);
  if (!frame.hasFill) return foreground;

  // Blurring a small copy and enlarging it costs a fraction of blurring at full size.
  const fill = await renderBitmap(
    openBitmap(foreground).resize(PREVIEW_SIZE).blur(FILL_BLUR_SIGMA).linear(FILL_BRIGHTNESS, 0),
  );
  const raw = { width: foreground.width, height: foreground.height, channels: RGB_CHANNEL_COUNT } as const;
  const overlay = { input: foreground.pixels, raw, left: destination.left, top: destination.top };
  return renderBitmap(openBitmap(fill).resize(THUMBNAIL_SIZE).composite([overlay]));
}

async function calculateThumbHash(thumbnail: Bitmap): Promise<string> {
  const pixels = await openBitmap(thumbnail).resize(PREVIEW_SIZE).ensureAlpha().raw().toBuffer();
  return Buffer.from(rgbaToThumbHash(PREVIEW_SIZE.width, PREVIEW_SIZE.height, pixels)).toString('base64');
}

/** Renders the JPEG files that viewers get from the stored `original`. */
export function renderRenditions(original: Buffer, input: RenditionInput): Promise<Renditions> {
  return runImageTask(async () => {
    const full = await renderMaskedCrop(original, input);
    const thumbnail = await renderThumbnail(full, input);
    const pin = await renderArea(full, input.crop, calculateCoverBox(input, 1), { width: PIN_EDGE, height: PIN_EDGE });
    const files = {
      full: await openBitmap(full).jpeg({ quality: 82, optimiseCoding: false }).toBuffer(),
      thumbnail: await openBitmap(thumbnail).jpeg({ quality: 72 }).toBuffer(),
      pin: await openBitmap(pin).jpeg({ quality: 74 }).toBuffer(),
    };
    return { files, width: full.width, height: full.height, thumbHash: await calculateThumbHash(thumbnail) };
  });
}
