import { z } from 'zod';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { buildPageSchema, pageQuerySchema } from '../../http/pagination';
import { buildFilterSchema } from '../../http/querySchemas';
import { idSchema, noContentSchema, spotParamsSchema } from '../../http/schemas';
import { spotSchema, spotSummarySchema } from '../../services/spots/spotSchemas';
import { discoverSchema, newSpotsSchema, popularSpotsSchema, publicGarageSchema } from './discoverSchemas';
import { getDiscover } from './discoverSections';
import { listFirstAppearances, listUpCloseSpots } from './featuredSpots';
import { refreshLikeTallies } from './likeTallies';
import { getNewSpots } from './newSpots';
import { getPopularSpots } from './popularSpots';
import { listPublicGarages } from './publicGarages';
import { deleteExpiredReadMarks, markAllSpotsRead, markSpotRead, markSpotUnread } from './readMarks';

const POPULAR_SPOT_LIMIT = 50;
const MAX_EXCLUDED_ID_COUNT = 200;

const idListSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(idSchema).max(MAX_EXCLUDED_ID_COUNT));

const newSpotsRouteSchema = {
  querystring: z.object({
    excludeIds: buildFilterSchema(idListSchema).describe('Comma-separated ids of the spots that the client has.'),
  }),
  response: { 200: newSpotsSchema },
};

const markAllReadRouteSchema = {
  body: z.object({ readUntil: z.iso.datetime({ offset: true }).regex(/^[12]/, 'Expected a current date') }),
  response: { 200: newSpotsSchema },
};

const readMarkRouteSchema = { params: spotParamsSchema, response: { 204: noContentSchema } };

function buildListRouteSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema, id: string) {
  return { querystring: pageQuerySchema, response: { 200: buildPageSchema(itemSchema).meta({ id }) } };
}

const garagesRouteSchema = buildListRouteSchema(publicGarageSchema, 'PublicGaragePage');
const firstAppearancesRouteSchema = buildListRouteSchema(spotSummarySchema, 'FirstAppearancePage');
const upCloseRouteSchema = buildListRouteSchema(spotSchema, 'UpClosePage');

function registerSectionRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  const { db } = dependencies;

  server.get('/v1/discover', { schema: { response: { 200: discoverSchema } } }, (request) =>
    getDiscover(dependencies, request),
  );

  server.get('/v1/discover/new-spots', { schema: newSpotsRouteSchema }, (request) =>
    getNewSpots(dependencies, request, request.query.excludeIds),
  );

  server.get('/v1/discover/popular', { schema: { response: { 200: popularSpotsSchema } } }, (request) =>
    getPopularSpots(dependencies, request, POPULAR_SPOT_LIMIT),
  );

  server.get('/v1/discover/garages', { schema: garagesRouteSchema }, (request) =>
    listPublicGarages(db, request, request.query),
  );

  server.get('/v1/discover/first-appearances', { schema: firstAppearancesRouteSchema }, (request) =>
    listFirstAppearances(db, request, request.query),
  );

  server.get('/v1/discover/up-close', { schema: upCloseRouteSchema }, (request) =>
    listUpCloseSpots(db, request, request.query),
  );
}

function registerReadMarkRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  server.put('/v1/spots/:spotId/read', { schema: readMarkRouteSchema }, async ({ viewerId, params }, reply) => {
    await markSpotRead(dependencies, viewerId, params.spotId);
    return reply.code(204).send();
  });

  server.delete('/v1/spots/:spotId/read', { schema: readMarkRouteSchema }, async ({ viewerId, params }, reply) => {
    await markSpotUnread(dependencies, viewerId, params.spotId);
    return reply.code(204).send();
  });

  server.post('/v1/discover/new-spots/read', { schema: markAllReadRouteSchema }, async (request) => {
    await markAllSpotsRead(dependencies, request.viewerId, new Date(request.body.readUntil));
    return getNewSpots(dependencies, request);
  });
}

export const discoverFeature: ApiFeature = {
  registerRoutes(server, dependencies) {
    registerSectionRoutes(server, dependencies);
    registerReadMarkRoutes(server, dependencies);
  },
  createTasks: (dependencies) => ({
    refreshLikeTallies: () => refreshLikeTallies(dependencies),
    deleteExpiredReadMarks: () => deleteExpiredReadMarks(dependencies),
  }),
  cronItems: [
    { task: 'refreshLikeTallies', match: '5 * * * *' },
    { task: 'deleteExpiredReadMarks', match: '50 2 * * *' },
  ],
  startupTaskNames: ['refreshLikeTallies'],
};
