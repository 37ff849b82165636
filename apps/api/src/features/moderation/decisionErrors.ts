import { ApiError } from '../../http/errors';

export function createAlreadyDecidedError(): ApiError {
  return new ApiError(409, 'already_decided', 'This has already been dealt with.');
}

export function assertOtherUser(moderatorId: string, targetUserId: string): void {
  if (moderatorId === targetUserId) {
    throw new ApiError(403, 'own_content', 'Another moderator has to decide about your account and your posts.');
  }
}
