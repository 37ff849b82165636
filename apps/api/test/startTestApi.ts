import type { InjectOptions } from 'fastify';
import { allowBrowserRequests } from '../dev/browserAccess';
import { dropNamedDatabase } from '../dev/databaseAdministration';
import { createFakeDependencies } from '../dev/fakes/fakeDependencies';
import { extractSignInCode } from '../dev/fakes/fakeMailer';
import { createDatabase, createPool } from '../src/database/database';
import type { ApiDependencies } from '../src/dependencies';
import type { ApiServer } from '../src/http/apiServer';
import { createLogger } from '../src/logger';
import { createServer } from '../src/server';
import { createJobHelpers } from './jobHelpers';
import { createRequestTracker } from './requestTracker';
import { createSpotFactories } from './spotFactories';
import { cloneDatabase } from './testDatabases';
import { createUserFactories, type TestUser } from './userFactories';

export const TEST_SESSION_SECRET = 'test-session-secret-of-at-least-32-characters';
/** Some tests send more simultaneous requests than the pool has connections. */
const CONNECTION_TIMEOUT_MS = 100_000;

export interface TestApiOptions {
  dependencies?: Partial<ApiDependencies>;
  /** Runs before the routes are registered. */
  configureServer?: (server: ApiServer) => void;
}

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;

/** Starts the real server, with fake adapters, on a clone of the database at `templateUrl`. */
export async function startTestApi(templateUrl: string, options: TestApiOptions = {}) {
  const databaseUrl = await cloneDatabase(templateUrl);
  const pool = createPool(databaseUrl, createLogger('silent'), CONNECTION_TIMEOUT_MS);
  const dependencies = Object.assign(
    createFakeDependencies(createDatabase(pool), TEST_SESSION_SECRET),
    options.dependencies,
  );
  const requestTracker = createRequestTracker();
  const server = createServer(dependencies, (rootServer) => {
    allowBrowserRequests(rootServer);
    options.configureServer?.(rootServer);
    requestTracker.registerHooks(rootServer);
  });
  await server.ready();

  /** Sends a request as `user`, or anonymously for null. */
  function sendRequest(user: Pick<TestUser, 'token'> | null, request: InjectOptions) {
    const authorization = user ? { authorization: `Bearer ${user.token}` } : {};
    return server.inject({ ...request, headers: { ...authorization, ...request.headers } });
  }

  /** Sends a request that must succeed, and resolves to its JSON body. */
  async function fetchJson(user: Pick<TestUser, 'token'> | null, url: string, request: InjectOptions = {}) {
    const response = await sendRequest(user, { ...request, url });
    if (response.statusCode >= 300) {
      throw new Error(`${request.method ?? 'GET'} ${url} answered ${response.statusCode}: ${response.body}`);
    }
    return response.body === '' ? undefined : response.json();
  }

  return {
    ...dependencies,
    dependencies,
    databaseUrl,
    pool,
    server,
    sendRequest,
    fetchJson,
    ...createUserFactories(dependencies),
    ...createSpotFactories(fetchJson),
    ...createJobHelpers(pool, dependencies),

    getLatestSignInCode(email: string) {
      const message = dependencies.mailer.sentMessages.findLast(({ to }) => to === email);
      return message && extractSignInCode(message);
    },

    /** Listens on a free loopback port and resolves to the origin. */
    startListening: () => server.listen({ host: '127.0.0.1', port: 0 }),

    async close() {
      server.server.closeAllConnections();
      await server.close();
      await requestTracker.waitUntilIdle();
      await pool.end();
      await dropNamedDatabase(databaseUrl);
    },
  };
}
