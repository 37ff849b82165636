import { sql } from 'kysely';
import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { getLeaderboard } from './leaderboards';
import { leaderboardQuerySchema, leaderboardSchema } from './leaderboardSchemas';

const leaderboardRouteSchema = { querystring: leaderboardQuerySchema, response: { 200: leaderboardSchema } };

/** Gives the ledger's trigger `settings.timeZone`, and rebuilds the weekly totals when that has changed. */
function syncHpCalendar({ db, settings: { timeZone } }: ApiDependencies): Promise<void> {
  return runTransaction(db, async (transaction) => {
    const changedCalendar = await transaction
      .updateTable('hpCalendar')
      .set({ timeZone })
      .where('timeZone', '<>', timeZone)
      .returning('timeZone')
      .executeTakeFirst();
    if (!changedCalendar) return;
    await sql`lock table "hpEntry" in share mode`.execute(transaction);
    await sql`update "user" set "hpWeekStartDate" = null where hp = 0`.execute(transaction);
    await sql`select rebuild_weekly_hp()`.execute(transaction);
  });
}

async function refreshHpDistribution({ db }: ApiDependencies): Promise<void> {
  await sql`refresh materialized view concurrently "hpDistribution"`.execute(db);
}

function registerLeaderboardRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  server.get('/v1/leaderboard', { schema: leaderboardRouteSchema }, (request) =>
    getLeaderboard(dependencies, request, request.query),
  );
}

export const leaderboardsFeature: ApiFeature = {
  registerRoutes: registerLeaderboardRoutes,
  createTasks: (dependencies) => ({
    syncHpCalendar: () => syncHpCalendar(dependencies),
    refreshHpDistribution: () => refreshHpDistribution(dependencies),
  }),
  cronItems: [{ task: 'refreshHpDistribution', match: '*/5 * * * *' }],
  startupTaskNames: ['syncHpCalendar'],
};
