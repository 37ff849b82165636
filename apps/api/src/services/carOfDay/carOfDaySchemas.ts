import { z } from 'zod';
import { buildPageSchema } from '../../http/pagination';
import { timestampSchema } from '../../http/schemas';
import { spotSummarySchema } from '../spots/spotSchemas';

const dateSchema = z.string().meta({ format: 'date' });

export const ballotSchema = buildPageSchema(spotSummarySchema)
  .extend({
    date: dateSchema,
    closesAt: timestampSchema,
    votedSpot: spotSummarySchema.nullable().describe('The spot that the viewer has voted for today.'),
  })
  .meta({ id: 'CarOfDayBallot' });
export type Ballot = z.infer<typeof ballotSchema>;

export const winnerSchema = z
  .object({
    date: dateSchema,
    voteCount: z.int(),
    spot: spotSummarySchema.nullable().describe('Null when the spot was deleted or the viewer may not see it.'),
  })
  .meta({ id: 'CarOfDayWinner' });
export type Winner = z.infer<typeof winnerSchema>;

export const voteSchema = z.object({ date: dateSchema, spotId: z.string() }).meta({ id: 'CarOfDayVote' });
export type Vote = z.infer<typeof voteSchema>;
