import { z } from 'zod';
import { timestampSchema } from '../../http/schemas';
import { spotSummarySchema } from '../spots/spotSchemas';

export const pollChoiceSchema = z.enum(['A', 'B']);
export type PollChoice = z.infer<typeof pollChoiceSchema>;

const pollResultsSchema = z
  .object({ voteCount: z.int(), percentageA: z.int(), percentageB: z.int() })
  .meta({ id: 'PollResults' });
export type PollResults = z.infer<typeof pollResultsSchema>;

export const pollSchema = z
  .object({
    id: z.string(),
    question: z.string(),
    spotA: spotSummarySchema,
    spotB: spotSummarySchema,
    activeFrom: timestampSchema,
    activeTo: timestampSchema,
    isClosed: z.boolean(),
    choice: pollChoiceSchema.nullable().describe("The viewer's vote."),
    results: pollResultsSchema
      .nullable()
      .describe('Null until the viewer has voted or the poll has closed with votes.'),
  })
  .meta({ id: 'Poll' });
export type Poll = z.infer<typeof pollSchema>;
