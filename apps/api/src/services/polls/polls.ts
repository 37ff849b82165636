import { sql, type Expression, type InferResult } from 'kysely';
import type { Database } from '../../database/database';
import { prepareQuery, type QueryParameters } from '../../database/preparedQuery';
import { NotFoundError } from '../../http/errors';
import { fetchSpotSummariesById } from '../spots/spotSummaries';
import type { Viewer } from '../viewer';
import type { Poll, PollChoice, PollResults } from './pollSchemas';

const MAX_OPEN_POLL_COUNT = 10;

type PollValues = { viewerId: string; now: Date };

/** Counts only for a viewer who may see the results: one who has voted, or anyone after the close. */
function buildVoteCount(choice: PollChoice, now: Expression<Date>) {
  return sql<number | null>`case when "ownVote".choice is not null or poll."activeTo" <= ${now} then (
    select count(*) from "pollVote" where "pollId" = poll.id and choice = ${sql.lit(choice)}
  ) end`;
}

function selectPolls(db: Database, { viewerId, now }: QueryParameters<PollValues>) {
  return db
    .selectFrom('poll')
    .leftJoin('pollVote as ownVote', (join) =>
      join.onRef('ownVote.pollId', '=', 'poll.id').on('ownVote.userId', '=', viewerId),
    )
    .selectAll('poll')
    .select(['ownVote.choice', buildVoteCount('A', now).as('voteCountA'), buildVoteCount('B', now).as('voteCountB')]);
}

const queryOpenPolls = prepareQuery((db, parameters: QueryParameters<PollValues>) =>
  selectPolls(db, parameters)
    .where('poll.activeTo', '>', sql<Date>`(select ${parameters.now}::timestamptz)`)
    .orderBy('poll.activeFrom', 'desc')
    .orderBy('poll.id')
    .limit(sql.lit(MAX_OPEN_POLL_COUNT)),
);

const queryPoll = prepareQuery((db, parameters: QueryParameters<PollValues & { pollId: string }>) =>
  selectPolls(db, parameters).where('poll.id', '=', parameters.pollId),
);

type PollRow = InferResult<ReturnType<typeof selectPolls>>[number];

/** Rounds one percentage and derives the other, so that they total 100. */
function calculateResults({ voteCountA, voteCountB }: PollRow): PollResults | null {
  if (voteCountA === null || voteCountB === null) return null;
  const voteCount = voteCountA + voteCountB;
  if (voteCount === 0) return null;
  const percentageA = Math.round((100 * voteCountA) / voteCount);
  return { voteCount, percentageA, percentageB: 100 - percentageA };
}

/** Omits a poll unless both spots are public and visible to the viewer. */
async function buildPolls(db: Database, viewer: Viewer, rows: PollRow[], now: Date): Promise<Poll[]> {
  const spotIds = rows.flatMap((row) => [row.spotAId, row.spotBId]).filter((spotId) => spotId !== null);
  const spotsById = await fetchSpotSummariesById(db, viewer, spotIds, 'featured');
  return rows.flatMap((row) => {
    const spotA = spotsById.get(row.spotAId ?? '');
    const spotB = spotsById.get(row.spotBId ?? '');
    if (!spotA || !spotB) return [];
    return {
      id: row.id,
      question: row.question,
      spotA,
      spotB,
      activeFrom: row.activeFrom.toISOString(),
      activeTo: row.activeTo.toISOString(),
      isClosed: row.activeTo <= now,
      choice: row.choice,
      results: calculateResults(row),
    };
  });
}

/** Lists the open polls, newest first. */
export async function listOpenPolls(db: Database, viewer: Viewer, now: Date): Promise<Poll[]> {
  const rows = await queryOpenPolls(db, { viewerId: viewer.viewerId, now });
  return buildPolls(db, viewer, rows, now);
}

/** Throws the same 404 for a missing and for a withdrawn poll. */
export async function getPoll(db: Database, viewer: Viewer, pollId: string, now: Date): Promise<Poll> {
  const rows = await queryPoll(db, { viewerId: viewer.viewerId, now, pollId });
  const [poll] = await buildPolls(db, viewer, rows, now);
  if (!poll) throw new NotFoundError(`No poll with pollId=${pollId}`);
  return poll;
}
