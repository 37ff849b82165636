import type { DatabaseTransaction } from '../../database/database';

/** Resolves to the id of the account with the verified `email`, which it creates on the first sign-in. */
export async function findOrCreateEmailAccount(
  transaction: DatabaseTransaction,
  email: string,
  now: Date,
): Promise<string> {
  // An account that is still being erased releases its address.
  await transaction
    .updateTable('user')
    .set({ email: null })
    .where('email', '=', email)
    .where('deletedAt', 'is not', null)
    .execute();
  const user = await transaction
    .insertInto('user')
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}
