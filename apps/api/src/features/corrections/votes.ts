import { evaluateVotes } from '@carspotting/domain/corrections';
import type { DatabaseTransaction } from '../../database/database';
import { ApiError } from '../../http/errors';
import { closeCorrections } from '../../services/corrections/correctionClosing';
import { notifyModerators } from '../../services/notifications/notifyUser';
import { lockOpenCorrection } from './openCorrections';

interface Vote {
  correctionId: string;
  userId: string;
  value: boolean;
}

/** Rejects an opposed correction, and tells the moderators the first time that it is supported. */
async function settleVotes(transaction: DatabaseTransaction, correctionId: string, now: Date): Promise<void> {
  const correction = await transaction
    .selectFrom('correction')
    .select(['yesVoteCount', 'noVoteCount', 'hasReachedModerators'])
    .where('id', '=', correctionId)
    .executeTakeFirstOrThrow();
  const result = evaluateVotes(correction);
  if (result === 'opposed') {
    await closeCorrections(transaction, (eb) => eb('id', '=', correctionId), { outcome: 'rejected' }, now);
  } else if (result === 'supported' && !correction.hasReachedModerators) {
    await transaction
      .updateTable('correction')
      .set({ hasReachedModerators: true })
      .where('id', '=', correctionId)
      .execute();
    await notifyModerators(transaction, 'corrections', now);
  }
}

/** Stores `vote` in place of the user's earlier one. A trigger updates the counts. */
export async function castVote(transaction: DatabaseTransaction, vote: Vote, now: Date): Promise<void> {
  const { correctionId, userId, value } = vote;
  const { proposerId } = await lockOpenCorrection(transaction, userId, correctionId, now);
  if (proposerId === userId) throw new ApiError(403, 'own_correction', 'You can’t vote on your own correction.');

  await transaction
    .insertInto('correctionVote')
    .values({ ...vote, createdAt: now })
    .onConflict((conflict) => conflict.columns(['correctionId', 'userId']).doUpdateSet({ value }))
    .execute();
  await settleVotes(transaction, correctionId, now);
}
