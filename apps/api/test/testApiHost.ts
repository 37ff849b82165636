// Hosts test APIs for a test runner in another process. Prints its origin, and ends when its standard input closes.
import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { dropNamedDatabase } from '../dev/databaseAdministration';
import { startTestApi, type TestApi } from './startTestApi';
import { createTemplateDatabase } from './testDatabases';

const templateUrl = await createTemplateDatabase();
const apisById = new Map<string, Promise<TestApi>>();
const host = Fastify({ forceCloseConnections: true });

async function closeApi(apiId: string) {
  const api = await apisById.get(apiId);
  if (!api) return;
  // A request that the ended test left running fails when the pool closes.
  api.logger.level = 'silent';
  await api.close();
  apisById.delete(apiId);
}

/** Calls the helper of `api` at a dotted `helperPath`, such as `clock.advanceTime`. */
function callHelper(api: TestApi, helperPath: string, args: unknown[]) {
  const names = helperPath.split('.');
  const owner = names.slice(0, -1).reduce((object, name) => object[name], api);
  const member = owner[names.at(-1)];
  return typeof member === 'function' ? member.apply(owner, args) : member;
}

host.post('/apis', async () => {
  const apiId = randomUUID();
  const startingApi = startTestApi(templateUrl);
  apisById.set(apiId, startingApi);
  return { apiId, url: await (await startingApi).startListening() };
});

host.post('/apis/:apiId/calls', async ({ params, body }) => ({
  result: await callHelper(await apisById.get(params.apiId), body.helperPath, body.args),
}));

host.post('/apis/:apiId/close', async ({ params }) => {
  await closeApi(params.apiId);
  return {};
});

async function stopHost() {
  await host.close();
  await Promise.allSettled([...apisById.keys()].map(closeApi));
  await dropNamedDatabase(templateUrl);
  process.exit(0);
}

// Ctrl-C ends the test runner, which closes the standard input.
process.on('SIGINT', () => {});
process.stdin.once('close', stopHost).resume();
console.log(await host.listen({ host: '127.0.0.1', port: 0 }));
