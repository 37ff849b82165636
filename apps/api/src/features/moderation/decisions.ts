import type { DatabaseTransaction } from '../../database/database';
import { acquireTransactionLock } from '../../database/locks';
import { logDecision } from '../../services/moderation/decisionLog';
import { removeContent, restoreContent } from './contentRemoval';
import { assertOtherUser, createAlreadyDecidedError } from './decisionErrors';
import type { DecisionRequest } from './moderationSchemas';
import { closeReports, type DecisionTarget } from './reportClosing';
import { reinstateUser, suspendUser } from './suspension';

/** The author is not notified: nothing changes for them, and they never learnt of the report. */
async function dismissReports(transaction: DatabaseTransaction, target: DecisionTarget): Promise<string> {
  const targetUserId = await closeReports(transaction, target, 'dismissed');
  if (!targetUserId) throw createAlreadyDecidedError();
  return targetUserId;
}

/** Resolves to the id of the user whom `decision` concerns. */
function runAction(transaction: DatabaseTransaction, decision: DecisionRequest, now: Date): Promise<string> {
  switch (decision.action) {
    case 'dismissReport':
      return dismissReports(transaction, decision);
    case 'removeContent':
      return removeContent(transaction, decision, now);
    case 'restoreContent':
      return restoreContent(transaction, decision, now);
    case 'suspendUser':
      return suspendUser(transaction, decision, now);
    case 'reinstateUser':
      return reinstateUser(transaction, decision, now);
  }
}

/** Resolves to the log's foreign key to the target. A report can outlive its content, which leaves no key. */
async function lockContentKey(
  transaction: DatabaseTransaction,
  { targetType, targetId }: DecisionTarget,
): Promise<{ spotId?: string; commentId?: string }> {
  if (targetType === 'user') return {};
  const query = transaction.selectFrom(targetType).select('id').where('id', '=', targetId).forKeyShare();
  const content = await query.executeTakeFirst();
  return targetType === 'spot' ? { spotId: content?.id } : { commentId: content?.id };
}

/** Carries out and logs `decision`. Of two simultaneous decisions on one target, the later throws 409. */
export async function applyDecision(
  transaction: DatabaseTransaction,
  moderatorId: string,
  decision: DecisionRequest,
  now: Date,
): Promise<void> {
  const { action, targetType, targetId, reason } = decision;
  await acquireTransactionLock(transaction, `moderation:${targetId}`);
  const contentKey = await lockContentKey(transaction, decision);
  const targetUserId = await runAction(transaction, decision, now);
  // Throwing rolls the action back.
  assertOtherUser(moderatorId, targetUserId);
  const entry = { moderatorId, action, targetType, targetUserId, reason: reason || null };
  await logDecision(transaction, { ...entry, ...contentKey }, now);
}
