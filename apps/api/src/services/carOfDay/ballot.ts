import { sql, type Expression, type SqlBool } from 'kysely';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import type { ApiDependencies } from '../../dependencies';
import { getCalendarDay } from '../calendarDays';
import type { Spot } from '../spots/spotSchemas';
import { buildSpotSummary, fetchSpotPage, selectSpotSummaries } from '../spots/spotSummaries';
import type { Viewer } from '../viewer';
import { ANONYMOUS_VIEWER_ID, selectVisibleSpots } from '../visibility';
import type { Ballot } from './carOfDaySchemas';

export const HAS_NOT_WON_FILTER = sql<SqlBool>`not exists (select from "carOfDay" where "spotId" = spot.id)`;

/** Matches the spots that were published today or yesterday and have not won. */
export function buildCandidateFilter(dependencies: ApiDependencies): Expression<SqlBool> {
  const { startTime } = getCalendarDay(dependencies, -1);
  return sql<SqlBool>`(spot."createdAt" >= ${startTime} and ${HAS_NOT_WON_FILTER})`;
}

function buildVotedFilter(viewerId: string, date: string) {
  return sql<SqlBool>`spot.id = (select "spotId" from "carOfDayVote" where "userId" = ${viewerId} and date = ${date})`;
}

/** Lists today's candidates, newest first, without any tally. The viewer's own spots are included. */
export async function getBallot(dependencies: ApiDependencies, viewer: Viewer, cursor?: string): Promise<Ballot> {
  const { date } = getCalendarDay(dependencies);
  const closesAt = getCalendarDay(dependencies, 1).startTime.toISOString();
  const candidates = selectSpotSummaries(dependencies.db, viewer.viewerId, 'featured')
    .where(buildCandidateFilter(dependencies))
    .modifyEnd(PREPARED_STATEMENT);
  const page = await fetchSpotPage(viewer, candidates, cursor);
  const votedRow = await candidates.where(buildVotedFilter(viewer.viewerId, date)).executeTakeFirst();
  return { ...page, date, closesAt, votedSpot: votedRow ? buildSpotSummary(viewer, votedRow) : null };
}

/** Returns whether `viewerId` can vote for `spot` today, or has done so. */
export async function getVoteStatus(
  dependencies: ApiDependencies,
  viewerId: string,
  spot: Pick<Spot, 'id' | 'ownerId'>,
): Promise<Spot['carOfDayVote']> {
  if (viewerId === ANONYMOUS_VIEWER_ID || viewerId === spot.ownerId) return 'unavailable';
  const candidate = await selectVisibleSpots(dependencies.db, viewerId, 'featured')
    .select(buildVotedFilter(viewerId, getCalendarDay(dependencies).date).as('hasVoted'))
    .where('spot.id', '=', spot.id)
    .where(buildCandidateFilter(dependencies))
    .modifyEnd(PREPARED_STATEMENT)
    .executeTakeFirst();
  if (!candidate) return 'unavailable';
  return candidate.hasVoted ? 'cast' : 'available';
}
