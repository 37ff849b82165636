import { randomBytes } from 'node:crypto';
import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import { HOUR_MS } from '../../services/durations';
import { consumeRateLimit } from '../../services/rateLimit';
import { calculateKeyedHash } from '../../services/keyedHash';

const NONCE_LIFETIME_MS = 10 * 60_000;
const MAX_NONCES_PER_HOUR_AND_CLIENT = 120;

export async function createAppleNonce(dependencies: ApiDependencies, clientIp: string): Promise<string> {
  const now = dependencies.clock.getCurrentTime();
  const nonce = randomBytes(32).toString('base64url');
  const limit = {
    key: `appleNonce:${calculateKeyedHash(dependencies, ['appleNonceLimit', clientIp])}`,
    maxCount: MAX_NONCES_PER_HOUR_AND_CLIENT,
    windowMs: HOUR_MS,
    message: `Your network can try Apple sign-in ${MAX_NONCES_PER_HOUR_AND_CLIENT} times an hour. Try again later.`,
  };
  await runTransaction(dependencies.db, async (transaction) => {
    await consumeRateLimit(transaction, limit, now);
    const expiresAt = new Date(now.getTime() + NONCE_LIFETIME_MS);
    await transaction.insertInto('appleNonce').values({ nonce, expiresAt }).execute();
  });
  return nonce;
}

/** Deletes `nonce`, and resolves to whether it was issued, unused and unexpired. */
export async function redeemAppleNonce({ db, clock }: ApiDependencies, nonce: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('appleNonce')
    .where('nonce', '=', nonce)
    .where('expiresAt', '>', clock.getCurrentTime())
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteExpiredAppleNonces({ db, clock }: ApiDependencies): Promise<void> {
  await db.deleteFrom('appleNonce').where('expiresAt', '<=', clock.getCurrentTime()).execute();
}
