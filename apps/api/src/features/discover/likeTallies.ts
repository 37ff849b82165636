import { sql, type Expression, type RawBuilder } from 'kysely';
import { runTransaction } from '../../database/database';
import { acquireTransactionLock } from '../../database/locks';
import type { QueryParameters } from '../../database/preparedQuery';
import type { LikeTallyTable } from '../../database/tables/discoverTables';
import type { ApiDependencies } from '../../dependencies';
import { DAY_MS, HOUR_MS } from '../../services/durations';

export type LikePeriod = LikeTallyTable['period'];

export const TALLY_SPOT_COUNT = 500;
/** An older tally, as after downtime, is ignored. */
const MAX_TALLY_AGE_MS = 3 * HOUR_MS;

function getPeriodStart(period: LikePeriod, now: Date): Date {
  return new Date(period === 'week' ? now.getTime() - 7 * DAY_MS : 0);
}

/** Stores the most liked spots of each period, whoever may see them, so that a request counts only the newer likes. */
export async function refreshLikeTallies({ db, clock }: ApiDependencies): Promise<void> {
  await runTransaction(db, async (transaction) => {
    await acquireTransactionLock(transaction, 'likeTally');
    const now = clock.getCurrentTime();
    await transaction.deleteFrom('likeTally').execute();
    for (const period of ['week', 'allTime'] as const) {
      await sql`
        insert into "likeTally" (period, "spotId", "likeCount", "countedAt")
        select ${period}, "spotId", count(*), ${now} from "spotLike"
        where "createdAt" >= ${getPeriodStart(period, now)} and "createdAt" < ${now}
        group by "spotId" order by count(*) desc limit ${TALLY_SPOT_COUNT}
      `.execute(transaction);
    }
  });
}

export type LikeCountValues = { period: LikePeriod; periodStart: Date; oldestTallyTime: Date; now: Date };

export function getLikeCountValues(period: LikePeriod, now: Date): LikeCountValues {
  const oldestTallyTime = new Date(now.getTime() - MAX_TALLY_AGE_MS);
  return { period, periodStart: getPeriodStart(period, now), oldestTallyTime, now };
}

/** Builds a subquery of the `spotLimit` most liked spots of `period`: the stored tally plus the likes since then. */
export function buildLikeCounts(
  { period, periodStart, oldestTallyTime, now }: QueryParameters<LikeCountValues>,
  spotLimit: Expression<number>,
): RawBuilder<{ spotId: string; likeCount: number }> {
  return sql`(
    with tally as (
      select * from "likeTally" where period = ${period} and "countedAt" > (select ${oldestTallyTime}::timestamptz)
    ),
    counts as (
      select "spotId", "likeCount" from tally
      union all
      select "spotId", 1 from "spotLike"
      where "createdAt" >= coalesce((select max("countedAt") from tally), ${periodStart})
        and "createdAt" <= (select ${now}::timestamptz)
    )
    select "spotId", sum("likeCount") as "likeCount" from counts
    group by "spotId" order by 2 desc limit (select ${spotLimit}::integer)
  )`;
}
