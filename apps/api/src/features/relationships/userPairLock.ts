import type { DatabaseTransaction } from '../../database/database';
import { acquireTransactionLock } from '../../database/locks';

/** Serialises the follows and blocks between two users, so that no follow can be added beside a block. */
export function lockUserPair(
  transaction: DatabaseTransaction,
  firstUserId: string,
  secondUserId: string,
): Promise<void> {
  return acquireTransactionLock(transaction, `userPair:${[firstUserId, secondUserId].sort().join(':')}`);
}
