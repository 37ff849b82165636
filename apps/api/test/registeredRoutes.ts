import type { RouteOptions } from 'fastify';
import type { TestApiOptions } from './startTestApi';

/** Pass `configureServer` to the test API. Afterwards `routes` lists every route, without Fastify's own HEAD twins. */
export function createRouteRecorder() {
  const routes: { method: string; url: string }[] = [];
  const configureServer: TestApiOptions['configureServer'] = (server) => {
    server.addHook('onRoute', ({ method, url }: RouteOptions) => {
      const methods = [method].flat().filter((name) => name !== 'HEAD' && name !== 'OPTIONS');
      routes.push(...methods.map((name) => ({ method: name, url })));
    });
  };
  return { routes, configureServer };
}
