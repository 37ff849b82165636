import { spotFieldSchemas } from '@carspotting/domain/spotFields';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { buildPageSchema, pageQuerySchema } from '../../http/pagination';
import { idSchema } from '../../http/schemas';
import { spotSummarySchema } from '../../services/spots/spotSchemas';
import { fetchSpotPage, selectSpotSummaries } from '../../services/spots/spotSummaries';

const querySchema = pageQuerySchema.extend({
  plate: z.string().pipe(spotFieldSchemas.plate.unwrap().min(1, 'Enter a plate')),
  beforeSpotId: idSchema.optional().describe("Ignored unless it is one of the viewer's published spots."),
});
const routeSchema = { querystring: querySchema, response: { 200: buildPageSchema(spotSummarySchema) } };

/** Selects the spots of `ownerId` that have `plate` and were published before `beforeSpotId`. */
function selectEarlierSpots(db: Database, ownerId: string, { plate, beforeSpotId }: z.infer<typeof querySchema>) {
  return selectSpotSummaries(db, ownerId)
    .where('spot.ownerId', '=', ownerId)
    .where('spot.plate', '=', plate)
    .where(
      sql<boolean>`not exists (
        select from spot as reference
        where reference.id = ${beforeSpotId ?? null} and reference."ownerId" = ${ownerId}
          and (reference."createdAt", reference.id) <= (spot."createdAt", spot.id)
      )`,
    )
    .modifyEnd(PREPARED_STATEMENT);
}

function registerSeenBeforeRoutes(server: ApiServer, { db }: ApiDependencies): void {
  server.get('/v1/me/seen-before', { schema: routeSchema }, (request) =>
    fetchSpotPage(request, selectEarlierSpots(db, request.viewerId, request.query), request.query.cursor),
  );
}

export const seenBeforeFeature: ApiFeature = { registerRoutes: registerSeenBeforeRoutes };
