import { z } from 'zod';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { ApiError } from '../../http/errors';
import { idSchema } from '../../http/schemas';
import { getPoll } from '../../services/polls/polls';
import { pollChoiceSchema, pollSchema } from '../../services/polls/pollSchemas';
import { openDailyPoll } from './dailyPoll';

const pollRouteSchema = { params: z.object({ pollId: idSchema }), response: { 200: pollSchema } };
const voteRouteSchema = { ...pollRouteSchema, body: z.object({ choice: pollChoiceSchema }) };

function registerPollRoutes(server: ApiServer, { db, clock }: ApiDependencies): void {
  server.get('/v1/polls/:pollId', { schema: pollRouteSchema }, (request) =>
    getPoll(db, request, request.params.pollId, clock.getCurrentTime()),
  );

  server.put('/v1/polls/:pollId/vote', { schema: voteRouteSchema }, async (request) => {
    const { pollId } = request.params;
    const { choice } = request.body;
    const now = clock.getCurrentTime();
    const poll = await getPoll(db, request, pollId, now);
    if (poll.isClosed) throw new ApiError(409, 'poll_closed', 'This poll has closed.');

    await db
      .insertInto('pollVote')
      .values({ pollId, userId: request.viewerId, choice })
      .onConflict((conflict) => conflict.columns(['userId', 'pollId']).doUpdateSet({ choice }))
      .execute();
    return getPoll(db, request, pollId, now);
  });
}

export const pollsFeature: ApiFeature = {
  registerRoutes: registerPollRoutes,
  createTasks: (dependencies) => ({ openDailyPoll: () => openDailyPoll(dependencies) }),
  // Midnight is at a quarter of an hour in every time zone. The other runs find nothing to do.
  cronItems: [{ task: 'openDailyPoll', match: '*/15 * * * *' }],
  startupTaskNames: ['openDailyPoll'],
};
