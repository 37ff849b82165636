import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { buildPageSchema, pageQuerySchema } from '../../http/pagination';
import { noContentSchema, spotParamsSchema } from '../../http/schemas';
import { getBallot } from '../../services/carOfDay/ballot';
import { ballotSchema, voteSchema, winnerSchema } from '../../services/carOfDay/carOfDaySchemas';
import { listWinners } from '../../services/carOfDay/winners';
import { closePastDays } from './dayClosing';
import { castVote, deleteVote } from './votes';

const ballotRouteSchema = { querystring: pageQuerySchema, response: { 200: ballotSchema } };
const winnersRouteSchema = {
  querystring: pageQuerySchema,
  response: { 200: buildPageSchema(winnerSchema).meta({ id: 'CarOfDayWinnerPage' }) },
};
const voteRouteSchema = { body: spotParamsSchema, response: { 200: voteSchema } };
const voteDeletionRouteSchema = { response: { 204: noContentSchema } };

function registerCarOfDayRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  server.get('/v1/car-of-day/ballot', { schema: ballotRouteSchema }, (request) =>
    getBallot(dependencies, request, request.query),
  );

  server.get('/v1/car-of-day/winners', { schema: winnersRouteSchema }, (request) =>
    listWinners(dependencies.db, request, request.query.cursor),
  );

  server.put('/v1/car-of-day/vote', { schema: voteRouteSchema }, ({ viewerId, body }) =>
    castVote(dependencies, viewerId, body.spotId),
  );

  server.delete('/v1/car-of-day/vote', { schema: voteDeletionRouteSchema }, async ({ viewerId }, reply) => {
    await deleteVote(dependencies, viewerId);
    return reply.code(204).send();
  });
}

export const carOfDayFeature: ApiFeature = {
  registerRoutes: registerCarOfDayRoutes,
  createTasks: (dependencies) => ({ closeCarOfDay: () => closePastDays(dependencies) }),
  // Midnight is at a quarter of an hour in every time zone. The other runs find nothing to do.
  cronItems: [{ task: 'closeCarOfDay', match: '*/15 * * * *' }],
  startupTaskNames: ['closeCarOfDay'],
};
