import cors from '@fastify/cors';
import type { ApiServer } from '../src/http/apiServer';

/** Lets the browser preview, which has another origin, call `server`. */
export function allowBrowserRequests(server: ApiServer): void {
  server.register(cors, { methods: '*', maxAge: 600 });
}
