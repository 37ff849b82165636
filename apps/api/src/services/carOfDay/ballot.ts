import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { prepareQuery, type QueryParameters } from '../../database/preparedQuery';
import type { ApiDependencies } from '../../dependencies';
import type { PageRequest } from '../../http/pagination';
import { preparePageQuery } from '../../http/preparedPages';
import { getCalendarDay } from '../calendarDays';
import type { Spot } from '../spots/spotSchemas';
import { buildSpotSummary, buildSpotSummaryPage, selectSpotSummaries } from '../spots/spotSummaries';
import type { Viewer } from '../viewer';
import { ANONYMOUS_VIEWER_ID, selectVisibleSpots } from '../visibility';
import type { Ballot } from './carOfDaySchemas';

export const HAS_NOT_WON_FILTER = sql<SqlBool>`not exists (select from "carOfDay" where "spotId" = spot.id)`;

/** The values that select the candidates and the viewer's vote of the day `date`. */
type BallotValues = { viewerId: string; date: string; oldestTime: Date };

function getOldestCandidateTime(dependencies: ApiDependencies): Date {
  return getCalendarDay(dependencies, -1).startTime;
}

function getBallotValues(dependencies: ApiDependencies, viewerId: string): BallotValues {
  return { viewerId, date: getCalendarDay(dependencies).date, oldestTime: getOldestCandidateTime(dependencies) };
}

function buildCandidateSinceFilter(oldestTime: Date | Expression<Date>): Expression<SqlBool> {
  return sql<SqlBool>`(spot."createdAt" >= (select ${oldestTime}::timestamptz) and ${HAS_NOT_WON_FILTER})`;
}

/** Matches the spots that were published today or yesterday and have not won. */
export function buildCandidateFilter(dependencies: ApiDependencies): Expression<SqlBool> {
  return buildCandidateSinceFilter(getOldestCandidateTime(dependencies));
}

function buildVotedFilter({ viewerId, date }: QueryParameters<BallotValues>) {
  return sql<SqlBool>`spot.id = (select "spotId" from "carOfDayVote" where "userId" = ${viewerId} and date = ${date})`;
}

function selectCandidates(db: Database, { viewerId, oldestTime }: QueryParameters<BallotValues>) {
  return selectSpotSummaries(db, viewerId, 'featured').where(buildCandidateSinceFilter(oldestTime));
}

const queryCandidates = preparePageQuery((db, parameters: QueryParameters<BallotValues>, bounds) =>
  selectCandidates(db, parameters)
    .where(bounds.buildCursorFilter('spot.createdAt', 'spot.id'))
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc')
    .limit(bounds.rowLimit),
);

const queryVotedCandidate = prepareQuery((db, parameters: QueryParameters<BallotValues>) =>
  selectCandidates(db, parameters).where(buildVotedFilter(parameters)),
);

/** Lists today's candidates, newest first, without any tally. The viewer's own spots are included. */
export async function getBallot(dependencies: ApiDependencies, viewer: Viewer, page: PageRequest): Promise<Ballot> {
  const values = getBallotValues(dependencies, viewer.viewerId);
  const rows = await queryCandidates(dependencies.db, values, page);
  const [votedRow] = await queryVotedCandidate(dependencies.db, values);
  return {
    ...buildSpotSummaryPage(viewer, rows, page.pageSize),
    date: values.date,
    closesAt: getCalendarDay(dependencies, 1).startTime.toISOString(),
    votedSpot: votedRow ? buildSpotSummary(viewer, votedRow) : null,
  };
}

const queryCandidateVote = prepareQuery((db, parameters: QueryParameters<BallotValues & { spotId: string }>) =>
  selectVisibleSpots(db, parameters.viewerId, 'featured')
    .select(buildVotedFilter(parameters).as('hasVoted'))
    .where('spot.id', '=', parameters.spotId)
    .where(buildCandidateSinceFilter(parameters.oldestTime)),
);

/** Returns whether `viewerId` can vote for `spot` today, or has done so. */
export async function getVoteStatus(
  dependencies: ApiDependencies,
  viewerId: string,
  spot: Pick<Spot, 'id' | 'ownerId' | 'createdAt'>,
): Promise<Spot['carOfDayVote']> {
  if (viewerId === ANONYMOUS_VIEWER_ID || viewerId === spot.ownerId) return 'unavailable';
  const values = getBallotValues(dependencies, viewerId);
  if (new Date(spot.createdAt) < values.oldestTime) return 'unavailable';
  const [candidate] = await queryCandidateVote(dependencies.db, { ...values, spotId: spot.id });
  if (!candidate) return 'unavailable';
  return candidate.hasVoted ? 'cast' : 'available';
}
