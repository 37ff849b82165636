import { LIMITS } from '@carspotting/domain/limits';
import type { Size } from '@carspotting/domain/photoEdits';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../http/errors';
import type { ContentReader } from './imageBody';
import { runImageTask } from './imageProcessing';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const TRANSPARENCY_BACKGROUND = '#ffffff';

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

/**
 * Decodes the untrusted file of `readContent` and passes it, upright and opaque, to `encode`. The result is in sRGB and has
 * no metadata. Throws a 4xx error that names the cause when the file is not an acceptable photo.
 */
export async function convertUploadedImage(
  readContent: ContentReader,
  encode: (image: Sharp, uprightSize: Size) => Sharp,
): Promise<EncodedImage> {
  return runImageTask(async () => {
    const content = await readContent();
    if (content.length === 0) throwDamagedImageError();
    assertAcceptedFormat(content);

    // Some cameras write harmless irregularities, which `failOn: 'warning'` would refuse.
    const image = sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { autoOrient: uprightSize } = await image.metadata().catch(throwDamagedImageError);
    if (uprightSize.width * uprightSize.height > LIMITS.uploadPixels) {
      throw new ApiError(413, 'image_too_large', `A photo can have at most ${LIMITS.uploadPixels / 1e6} megapixels.`);
    }

    const { data, info } = await encode(image.flatten({ background: TRANSPARENCY_BACKGROUND }), uprightSize)
      .toBuffer({ resolveWithObject: true })
      .catch(throwDamagedImageError);
    return { content: data, width: info.width, height: info.height };
  });
}

/** Converts an uploaded file to the JPEG that is stored as a photo's original. */
export function createOriginal(readContent: ContentReader): Promise<EncodedImage> {
  const longEdge = LIMITS.photoLongEdgePixels;
  return convertUploadedImage(readContent, (image) =>
    image
      .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 90, optimiseCoding: false }),
  );
}
