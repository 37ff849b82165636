import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import type { ApiServer } from './apiServer';
import type { RouteAccess } from './authentication';
import { errorSchema } from './schemas';

const SECURITY_BY_ACCESS: Partial<Record<RouteAccess, Record<string, string[]>[]>> = {
  public: [],
  optional: [{}, { bearer: [] }],
};

/** Serves the OpenAPI document of every route that is registered after this call. */
export async function registerOpenApi(server: ApiServer): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Car Spotting Social API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: (document) => {
      const security = SECURITY_BY_ACCESS[document.route.config?.access ?? 'member'];
      const response = { ...(document.schema?.response as object), default: errorSchema };
      return jsonSchemaTransform({ ...document, schema: { ...document.schema, security, response } });
    },
    transformObject: jsonSchemaTransformObject,
  });
  server.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () => server.swagger());
}
