import { sql } from 'kysely';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import type { ApiDependencies } from '../../dependencies';
import { fetchSpotSummariesById } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';
import { selectVisibleSpotKeys } from '../../services/visibleSpotKeys';
import type { PopularSpots } from './discoverSchemas';
import { buildLikeCounts, type LikePeriod } from './likeTallies';

const MAX_SPOTS_PER_OWNER = 2;

async function listRankedSpotIds(
  { db, clock }: ApiDependencies,
  viewerId: string,
  period: LikePeriod,
  spotLimit: number,
): Promise<string[]> {
  // A tally can hold likes that have been taken back since.
  const score = sql<number>`least(liked."likeCount", spot."likeCount")`;
  const ownerRank = sql<number>`row_number() over (
    partition by spot."ownerId" order by ${score} desc, spot."createdAt" desc, spot.id
  )`;
  const candidates = selectVisibleSpotKeys(db, viewerId, 'featured')
    .innerJoin(buildLikeCounts(period, clock.getCurrentTime()).as('liked'), 'liked.spotId', 'spot.id')
    .select(['spot.id', 'spot.createdAt', score.as('score'), ownerRank.as('ownerRank')])
    .where('spot.likeCount', '>', 0);
  const rows = await db
    .selectFrom(candidates.as('candidate'))
    .select('id')
    .where('ownerRank', '<=', MAX_SPOTS_PER_OWNER)
    .orderBy('score', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(sql.lit(spotLimit))
    .modifyEnd(PREPARED_STATEMENT)
    .execute();
  return rows.map((row) => row.id);
}

/** Ranks spots by their likes of the last 7 days. When that gives no spot, ranks them by all their likes. */
export async function getPopularSpots(
  dependencies: ApiDependencies,
  viewer: Viewer,
  spotLimit: number,
): Promise<PopularSpots> {
  const weekIds = await listRankedSpotIds(dependencies, viewer.viewerId, 'week', spotLimit);
  const period = weekIds.length > 0 ? 'week' : 'allTime';
  const spotIds =
    period === 'week' ? weekIds : await listRankedSpotIds(dependencies, viewer.viewerId, period, spotLimit);
  const spotsById = await fetchSpotSummariesById(dependencies.db, viewer, spotIds, 'featured');
  return { period, spots: spotIds.flatMap((spotId) => spotsById.get(spotId) ?? []) };
}
