import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@carspotting/domain/account';
import { runTransaction, type DatabaseTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { DAY_MS, HOUR_MS } from '../../services/durations';
import { calculateKeyedHash } from '../../services/keyedHash';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../services/rateLimit';
import { buildSignInMail } from './signInMail';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_HOUR_AND_CLIENT = 5;
const MAX_CODES_PER_DAY = 20;

function buildSendLimits(dependencies: ApiDependencies, email: string, clientIp: string): RateLimit[] {
  return [
    {
      key: `signInCodeDaily:${calculateKeyedHash(dependencies, ['dailyLimit', email])}`,
      maxCount: MAX_CODES_PER_DAY,
      windowMs: DAY_MS,
      message: `You can ask for ${MAX_CODES_PER_DAY} codes a day. Try again tomorrow.`,
    },
    {
      key: `signInCodeHourly:${calculateKeyedHash(dependencies, ['hourlyLimit', email, clientIp])}`,
      maxCount: MAX_CODES_PER_HOUR_AND_CLIENT,
      windowMs: HOUR_MS,
      message: `You can ask for ${MAX_CODES_PER_HOUR_AND_CLIENT} codes an hour. Try again later.`,
    },
  ];
}

/** Mails a new code to `email`. Earlier codes stay valid until they expire, because mail can arrive out of order. */
export async function sendSignInCode(dependencies: ApiDependencies, email: string, clientIp: string): Promise<void> {
  const { db, clock, mailer, logger } = dependencies;
  const now = clock.getCurrentTime();
  const limits = buildSendLimits(dependencies, email, clientIp);
  await runTransaction(db, async (transaction) => {
    for (const limit of limits) await consumeRateLimit(transaction, limit, now);
  });

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.sendMail(buildSignInMail(email, code, CODE_LIFETIME_MINUTES));
  } catch (error) {
    logger.error({ err: error }, 'Sending a sign-in code failed');
    for (const limit of limits) await refundRateLimit(db, limit, now);
    throw new ApiError(503, 'mail_unavailable', 'We couldn’t send the email. Check the address and try again.');
  }

  // Stored after the send: a code whose send is refunded must never be open to attempts.
  const codeHash = calculateKeyedHash(dependencies, ['code', email, code]);
  const expiresAt = new Date(now.getTime() + CODE_LIFETIME_MINUTES * 60_000);
  await db.insertInto('signInCode').values({ email, codeHash, expiresAt, createdAt: now }).execute();
}

/**
 * Counts one attempt on every valid code of `email`, and deletes them all when `code` is one of them. The row locks
 * serialise simultaneous attempts. The caller must commit `transaction` after a mismatch too.
 */
export async function redeemSignInCode(
  dependencies: ApiDependencies,
  transaction: DatabaseTransaction,
  { email, code }: { email: string; code: string },
): Promise<boolean> {
  const validCodes = await transaction
    .updateTable('signInCode')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('expiresAt', '>', dependencies.clock.getCurrentTime())
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .returning('codeHash')
    .execute();
  const codeHash = calculateKeyedHash(dependencies, ['code', email, code]);
  if (!validCodes.some((validCode) => validCode.codeHash === codeHash)) return false;

  await transaction.deleteFrom('signInCode').where('email', '=', email).execute();
  return true;
}

export async function deleteExpiredSignInCodes({ db, clock }: ApiDependencies): Promise<void> {
  await db.deleteFrom('signInCode').where('expiresAt', '<=', clock.getCurrentTime()).execute();
}
