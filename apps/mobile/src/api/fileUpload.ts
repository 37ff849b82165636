import type { FileUploadOptions, PhotoFiles } from '../adapters/photoFiles';
import { ApiRequestError, createResponseError } from './apiError';

/** PUTs a photo file with no timeout. Resolves to the body text of a 2xx response, or throws `ApiRequestError`. */
export async function sendPhotoFile(
  photoFiles: PhotoFiles,
  fileName: string,
  options: FileUploadOptions,
): Promise<string> {
  const { status, body } = await photoFiles.uploadFile(fileName, options).catch(() => {
    throw new ApiRequestError('unreachable');
  });
  if (status < 200 || status >= 300) throw createResponseError(status, body);
  return body;
}
