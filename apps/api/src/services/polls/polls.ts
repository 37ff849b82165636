import { sql, type InferResult } from 'kysely';
import type { Database } from '../../database/database';
import { NotFoundError } from '../../http/errors';
import { fetchSpotSummariesById } from '../spots/spotSummaries';
import type { Viewer } from '../viewer';
import type { Poll, PollChoice, PollResults } from './pollSchemas';

const MAX_OPEN_POLL_COUNT = 10;

function buildVoteCount(choice: PollChoice) {
  return sql<number>`(select count(*) from "pollVote" where "pollId" = poll.id and choice = ${sql.lit(choice)})`;
}

function selectPolls(db: Database, viewerId: string) {
  return db
    .selectFrom('poll')
    .leftJoin('pollVote as ownVote', (join) =>
      join.onRef('ownVote.pollId', '=', 'poll.id').on('ownVote.userId', '=', viewerId),
    )
    .selectAll('poll')
    .select(['ownVote.choice', buildVoteCount('A').as('voteCountA'), buildVoteCount('B').as('voteCountB')]);
}

type PollRow = InferResult<ReturnType<typeof selectPolls>>[number];

/** Rounds one percentage and derives the other, so that they total 100. */
function calculateResults({ voteCountA, voteCountB }: PollRow): PollResults | null {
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
    const isClosed = row.activeTo <= now;
    return {
      id: row.id,
      question: row.question,
      spotA,
      spotB,
      activeFrom: row.activeFrom.toISOString(),
      activeTo: row.activeTo.toISOString(),
      isClosed,
      choice: row.choice,
      results: row.choice !== null || isClosed ? calculateResults(row) : null,
    };
  });
}

/** Lists the open polls, newest first. */
export async function listOpenPolls(db: Database, viewer: Viewer, now: Date): Promise<Poll[]> {
  const rows = await selectPolls(db, viewer.viewerId)
    .where('poll.activeTo', '>', now)
    .orderBy('poll.activeFrom', 'desc')
    .orderBy('poll.id')
    .limit(MAX_OPEN_POLL_COUNT)
    .execute();
  return buildPolls(db, viewer, rows, now);
}

/** Throws the same 404 for a missing and for a withdrawn poll. */
export async function getPoll(db: Database, viewer: Viewer, pollId: string, now: Date): Promise<Poll> {
  const rows = await selectPolls(db, viewer.viewerId).where('poll.id', '=', pollId).execute();
  const [poll] = await buildPolls(db, viewer, rows, now);
  if (!poll) throw new NotFoundError(`No poll with pollId=${pollId}`);
  return poll;
}
