import { z } from 'zod';
import type { FileUploadOptions, PhotoFiles } from '../../adapters/photoFiles';
import { getData, type ApiClient } from '../../api/apiClient';
import { ApiRequestError, UserFacingError } from '../../api/apiError';
import { sendPhotoFile } from '../../api/fileUpload';
import type { DraftPhoto, SpotDraft } from '../../storage/spotDraft';

const missingPhotosBodySchema = z.object({ missingPhotoIds: z.array(z.string()) });

export interface PhotoUploadOptions extends Pick<FileUploadOptions, 'signal' | 'onProgress'> {
  api: ApiClient;
  photoFiles: PhotoFiles;
  /** Photos that the API is believed to have. */
  uploadedPhotoIds: string[];
  onUploadedPhotoIdsChange?: (uploadedPhotoIds: string[]) => Promise<void>;
}

export class MissingPhotoFileError extends UserFacingError {
  constructor(fileName: string) {
    super(
      `The API lacks the photo and fileName=${fileName} does not exist`,
      'A photo is no longer on this phone. Edit the spot and add it again.',
    );
  }
}

function getMissingPhotoIds(error: unknown): string[] | undefined {
  if (!(error instanceof ApiRequestError)) return undefined;
  return missingPhotosBodySchema.safeParse(error.body).data?.missingPhotoIds;
}

function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The upload was aborted');
}

/**
 * Uploads the photos of `draft` that the API lacks, then calls `sendSpot`. When that answers 409 with
 * `missingPhotoIds`, uploads those and calls it once more.
 */
export async function sendSpotWithPhotos<Result>(
  draft: SpotDraft,
  sendSpot: () => Promise<Result>,
  options: PhotoUploadOptions,
): Promise<Result> {
  const { api, photoFiles, signal } = options;
  let uploadedPhotoIds = options.uploadedPhotoIds;
  const listPendingPhotos = () => draft.photos.filter(({ id }) => !uploadedPhotoIds.includes(id));

  async function setUploadedPhotoIds(photoIds: string[]): Promise<void> {
    uploadedPhotoIds = photoIds;
    await options.onUploadedPhotoIdsChange?.(photoIds);
  }

  async function uploadPhoto(photo: DraftPhoto): Promise<void> {
    throwIfAborted(signal);
    const uploadedCount = draft.photos.length - listPendingPhotos().length;
    const onProgress = (fraction: number) => options.onProgress?.((uploadedCount + fraction) / draft.photos.length);
    const { uploadUrl } = await getData(api.POST('/v1/uploads', { body: { spotId: draft.id, photoId: photo.id } }));
    throwIfAborted(signal);
    await sendPhotoFile(photoFiles, photo.fileName, { url: uploadUrl, signal, onProgress });
    onProgress(1);
    await setUploadedPhotoIds([...uploadedPhotoIds, photo.id]);
  }

  // A photo without a file can belong to a spot that was published while its form was open.
  for (const photo of listPendingPhotos()) {
    if (await photoFiles.hasFile(photo.fileName)) await uploadPhoto(photo);
  }
  try {
    throwIfAborted(signal);
    return await sendSpot();
  } catch (error) {
    const missingPhotoIds = getMissingPhotoIds(error);
    if (!missingPhotoIds) throw error;
    await setUploadedPhotoIds(draft.photos.map(({ id }) => id).filter((id) => !missingPhotoIds.includes(id)));
  }
  for (const photo of listPendingPhotos()) {
    if (!(await photoFiles.hasFile(photo.fileName))) throw new MissingPhotoFileError(photo.fileName);
    await uploadPhoto(photo);
  }
  throwIfAborted(signal);
  return sendSpot();
}
