import { sql } from 'kysely';
import { prepareQuery, type QueryParameters } from '../../database/preparedQuery';
import type { ApiDependencies } from '../../dependencies';
import { fetchSpotSummariesById } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';
import { selectVisibleSpotKeys } from '../../services/visibleSpotKeys';
import type { PopularSpots } from './discoverSchemas';
import {
  buildLikeCounts,
  getLikeCountValues,
  TALLY_SPOT_COUNT,
  type LikeCountValues,
  type LikePeriod,
} from './likeTallies';

const MAX_SPOTS_PER_OWNER = 2;
/** Candidates in the first attempt, for each spot that is asked for. */
const INITIAL_CANDIDATES_PER_SPOT = 3;

type RankingValues = LikeCountValues & { viewerId: string; candidateLimit: number };

/** Ranks those of the `candidateLimit` most liked spots that the viewer may see. */
const queryRanking = prepareQuery((db, parameters: QueryParameters<RankingValues>) => {
  // A tally can hold likes that have been taken back since.
  const score = sql<number>`least(liked."likeCount", spot."likeCount")`;
  const ownerRank = sql<number>`row_number() over (
    partition by spot."ownerId" order by ${score} desc, spot."createdAt" desc, spot.id
  )`;
  const candidates = selectVisibleSpotKeys(db, parameters.viewerId, 'featured')
    .innerJoin(buildLikeCounts(parameters, parameters.candidateLimit).as('liked'), 'liked.spotId', 'spot.id')
    .select(['spot.id', 'spot.createdAt', score.as('score'), ownerRank.as('ownerRank')])
    .select(sql<number>`min(liked."likeCount") over ()`.as('minCandidateLikeCount'))
    .where('spot.likeCount', '>', sql.lit(0));
  return db
    .selectFrom(candidates.as('candidate'))
    .select(['id', 'score', 'minCandidateLikeCount'])
    .where('ownerRank', '<=', sql.lit(MAX_SPOTS_PER_OWNER))
    .orderBy('score', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id');
});

/** Ranks a few candidates first, and all of them when one that was left out could reach the list. */
async function listRankedSpotIds(
  { db, clock }: ApiDependencies,
  viewerId: string,
  period: LikePeriod,
  spotLimit: number,
): Promise<string[]> {
  const values = { ...getLikeCountValues(period, clock.getCurrentTime()), viewerId };
  const initialRows = await queryRanking(db, { ...values, candidateLimit: spotLimit * INITIAL_CANDIDATES_PER_SPOT });
  const lastRow = initialRows[spotLimit - 1];
  const isFinal = lastRow !== undefined && lastRow.score > lastRow.minCandidateLikeCount;
  const rows = isFinal ? initialRows : await queryRanking(db, { ...values, candidateLimit: TALLY_SPOT_COUNT });
  return rows.slice(0, spotLimit).map((row) => row.id);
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
