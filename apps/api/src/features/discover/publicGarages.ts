import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import type { QueryParameters } from '../../database/preparedQuery';
import { buildPage, type Page, type PageRequest } from '../../http/pagination';
import { preparePageQuery } from '../../http/preparedPages';
import { buildBoundedCount, buildCappedCount, LARGE_COUNT_LIMIT } from '../../services/spots/spotCounts';
import { fetchSpotSummariesById } from '../../services/spots/spotSummaries';
import { buildUserSummary, USER_SUMMARY_COLUMNS } from '../../services/users/userSummary';
import type { Viewer } from '../../services/viewer';
import type { UserIdOperand } from '../../services/visibility';
import { selectVisibleSpotKeys } from '../../services/visibleSpotKeys';
import type { PublicGarage } from './discoverSchemas';

const PREVIEW_SPOT_COUNT = 3;

function selectPublicSpotsOfOwner(db: Database, viewerId: UserIdOperand) {
  return selectVisibleSpotKeys(db, viewerId, 'featured').where('spot.ownerId', '=', sql.ref<string>('latest.ownerId'));
}

/** Reads public spots newest first, and keeps each that is the newest of at least three by its owner. */
function selectGarages(db: Database, viewerId: UserIdOperand) {
  const publicSpots = selectVisibleSpotKeys(db, viewerId, 'featured').select([
    'spot.id',
    'spot.ownerId',
    'spot.createdAt',
  ]);
  const newestSpots = selectPublicSpotsOfOwner(db, viewerId)
    .select('spot.id')
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc')
    .limit(sql.lit(PREVIEW_SPOT_COUNT));
  const spotCount = buildBoundedCount(selectPublicSpotsOfOwner(db, viewerId), LARGE_COUNT_LIMIT);
  const isNewestOfEnough = sql<SqlBool>`(
    select ids[1] = latest.id and cardinality(ids) = ${sql.lit(PREVIEW_SPOT_COUNT)}
    from (select array${newestSpots} as ids offset 0) as newest
  )`;
  return db
    .selectFrom(publicSpots.as('latest'))
    .innerJoin('user', 'user.id', 'latest.ownerId')
    .select([...USER_SUMMARY_COLUMNS, 'latest.id as latestSpotId', 'latest.createdAt'])
    .select([sql<string[]>`array${newestSpots}`.as('spotIds'), spotCount.as('spotCount')])
    .where(isNewestOfEnough)
    .orderBy('latest.createdAt', 'desc')
    .orderBy('latest.id', 'desc');
}

const queryGarages = preparePageQuery((db, { viewerId }: QueryParameters<{ viewerId: string }>, bounds) =>
  selectGarages(db, viewerId).where(bounds.buildCursorFilter('latest.createdAt', 'latest.id')).limit(bounds.rowLimit),
);

/** Lists the public accounts with at least three public spots, by the time of their newest one. */
export async function listPublicGarages(db: Database, viewer: Viewer, page: PageRequest): Promise<Page<PublicGarage>> {
  const rows = await queryGarages(db, { viewerId: viewer.viewerId }, page);
  const spotIds = rows.flatMap((row) => row.spotIds);
  const spotsById = await fetchSpotSummariesById(db, viewer, spotIds, 'featured');
  return buildPage(
    rows,
    (row) => [row.createdAt, row.latestSpotId],
    (row) => ({
      owner: buildUserSummary(viewer.publicUrl, row),
      ...buildCappedCount(row.spotCount, LARGE_COUNT_LIMIT),
      spots: row.spotIds.flatMap((spotId) => spotsById.get(spotId) ?? []),
    }),
    page.pageSize,
  );
}
