import type { ApiDependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { HOUR_MS } from '../../services/durations';
import { buildOriginalKey } from '../../services/photos/mediaKeys';
import { signToken, verifyToken } from '../../services/signedTokens';

const UPLOAD_AUDIENCE = 'upload';
const UPLOAD_URL_LIFETIME_MS = HOUR_MS;

export interface UploadTarget {
  ownerId: string;
  spotId: string;
  photoId: string;
}

export function createUploadUrl(
  dependencies: ApiDependencies,
  publicUrl: string,
  { ownerId, spotId, photoId }: UploadTarget,
): string {
  const key = buildOriginalKey(spotId, photoId);
  const exp = Math.floor((dependencies.clock.getCurrentTime().getTime() + UPLOAD_URL_LIFETIME_MS) / 1000);
  const token = signToken(dependencies, UPLOAD_AUDIENCE, { sub: ownerId, key, exp });
  return `${publicUrl}/v1/uploads/${key}?token=${token}`;
}

export function createInvalidUploadUrlError(): ApiError {
  return new ApiError(403, 'upload_url_invalid', 'The upload URL is invalid or has expired. Request a new one.');
}

/** Returns the id of the user for whom `token` was signed. Throws unless it is valid for this photo. */
export function verifyUploadToken(
  dependencies: ApiDependencies,
  token: string,
  { spotId, photoId }: Omit<UploadTarget, 'ownerId'>,
): string {
  const payload = verifyToken<{ sub: string; key: string }>(dependencies, UPLOAD_AUDIENCE, token);
  if (payload?.key !== buildOriginalKey(spotId, photoId)) throw createInvalidUploadUrlError();
  return payload.sub;
}
