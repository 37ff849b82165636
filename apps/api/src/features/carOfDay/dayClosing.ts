import { sql } from 'kysely';
import { runTransaction, type DatabaseTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import { getCalendarDay } from '../../services/calendarDays';
import { HAS_NOT_WON_FILTER } from '../../services/carOfDay/ballot';
import { notifyUser } from '../../services/notifications/notifyUser';
import { ANONYMOUS_VIEWER_ID, selectVisibleSpots } from '../../services/visibility';
import { lockForClosing } from './votingLock';

/** Lists the days before `today` that have votes and follow the last closed day, oldest first. */
async function listUnclosedDates(transaction: DatabaseTransaction, today: string): Promise<string[]> {
  const rows = await transaction
    .selectFrom('carOfDayVote')
    .select('date')
    .distinct()
    .where('date', '>', sql<string>`(select coalesce(max(date), '-infinity') from "carOfDay")`)
    .where('date', '<', today)
    .orderBy('date')
    .execute();
  return rows.map((row) => row.date);
}

/** Finds the most voted spot that is still public. A tie goes to the earlier spot. */
function findWinner(transaction: DatabaseTransaction, date: string) {
  return selectVisibleSpots(transaction, ANONYMOUS_VIEWER_ID, 'featured')
    .innerJoin('carOfDayVote as vote', 'vote.spotId', 'spot.id')
    .innerJoin('user as voter', 'voter.id', 'vote.userId')
    .select((eb) => ['spot.id', 'spot.ownerId', eb.fn.countAll<number>().as('voteCount')])
    .where('vote.date', '=', date)
    .where('voter.suspendedAt', 'is', null)
    .where('voter.deletedAt', 'is', null)
    .where(HAS_NOT_WON_FILTER)
    .groupBy('spot.id')
    .orderBy('voteCount', 'desc')
    .orderBy('spot.createdAt')
    .orderBy('spot.id')
    .limit(1)
    .executeTakeFirst();
}

async function closeDay(transaction: DatabaseTransaction, date: string, now: Date): Promise<void> {
  const winner = await findWinner(transaction, date);
  await transaction
    .insertInto('carOfDay')
    .values({ date, spotId: winner?.id ?? null, voteCount: winner?.voteCount ?? 0 })
    .execute();
  if (winner) await notifyUser(transaction, winner.ownerId, { event: { type: 'codWin' }, spotId: winner.id }, now);
}

/** Picks and notifies the winner of every past day that is not closed yet. Simultaneous calls close each day once. */
export function closePastDays(dependencies: ApiDependencies): Promise<void> {
  return runTransaction(dependencies.db, async (transaction) => {
    await lockForClosing(transaction);
    for (const date of await listUnclosedDates(transaction, getCalendarDay(dependencies).date)) {
      await closeDay(transaction, date, dependencies.clock.getCurrentTime());
    }
  });
}
