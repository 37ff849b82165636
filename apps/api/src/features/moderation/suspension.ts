import type { DatabaseTransaction } from '../../database/database';
import { settleFirstAppearancesOfUser } from '../../services/hp/firstAppearances';
import { notifyUser } from '../../services/notifications/notifyUser';
import { lockSpotsAndOwner } from '../../services/spots/spotWrites';
import { createUserNotFoundError } from '../../services/visibility';
import { createAlreadyDecidedError } from './decisionErrors';
import { closeReports } from './reportClosing';

interface AccountDecision {
  targetId: string;
  reason: string;
}

async function lockUser(transaction: DatabaseTransaction, userId: string): Promise<{ suspendedAt: Date | null }> {
  await lockSpotsAndOwner(transaction, userId);
  const user = await transaction
    .selectFrom('user')
    .select('suspendedAt')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!user) throw createUserNotFoundError(userId);
  return user;
}

async function hasOpenReport(transaction: DatabaseTransaction, userId: string): Promise<boolean> {
  const report = await transaction
    .selectFrom('report')
    .select('id')
    .where('targetUserId', '=', userId)
    .where('status', '=', 'open')
    .executeTakeFirst();
  return report !== undefined;
}

/**
 * Suspends a user whose account or content has an open report, and resolves to their id. The reports of their spots
 * and comments stay open, because a reinstatement would show that content again.
 */
export async function suspendUser(
  transaction: DatabaseTransaction,
  { targetId: userId, reason }: AccountDecision,
  now: Date,
): Promise<string> {
  const { suspendedAt } = await lockUser(transaction, userId);
  if (suspendedAt || !(await hasOpenReport(transaction, userId))) throw createAlreadyDecidedError();

  const columns = { suspendedAt: now, suspensionReason: reason };
  await transaction.updateTable('user').set(columns).where('id', '=', userId).execute();
  await closeReports(transaction, { targetType: 'user', targetId: userId }, 'actioned');
  await notifyUser(transaction, userId, { event: { type: 'accountSuspended', reason } }, now);
  return userId;
}

/** Lifts a suspension, and resolves to the user's id. */
export async function reinstateUser(
  transaction: DatabaseTransaction,
  { targetId: userId, reason }: AccountDecision,
  now: Date,
): Promise<string> {
  const { suspendedAt } = await lockUser(transaction, userId);
  if (!suspendedAt) throw createAlreadyDecidedError();

  const columns = { suspendedAt: null, suspensionReason: null };
  await transaction.updateTable('user').set(columns).where('id', '=', userId).execute();
  await settleFirstAppearancesOfUser(transaction, userId, now);
  await notifyUser(transaction, userId, { event: { type: 'accountReinstated', reason } }, now);
  return userId;
}
