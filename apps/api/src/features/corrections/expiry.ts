import { CORRECTION_LIFETIME_DAYS } from '@carspotting/domain/corrections';
import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import { closeCorrections } from '../../services/corrections/correctionClosing';
import { DAY_MS } from '../../services/durations';

const CORRECTIONS_PER_TRANSACTION = 100;

/** A correction that was proposed at or before the returned time has expired. */
export function calculateExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - CORRECTION_LIFETIME_DAYS * DAY_MS);
}

export async function expireCorrections({ db, clock }: ApiDependencies): Promise<void> {
  const now = clock.getCurrentTime();
  const batchIds = db
    .selectFrom('correction')
    .select('id')
    .where('status', '=', 'open')
    .where('createdAt', '<=', calculateExpiryCutoff(now))
    .limit(CORRECTIONS_PER_TRANSACTION);
  let closedCount: number;
  do {
    closedCount = await runTransaction(db, (transaction) =>
      closeCorrections(transaction, (eb) => eb('id', 'in', batchIds), { outcome: 'expired' }, now),
    );
  } while (closedCount > 0);
}
