import {
  ApiRequestError,
  getErrorMessage,
  hasStatus,
  isConnectionError,
  isPermanentRefusal,
  isSuspensionError,
} from '../../api/apiError';
import type { QueuedSpotRecord } from '../../storage/durableRecords';
import { MissingPhotoFileError } from '../spots/photoUpload';
import type { Timing } from '../timing';

export interface UploadFailure {
  changes: Pick<QueuedSpotRecord, 'failureCount' | 'isFailed' | 'errorMessage'>;
  /** How long the spot is skipped, even when the queue is drained. */
  backoffMs: number;
}

/** These 4xx codes go away when the attempt is repeated from the start. */
const REPEATABLE_CODES = ['upload_url_invalid', 'photos_missing', 'edit_conflict'];

function isPermanent(error: unknown): boolean {
  if (error instanceof MissingPhotoFileError) return true;
  const isRepeatable = error instanceof ApiRequestError && REPEATABLE_CODES.includes(error.code ?? '');
  return isPermanentRefusal(error) && !isRepeatable;
}

/** Decides what `error` means for a spot that has failed `failureCount` times before. */
export function classifyUploadFailure(error: unknown, failureCount: number, timing: Timing): UploadFailure {
  const errorMessage = getErrorMessage(error);
  if (isConnectionError(error) || hasStatus(error, 401) || isSuspensionError(error)) {
    return { changes: { failureCount, isFailed: false, errorMessage: null }, backoffMs: 0 };
  }
  if (hasStatus(error, 429)) {
    return { changes: { failureCount, isFailed: false, errorMessage }, backoffMs: timing.queueIntervalMs };
  }
  const backoffMs = timing.retryDelaysMs[failureCount];
  if (backoffMs === undefined || isPermanent(error)) {
    return { changes: { failureCount: failureCount + 1, isFailed: true, errorMessage }, backoffMs: 0 };
  }
  return { changes: { failureCount: failureCount + 1, isFailed: false, errorMessage: null }, backoffMs };
}
