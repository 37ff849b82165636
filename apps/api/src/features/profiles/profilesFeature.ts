import { LIMITS } from '@carspotting/domain/limits';
import { buildSingleLineSchema } from '@carspotting/domain/text';
import { sql } from 'kysely';
import { z } from 'zod';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { buildPageSchema, pageQuerySchema } from '../../http/pagination';
import { userParamsSchema } from '../../http/schemas';
import { spotSummarySchema } from '../../services/spots/spotSchemas';
import { fetchSpotPage, selectSpotSummaries } from '../../services/spots/spotSummaries';
import { listedUserPageSchema } from '../../services/users/listedUsers';
import { getProfile, profileSchema } from './profile';
import { searchUsers } from './userSearch';

const profileRouteSchema = { params: userParamsSchema, response: { 200: profileSchema } };

const searchRouteSchema = {
  description: 'Answers with one page of the best matches.',
  querystring: z.object({ query: buildSingleLineSchema(LIMITS.searchQueryLength) }),
  response: { 200: listedUserPageSchema },
};

const hiddenRouteSchema = {
  querystring: pageQuerySchema,
  response: { 200: buildPageSchema(spotSummarySchema).meta({ id: 'HiddenSpotPage' }) },
};

function registerProfileRoutes(server: ApiServer, { db }: ApiDependencies): void {
  server.get('/v1/users/:userId', { schema: profileRouteSchema }, (request) =>
    getProfile(db, request, request.params.userId),
  );

  server.get('/v1/users', { schema: searchRouteSchema }, async (request) => ({
    items: await searchUsers(db, request, request.query.query),
    nextCursor: null,
  }));

  server.get('/v1/me/hidden-spots', { schema: hiddenRouteSchema }, (request) => {
    const hiddenSpots = selectSpotSummaries(db, request.viewerId)
      .where('spot.ownerId', '=', request.viewerId)
      .where('spot.hidden', '=', sql.lit(true))
      .modifyEnd(PREPARED_STATEMENT);
    return fetchSpotPage(request, hiddenSpots, request.query.cursor);
  });
}

export const profilesFeature: ApiFeature = { registerRoutes: registerProfileRoutes };
