import { addPlateMasks } from '@carspotting/domain/plateMasks';
import type { AppAdapters } from '../../../adapters/appAdapters';
import { recognizeLines } from '../../../services/plates/textRecognition';
import type { DraftPhoto } from '../../../storage/spotDraft';

/** Returns `photo` with a mask on each recognised plate, and the outcome in `plateRecognition`. Never rejects. */
export async function coverPlates({ photoFiles, textRecognizer }: AppAdapters, photo: DraftPhoto): Promise<DraftPhoto> {
  try {
    const lines = await recognizeLines(textRecognizer, photoFiles.getFileUri(photo.fileName));
    return { ...photo, plateMasks: addPlateMasks(photo.plateMasks, lines, photo), plateRecognition: 'succeeded' };
  } catch {
    return { ...photo, plateRecognition: 'failed' };
  }
}

/** Whether recognition failed on `photo` and the user has covered nothing in it since. */
export function isPhotoUnchecked({ plateRecognition, plateMasks }: DraftPhoto): boolean {
  return plateRecognition === 'failed' && plateMasks.length === 0;
}

/** Returns null when `photos` has no unchecked photo. */
export function describeUncheckedPhotos(photos: DraftPhoto[]): string | null {
  const photoNumbers = photos.flatMap((photo, index) => (isPhotoUnchecked(photo) ? index + 1 : []));
  if (photoNumbers.length === 0) return null;
  return `We couldn’t check ${photoNumbers.length === 1 ? 'photo' : 'photos'} ${photoNumbers.join(', ')} for plates.`;
}
