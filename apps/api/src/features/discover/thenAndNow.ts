import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import type { ApiDependencies } from '../../dependencies';
import { getCalendarDay } from '../../services/calendarDays';
import { fetchSpotSummariesById } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';
import { selectVisibleSpotKeys } from '../../services/visibleSpotKeys';
import type { ThenAndNowPair } from './discoverSchemas';

const MIN_YEAR_COUNT = 10;
const PAIR_LIMIT = 3;

function selectFirstSpotByYear(db: Database, viewerId: string, direction: 'asc' | 'desc') {
  return selectVisibleSpotKeys(db, viewerId, 'featured')
    .select(['spot.id', 'spot.year'])
    .where('spot.modelId', '=', sql.ref<string>('model.id'))
    .where('spot.year', 'is not', null)
    .orderBy('spot.year', direction)
    .orderBy('spot.createdAt', direction)
    .limit(sql.lit(1));
}

/** Pairs the oldest and the newest car of a model. The models are in an order that changes every day. */
export async function listThenAndNowPairs(dependencies: ApiDependencies, viewer: Viewer): Promise<ThenAndNowPair[]> {
  const { db } = dependencies;
  // Every catalog model that has a public spot has a first appearance.
  const { rows } = await sql<{ olderId: string; newerId: string; yearCount: number }>`
    select older.id as "olderId", newer.id as "newerId", newer.year - older.year as "yearCount"
    from
      (
        select "modelId" as id, hashtext("modelId" || ${getCalendarDay(dependencies).date}::text) as "sortKey"
        from "firstAppearance" order by "sortKey"
      ) as model,
      lateral ${selectFirstSpotByYear(db, viewer.viewerId, 'asc')} as older,
      lateral ${selectFirstSpotByYear(db, viewer.viewerId, 'desc')} as newer
    where newer.year - older.year >= ${MIN_YEAR_COUNT}
    order by model."sortKey" limit ${sql.lit(PAIR_LIMIT)}
    ${PREPARED_STATEMENT}
  `.execute(db);

  const spotIds = rows.flatMap((row) => [row.olderId, row.newerId]);
  const spotsById = await fetchSpotSummariesById(db, viewer, spotIds, 'featured');
  return rows.flatMap(({ olderId, newerId, yearCount }) => {
    const olderSpot = spotsById.get(olderId);
    const newerSpot = spotsById.get(newerId);
    return olderSpot && newerSpot ? { olderSpot, newerSpot, yearCount } : [];
  });
}
