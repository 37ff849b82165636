import { handleSchema } from '@carspotting/domain/account';
import { countryCodeSchema } from '@carspotting/domain/countries';
import { z } from 'zod';
import { isUniqueViolation, runTransaction, type DatabaseTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import { AccountSuspendedError, ApiError } from '../../http/errors';
import { settleFirstAppearancesOfUser } from '../../services/hp/firstAppearances';
import { lockSpotsAndOwner } from '../../services/spots/spotWrites';
import { acceptFollowRequests } from '../../services/users/followRequests';

export const accountChangesSchema = z
  .object({
    handle: handleSchema,
    country: countryCodeSchema,
    isPrivate: z.boolean(),
    isPlateCoverEnabled: z.boolean(),
  })
  .partial();
type AccountChanges = z.infer<typeof accountChangesSchema>;

async function applyAccountChanges(
  transaction: DatabaseTransaction,
  userId: string,
  changes: AccountChanges,
  now: Date,
): Promise<void> {
  if (changes.isPrivate !== undefined) await lockSpotsAndOwner(transaction, userId);
  const { suspendedAt, ...account } = await transaction
    .selectFrom('user')
    .select(['handle', 'country', 'isPrivate', 'suspendedAt'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (suspendedAt) throw new AccountSuspendedError();

  await transaction
    .updateTable('user')
    .set({ ...account, ...changes })
    .where('id', '=', userId)
    .execute();

  const isTurningPublic = account.isPrivate && changes.isPrivate === false;
  if (isTurningPublic) {
    await acceptFollowRequests(transaction, { followeeId: userId }, now);
    await settleFirstAppearancesOfUser(transaction, userId, now);
  }
}

export async function updateAccount(
  { db, clock }: ApiDependencies,
  userId: string,
  changes: AccountChanges,
): Promise<void> {
  try {
    await runTransaction(db, (transaction) =>
      applyAccountChanges(transaction, userId, changes, clock.getCurrentTime()),
    );
  } catch (error) {
    if (isUniqueViolation(error, 'user_handle_unique'))
      throw new ApiError(409, 'handle_taken', 'That handle is taken.');
    throw error;
  }
}
