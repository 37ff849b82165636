import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ConvertedPhoto, PhotoConverter } from '../photoConverter';

const JPEG_QUALITY = 0.9;

/** Both platforms detect the format from the bytes, HEIC included, and apply all eight EXIF orientations on load. */
async function convertToJpeg(uri: string, maxEdgePixels: number): Promise<ConvertedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // Each object holds a full bitmap in native memory, which the garbage collector frees too late for ten photos.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);

    const scale = maxEdgePixels / Math.max(image.width, image.height);
    if (scale < 1) {
      const scaleEdge = (edgePixels: number) => Math.max(1, Math.round(edgePixels * scale));
      image = await context.resize({ width: scaleEdge(image.width), height: scaleEdge(image.height) }).renderAsync();
      nativeObjects.push(image);
    }

    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: jpeg.uri, width: jpeg.width, height: jpeg.height };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export const nativePhotoConverter: PhotoConverter = {
  readBytes: (uri) => new File(uri).arrayBuffer(),
  convertToJpeg,
};
