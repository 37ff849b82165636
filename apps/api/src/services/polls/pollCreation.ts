import { DEFAULT_POLL_QUESTION, pollQuestionSchema } from '@carspotting/domain/polls';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { InvalidInputError } from '../../http/errors';
import { idSchema } from '../../http/schemas';
import { DAY_MS } from '../durations';
import { ANONYMOUS_VIEWER_ID, getVisibleSpot } from '../visibility';

const POLL_DURATION_MS = DAY_MS;

export const newPollSchema = z.object({
  spotAId: idSchema,
  spotBId: idSchema,
  question: pollQuestionSchema.optional(),
});
export type NewPoll = z.infer<typeof newPollSchema>;

/** Builds the row of a poll that opens at `now`. */
export function buildPollColumns(
  { spotAId, spotBId, question }: NewPoll,
  now: Date,
): Required<NewPoll> & { activeFrom: Date; activeTo: Date } {
  const activeTo = new Date(now.getTime() + POLL_DURATION_MS);
  return { spotAId, spotBId, question: question || DEFAULT_POLL_QUESTION, activeFrom: now, activeTo };
}

/** Opens a poll and returns its id. Throws 404 unless both spots are public. The caller checks access. */
export async function createPoll(db: Database, poll: NewPoll, now: Date): Promise<string> {
  if (poll.spotAId === poll.spotBId) throw new InvalidInputError('Choose two different spots.');
  await getVisibleSpot(db, ANONYMOUS_VIEWER_ID, poll.spotAId, 'featured');
  await getVisibleSpot(db, ANONYMOUS_VIEWER_ID, poll.spotBId, 'featured');
  const { id } = await db
    .insertInto('poll')
    .values(buildPollColumns(poll, now))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
