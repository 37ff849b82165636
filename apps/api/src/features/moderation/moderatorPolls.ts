import { DEFAULT_POLL_QUESTION } from '@carspotting/domain/polls';
import type { DatabaseTransaction } from '../../database/database';
import { ApiError, NotFoundError } from '../../http/errors';
import { logDecision } from '../../services/moderation/decisionLog';
import { createPoll, type NewPoll } from '../../services/polls/pollCreation';

/** Opens and logs a poll, and resolves to its id. A missing and a non-public spot get the same 409. */
export async function createModeratorPoll(
  transaction: DatabaseTransaction,
  moderatorId: string,
  poll: NewPoll,
  now: Date,
): Promise<string> {
  const pollId = await createPoll(transaction, poll, now).catch((error: unknown) => {
    if (!(error instanceof NotFoundError)) throw error;
    throw new ApiError(409, 'spot_not_public', 'A poll needs two spots that everyone can see. Choose another spot.');
  });
  const reason = poll.question || DEFAULT_POLL_QUESTION;
  await logDecision(transaction, { moderatorId, action: 'createPoll', targetType: 'poll', reason }, now);
  return pollId;
}
