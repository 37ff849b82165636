import { LIMITS } from '@carspotting/domain/limits';
import { readPhotoMetadata } from '@carspotting/domain/photoMetadata';
import type { AppAdapters } from '../../../adapters/appAdapters';
import { buildPhotoFileName, type DraftPhoto } from '../../../storage/spotDraft';

export type ImportResult = { status: 'imported'; photo: DraftPhoto } | { status: 'undecodable' | 'notStored' };

/** The metadata is read first, because the conversion removes it. */
async function decodePhoto({ photoConverter }: AppAdapters, uri: string) {
  const metadata = readPhotoMetadata(await photoConverter.readBytes(uri));
  return { ...metadata, ...(await photoConverter.convertToJpeg(uri, LIMITS.photoLongEdgePixels)) };
}

/** Converts the picked file at `pickedUri` to an upright JPEG in the photo directory of `userId`. */
export async function importPhoto(adapters: AppAdapters, userId: string, pickedUri: string): Promise<ImportResult> {
  const decodedPhoto = await decodePhoto(adapters, pickedUri).catch(() => null);
  if (!decodedPhoto) return { status: 'undecodable' };

  const { uri, ...properties } = decodedPhoto;
  const id = adapters.device.createUuid();
  const fileName = buildPhotoFileName(userId, id);
  try {
    await adapters.photoFiles.importFile(uri, fileName);
  } catch {
    return { status: 'notStored' };
  }
  return { status: 'imported', photo: { ...properties, id, fileName, crop: null, focusBox: null, plateMasks: [] } };
}
