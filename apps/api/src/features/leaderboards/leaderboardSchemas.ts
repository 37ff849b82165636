import { z } from 'zod';
import { timestampSchema } from '../../http/schemas';
import { userSummarySchema } from '../../services/users/userSummary';

export const leaderboardQuerySchema = z.object({
  period: z.enum(['week', 'overall']).default('week'),
  scope: z.enum(['friends', 'country', 'world']).default('world'),
});
export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>;

const leaderboardEntrySchema = z
  .object({
    rank: z.int().describe('Equal HP gives an equal rank.'),
    hp: z.int().describe('Earned in the period.'),
    country: z.string().nullable(),
    user: userSummarySchema,
  })
  .meta({ id: 'LeaderboardEntry' });
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

export const leaderboardSchema = z
  .object({
    items: z.array(leaderboardEntrySchema).describe('The first 50.'),
    viewerRank: z.int().nullable().describe('Null without HP in the period.'),
    viewerHp: z.int(),
    weekEndsAt: timestampSchema,
  })
  .meta({ id: 'Leaderboard' });
export type Leaderboard = z.infer<typeof leaderboardSchema>;
