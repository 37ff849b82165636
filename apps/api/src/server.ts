import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import type { ApiDependencies } from './dependencies';
import { apiFeatures } from './featureList';
import type { ApiServer } from './http/apiServer';
import { registerAuthentication } from './http/authentication';
import { handleError } from './http/errorHandler';
import { NotFoundError } from './http/errors';
import { registerOpenApi } from './http/openApi';

/** Logs the route pattern only: URLs hold plates, search terms and upload tokens. */
function registerRequestLogging(server: ApiServer): void {
  server.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, statusCode: reply.statusCode, durationMs }, 'Request');
  });
}

/** iOS otherwise writes a response, with its request's token, to a disk cache that the app cannot clear on sign-out. */
function registerDefaultCacheControl(server: ApiServer): void {
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
}

/** Parsing drops undeclared fields. The type provider's serializer encodes instead, which takes twice as long. */
function compileSerializer({ schema }: { schema: ZodType }): (body: unknown) => string {
  return (body) => JSON.stringify(schema.parse(body));
}

/** Creates the HTTP server. The hooks and plugins that `configureServer` adds run before authentication. */
export function createServer(dependencies: ApiDependencies, configureServer?: (server: ApiServer) => void): ApiServer {
  const server = Fastify({
    loggerInstance: dependencies.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: dependencies.settings.trustedProxies,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request) => {
    throw new NotFoundError(`No ${request.method} route matches this path`);
  });
  registerRequestLogging(server);
  registerDefaultCacheControl(server);
  configureServer?.(server);

  server.register(async (routeScope: ApiServer) => {
    registerAuthentication(routeScope, dependencies);
    await registerOpenApi(routeScope);
    for (const feature of apiFeatures) {
      await routeScope.register(async (featureScope: ApiServer) =>
        feature.registerRoutes?.(featureScope, dependencies),
      );
    }
  });
  return server;
}
