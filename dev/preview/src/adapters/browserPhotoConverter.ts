import type { PhotoConverter } from '@carspotting/mobile/src/adapters/photoConverter';
import { fetchBlob } from './fetchBlob';

const JPEG_QUALITY = 0.9;

export const browserPhotoConverter: PhotoConverter = {
  readBytes: async (uri) => (await fetchBlob(uri)).arrayBuffer(),

  async convertToJpeg(uri, maxEdgePixels) {
    // `createImageBitmap` applies the EXIF orientation.
    const bitmap = await createImageBitmap(await fetchBlob(uri));
    const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error(`No 2D context for a canvas of width=${width}, height=${height}`);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(jpeg), width, height };
  },
};
