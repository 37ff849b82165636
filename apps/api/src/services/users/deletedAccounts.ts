// Phones erase their drafts for a deleted account, so a missing user row is no proof: a restored backup lacks rows too.
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/database';

/** Only the hash outlives the erasure. */
function buildIdHash(userId: string) {
  return sql<Buffer>`sha256(uuid_send(${userId}::uuid))`;
}

export async function recordAccountDeletion(transaction: DatabaseTransaction, userId: string): Promise<void> {
  await transaction
    .insertInto('deletedAccount')
    .values({ idHash: buildIdHash(userId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isAccountDeleted(db: Database, userId: string): Promise<boolean> {
  const rows = await db
    .selectFrom('deletedAccount')
    .select('idHash')
    .where('idHash', '=', buildIdHash(userId))
    .execute();
  return rows.length > 0;
}
