import { LIMITS } from '@carspotting/domain/limits';
import type { Size } from '@carspotting/domain/photoEdits';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { ApiError } from '../../http/errors';
import type { ContentReader } from './imageBody';
import { RGB_CHANNEL_COUNT, runImageTask } from './imageProcessing';
import { stripJpegMetadata } from './jpegMetadata';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const TRANSPARENCY_BACKGROUND = '#ffffff';
const UPRIGHT_ORIENTATION = 1;

/** Encoding a larger JPEG again saves storage. The app's files have 1 to 3 MB. */
const MAX_COPIED_JPEG_BYTES = 5 * 1024 * 1024;

const FIRST_PIXEL = { left: 0, top: 0, width: 1, height: 1 };

/** Recognised without a decoder, so that no other format's decoder reads an upload. */
const FORMAT_SIGNATURES: [format: string, pattern: RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['avif', /^.{4}ftypavi[fs]/s],
  ['heic', /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s],
  ['gif', /^GIF8/],
  ['tiff', /^(II\*|MM.\*)/s],
];

export interface EncodedImage extends Size {
  content: Buffer;
}

/** A file of an accepted format and size, of which only the header is decoded. */
interface UploadedImage {
  content: Buffer;
  image: Sharp;
  metadata: Metadata;
}

type ImageEncoder = (image: Sharp, uprightSize: Size) => Sharp;

function assertAcceptedFormat(content: Buffer): void {
  const header = content.toString('latin1', 0, 12);
  const format = FORMAT_SIGNATURES.find(([, pattern]) => pattern.test(header))?.[0];
  if (format && ACCEPTED_FORMATS.includes(format)) return;
  const cause = format ? `${format.toUpperCase()} files are not supported.` : 'This file is not a supported photo.';
  throw new ApiError(415, 'unsupported_image_format', `${cause} Use a JPEG, PNG or WebP photo.`);
}

function throwDamagedImageError(): never {
  throw new ApiError(422, 'damaged_image', 'This photo is damaged or incomplete. Choose it again.');
}

async function openUploadedImage(readContent: ContentReader): Promise<UploadedImage> {
  const content = await readContent();
  if (content.length === 0) throwDamagedImageError();
  assertAcceptedFormat(content);

  // Some cameras write harmless irregularities, which `failOn: 'warning'` would refuse.
  const image = sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const metadata = await image.metadata().catch(throwDamagedImageError);
  if (metadata.width * metadata.height > LIMITS.uploadPixels) {
    throw new ApiError(413, 'image_too_large', `A photo can have at most ${LIMITS.uploadPixels / 1e6} megapixels.`);
  }
  return { content, image, metadata };
}

async function encodeImage({ image, metadata }: UploadedImage, encode: ImageEncoder): Promise<EncodedImage> {
  const { data, info } = await encode(image.flatten({ background: TRANSPARENCY_BACKGROUND }), metadata.autoOrient)
    .toBuffer({ resolveWithObject: true })
    .catch(throwDamagedImageError);
  return { content: data, width: info.width, height: info.height };
}

/**
 * Decodes the untrusted file of `readContent` and passes it, upright and opaque, to `encode`. The result is in sRGB and has
 * no metadata. Throws a 4xx error that names the cause when the file is not an acceptable photo.
 */
export function convertUploadedImage(readContent: ContentReader, encode: ImageEncoder): Promise<EncodedImage> {
  return runImageTask(async () => encodeImage(await openUploadedImage(readContent), encode));
}

/**
 * Decodes the tables and the first rows of the complete baseline `jpeg`. The other rows cannot make a rendition fail,
 * because its decoder conceals faults in entropy-coded data.
 */
async function isDecodable(jpeg: Buffer): Promise<boolean> {
  try {
    await sharp(jpeg, { failOn: 'warning', ignoreIcc: true }).extract(FIRST_PIXEL).raw().toBuffer();
    return true;
  } catch {
    return false;
  }
}

/** Removes the metadata of a JPEG such as the app sends, without encoding it again. Returns null for any other file. */
async function copyAsOriginal({ content, metadata }: UploadedImage): Promise<EncodedImage | null> {
  const { format, channels, width, height, orientation = UPRIGHT_ORIENTATION } = metadata;
  const isUprightRgbJpeg = format === 'jpeg' && channels === RGB_CHANNEL_COUNT && orientation === UPRIGHT_ORIENTATION;
  const isWithinLimits =
    Math.max(width, height) <= LIMITS.photoLongEdgePixels && content.length <= MAX_COPIED_JPEG_BYTES;
  if (!isUprightRgbJpeg || !isWithinLimits) return null;

  const strippedJpeg = stripJpegMetadata(content);
  if (!strippedJpeg || !(await isDecodable(strippedJpeg))) return null;
  return { content: strippedJpeg, width, height };
}

function encodeOriginal(image: Sharp): Sharp {
  const longEdge = LIMITS.photoLongEdgePixels;
  return image
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 90, optimiseCoding: false });
}

/**
 * Converts an uploaded file to a photo's original: an upright JPEG without metadata, in sRGB unless it has a colour
 * profile. Throws as `convertUploadedImage` does.
 */
export function createOriginal(readContent: ContentReader): Promise<EncodedImage> {
  return runImageTask(async () => {
    const upload = await openUploadedImage(readContent);
    return (await copyAsOriginal(upload)) ?? encodeImage(upload, encodeOriginal);
  });
}
