import { roundToPublicCoordinates, wrapLongitude } from '@carspotting/domain/coordinates';
import { countryCodeSchema } from '@carspotting/domain/countries';
import { z } from 'zod';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { buildPageSchema, pageQuerySchema } from '../../http/pagination';
import { buildFilterSchema } from '../../http/querySchemas';
import { buildPointFilter } from '../../services/maps/coordinateFilters';
import { getMapGroups } from '../../services/maps/mapGroups';
import { discoverMapSchema, garageMapSchema } from '../../services/maps/mapSchemas';
import { spotSummarySchema } from '../../services/spots/spotSchemas';
import { fetchSpotPage, selectSpotSummaries } from '../../services/spots/spotSummaries';
import { getGarageMap } from './garageMap';

const MAP_GROUP_LIMIT = 200;

const latitudeSchema = z.number().min(-90).max(90);

const boundingBoxSchema = z
  .string()
  .transform((text) => text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part))))
  .pipe(z.tuple([z.number(), latitudeSchema, z.number(), latitudeSchema], 'Expected west,south,east,north'))
  .refine(([, south, , north]) => south <= north, 'Expected south to be at most north');

const discoverMapRouteSchema = {
  querystring: z.object({
    bbox: buildFilterSchema(boundingBoxSchema).describe('west,south,east,north in degrees. Default: the world.'),
    countryCode: buildFilterSchema(countryCodeSchema),
  }),
  response: { 200: discoverMapSchema },
};

const groupSpotsRouteSchema = {
  querystring: pageQuerySchema.extend({ lat: z.coerce.number().min(-90).max(90), lng: z.coerce.number() }),
  response: { 200: buildPageSchema(spotSummarySchema).meta({ id: 'MapGroupPage' }) },
};

function registerMapRoutes(server: ApiServer, { db }: ApiDependencies): void {
  server.get('/v1/maps/garage', { schema: { response: { 200: garageMapSchema } } }, (request) =>
    getGarageMap(db, request),
  );

  server.get('/v1/maps/discover', { schema: discoverMapRouteSchema }, (request) => {
    const { bbox, countryCode } = request.query;
    return getMapGroups(db, request, { boundingBox: bbox, countryCode, groupLimit: MAP_GROUP_LIMIT });
  });

  server.get('/v1/maps/discover/spots', { schema: groupSpotsRouteSchema }, (request) => {
    const { lat, lng, cursor } = request.query;
    const { latThousandths, lngThousandths } = roundToPublicCoordinates({ lat, lng: wrapLongitude(lng) });
    const query = selectSpotSummaries(db, request.viewerId, 'listed').where(
      buildPointFilter(latThousandths, lngThousandths),
    );
    return fetchSpotPage(request, query.modifyEnd(PREPARED_STATEMENT), cursor);
  });
}

export const mapsFeature: ApiFeature = { registerRoutes: registerMapRoutes };
