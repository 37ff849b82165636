import { brandIdSchema } from '@carspotting/domain/catalog/catalog';
import { countryCodeSchema } from '@carspotting/domain/countries';
import { buildTextSchema } from '@carspotting/domain/text';
import { z } from 'zod';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { buildPageSchema, pageQuerySchema } from '../../http/pagination';
import { buildFilterSchema } from '../../http/querySchemas';
import { spotSummarySchema } from '../../services/spots/spotSchemas';
import {
  getBrandPage,
  getCountryPage,
  listBrandCategories,
  listCountryCategories,
  refreshCategoryReach,
} from './categories';
import { brandCategorySchema, brandPageSchema, countryCategorySchema, countryPageSchema } from './categorySchemas';
import { deleteUnusedSearchWords } from './searchTerms';
import { searchSpots } from './spotSearch';

const searchTextSchema = buildTextSchema(200);

const searchRouteSchema = {
  querystring: pageQuerySchema.extend({
    query: buildFilterSchema(searchTextSchema),
    brandId: buildFilterSchema(brandIdSchema),
    modelName: buildFilterSchema(searchTextSchema),
    countryCode: buildFilterSchema(countryCodeSchema),
  }),
  response: { 200: buildPageSchema(spotSummarySchema).meta({ id: 'SearchPage' }) },
};

const countriesRouteSchema = {
  response: { 200: z.object({ items: z.array(countryCategorySchema) }).meta({ id: 'CountryCategoryList' }) },
};
const countryRouteSchema = {
  params: z.object({ countryCode: countryCodeSchema }),
  response: { 200: countryPageSchema },
};
const brandsRouteSchema = {
  response: { 200: z.object({ items: z.array(brandCategorySchema) }).meta({ id: 'BrandCategoryList' }) },
};
const brandRouteSchema = { params: z.object({ brandId: brandIdSchema }), response: { 200: brandPageSchema } };

function registerSearchRoutes(server: ApiServer, { db }: ApiDependencies): void {
  server.get('/v1/search', { schema: searchRouteSchema }, (request) => searchSpots(db, request, request.query));

  server.get('/v1/categories/countries', { schema: countriesRouteSchema }, async ({ viewerId }) => ({
    items: await listCountryCategories(db, viewerId),
  }));

  server.get('/v1/categories/countries/:countryCode', { schema: countryRouteSchema }, (request) =>
    getCountryPage(db, request, request.params.countryCode),
  );

  server.get('/v1/categories/brands', { schema: brandsRouteSchema }, async ({ viewerId }) => ({
    items: await listBrandCategories(db, viewerId),
  }));

  server.get('/v1/categories/brands/:brandId', { schema: brandRouteSchema }, ({ viewerId, params }) =>
    getBrandPage(db, viewerId, params.brandId),
  );
}

export const searchFeature: ApiFeature = {
  registerRoutes: registerSearchRoutes,
  createTasks: ({ db }) => ({
    deleteUnusedSearchWords: () => deleteUnusedSearchWords(db),
    refreshCategoryReach: () => refreshCategoryReach(db),
  }),
  cronItems: [
    { task: 'deleteUnusedSearchWords', match: '40 2 * * *' },
    { task: 'refreshCategoryReach', match: '35 * * * *' },
  ],
};
