import type { DatabaseTransaction } from '../../database/database';
import { ApiError } from '../../http/errors';
import { createSpotNotFoundError } from '../visibility';

/**
 * Binds `spotId` to `ownerId` on first use and locks the claim until `transaction` ends, which serialises all writes
 * to one spot. Throws 404 when another user holds the id.
 */
export async function lockSpotClaim(
  transaction: DatabaseTransaction,
  spotId: string,
  ownerId: string,
): Promise<{ isDeleted: boolean }> {
  const claim = await transaction
    .insertInto('spotClaim')
    .values({ spotId, ownerId })
    .onConflict((conflict) => conflict.column('spotId').doUpdateSet({ spotId }))
    .returning(['ownerId', 'isDeleted'])
    .executeTakeFirstOrThrow();
  if (claim.ownerId !== ownerId) throw createSpotNotFoundError(spotId);
  return { isDeleted: claim.isDeleted };
}

/** Like `lockSpotClaim`, and throws 410 when the owner has deleted the spot. */
export async function lockWritableSpot(
  transaction: DatabaseTransaction,
  spotId: string,
  ownerId: string,
): Promise<void> {
  const { isDeleted } = await lockSpotClaim(transaction, spotId, ownerId);
  if (isDeleted) throw new ApiError(410, 'spot_deleted', `The spot with spotId=${spotId} was deleted`);
}
