import { sql, type SqlBool } from 'kysely';
import { prepareQuery, type QueryParameters } from '../../database/preparedQuery';
import type { ApiDependencies } from '../../dependencies';
import { DAY_MS } from '../../services/durations';
import { buildCappedCount, SMALL_COUNT_LIMIT } from '../../services/spots/spotCounts';
import { fetchSpotSummariesById } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';
import { selectVisibleSpotKeys } from '../../services/visibleSpotKeys';
import type { NewSpots } from './discoverSchemas';

export const NEW_SPOT_MAX_AGE_MS = 30 * DAY_MS;
const STACK_SIZE = 20;
/** More than one user can publish in a day. */
const CANDIDATE_COUNT = 500;

const queryUnreadSpots = prepareQuery(
  (db, { viewerId, oldestTime }: QueryParameters<{ viewerId: string; oldestTime: Date }>) => {
    const readUntil = sql<Date>`(select "readUntil" from "readPosition" where "userId" = ${viewerId})`;
    return selectVisibleSpotKeys(db, viewerId, 'listed')
      .select(['spot.id', 'spot.ownerId'])
      .where('spot.ownerId', '<>', viewerId)
      .where('spot.createdAt', '>', sql<Date>`greatest(${oldestTime}::timestamptz, ${readUntil})`)
      .where(sql<SqlBool>`not exists (select from "readMark" where "userId" = ${viewerId} and "spotId" = spot.id)`)
      .orderBy('spot.createdAt', 'desc')
      .orderBy('spot.id', 'desc')
      .limit(sql.lit(CANDIDATE_COUNT));
  },
);

/** Orders `spots` in rounds: the first spot of each owner, then the second of each, and so on. */
function interleaveByOwner<Spot extends { ownerId: string }>(spots: Spot[]): Spot[] {
  const rounds: Spot[][] = [];
  const countsByOwnerId = new Map<string, number>();
  for (const spot of spots) {
    const roundIndex = countsByOwnerId.get(spot.ownerId) ?? 0;
    countsByOwnerId.set(spot.ownerId, roundIndex + 1);
    (rounds[roundIndex] ??= []).push(spot);
  }
  return rounds.flat();
}

/** Returns the next cards of the stack. `excludedIds` are left out of the cards, but count while they are unread. */
export async function getNewSpots(
  { db, clock }: ApiDependencies,
  viewer: Viewer,
  excludedIds: string[] = [],
): Promise<NewSpots> {
  const oldestTime = new Date(clock.getCurrentTime().getTime() - NEW_SPOT_MAX_AGE_MS);
  const candidates = await queryUnreadSpots(db, { viewerId: viewer.viewerId, oldestTime });
  const spotIds = interleaveByOwner(candidates.filter(({ id }) => !excludedIds.includes(id)))
    .slice(0, STACK_SIZE)
    .map(({ id }) => id);
  const spotsById = await fetchSpotSummariesById(db, viewer, spotIds, 'listed');
  const { spotCount, isCountCapped } = buildCappedCount(candidates.length, SMALL_COUNT_LIMIT);
  return { spots: spotIds.flatMap((spotId) => spotsById.get(spotId) ?? []), unreadCount: spotCount, isCountCapped };
}
