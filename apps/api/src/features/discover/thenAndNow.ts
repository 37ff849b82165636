import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { prepareQuery, type QueryParameters } from '../../database/preparedQuery';
import type { ApiDependencies } from '../../dependencies';
import { getCalendarDay } from '../../services/calendarDays';
import { fetchSpotSummariesById } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';
import type { UserIdOperand } from '../../services/visibility';
import { selectVisibleSpotKeys } from '../../services/visibleSpotKeys';
import type { ThenAndNowPair } from './discoverSchemas';

const MIN_YEAR_COUNT = 10;
const PAIR_LIMIT = 3;

function selectFirstSpotByYear(db: Database, viewerId: UserIdOperand, direction: 'asc' | 'desc') {
  return selectVisibleSpotKeys(db, viewerId, 'featured')
    .select(['spot.id', 'spot.year'])
    .where('spot.modelId', '=', sql.ref<string>('model.id'))
    .where('spot.year', 'is not', null)
    .orderBy('spot.year', direction)
    .orderBy('spot.createdAt', direction)
    .limit(sql.lit(1));
}

const queryPairs = prepareQuery((db, { viewerId, date }: QueryParameters<{ viewerId: string; date: string }>) => {
  // Every catalog model that has a public spot has a first appearance.
  const models = db
    .selectFrom('firstAppearance')
    .select(['modelId as id', sql<number>`hashtext("modelId" || ${date}::text)`.as('sortKey')])
    .orderBy('sortKey');
  const yearCount = sql<number>`newer.year - older.year`;
  return db
    .selectFrom(models.as('model'))
    .crossJoinLateral(selectFirstSpotByYear(db, viewerId, 'asc').as('older'))
    .crossJoinLateral(selectFirstSpotByYear(db, viewerId, 'desc').as('newer'))
    .select(['older.id as olderId', 'newer.id as newerId', yearCount.as('yearCount')])
    .where(yearCount, '>=', sql.lit(MIN_YEAR_COUNT))
    .orderBy('model.sortKey')
    .limit(sql.lit(PAIR_LIMIT));
});

/** Pairs the oldest and the newest car of a model. The models are in an order that changes every day. */
export async function listThenAndNowPairs(dependencies: ApiDependencies, viewer: Viewer): Promise<ThenAndNowPair[]> {
  const { db } = dependencies;
  const rows = await queryPairs(db, { viewerId: viewer.viewerId, date: getCalendarDay(dependencies).date });
  const spotIds = rows.flatMap((row) => [row.olderId, row.newerId]);
  const spotsById = await fetchSpotSummariesById(db, viewer, spotIds, 'featured');
  return rows.flatMap(({ olderId, newerId, yearCount }) => {
    const olderSpot = spotsById.get(olderId);
    const newerSpot = spotsById.get(newerId);
    return olderSpot && newerSpot ? { olderSpot, newerSpot, yearCount } : [];
  });
}
