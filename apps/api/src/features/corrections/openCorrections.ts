import type { DatabaseTransaction } from '../../database/database';
import { ApiError } from '../../http/errors';
import type { StoredCorrection } from '../../services/corrections/correctionClosing';
import { createCorrectionNotFoundError, selectCorrections } from './correctionItems';
import { calculateExpiryCutoff } from './expiry';

/**
 * Locks a correction until `transaction` ends, which serialises its votes and decisions. Throws 404 when `viewerId`
 * may not see it, and 409 when it is closed or due to expire.
 */
export async function lockOpenCorrection(
  transaction: DatabaseTransaction,
  viewerId: string,
  correctionId: string,
  now: Date,
): Promise<StoredCorrection> {
  const correction = await selectCorrections(transaction, viewerId)
    .clearSelect()
    .selectAll('correction')
    .where('correction.id', '=', correctionId)
    .forNoKeyUpdate('correction')
    .executeTakeFirst();
  if (!correction) throw createCorrectionNotFoundError(correctionId);
  if (correction.status !== 'open' || correction.createdAt <= calculateExpiryCutoff(now)) {
    throw new ApiError(409, 'correction_closed', 'This correction is already closed.');
  }
  return correction;
}
