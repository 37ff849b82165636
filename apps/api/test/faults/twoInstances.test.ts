import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { migrationScripts } from '../../src/database/migrationList';
import { MIGRATION_LOCK_ID } from '../../src/database/migrate';
import { createEmptyDatabase } from '../apiProcess';
import { WAIT_OPTIONS } from '../waitOptions';
import { createDeployment } from './deployment';

const WAITER_QUERY = `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;

test('two simultaneous starts migrate an empty database once', async () => {
  const { startApi } = await createDeployment();
  const databaseUrl = await createEmptyDatabase();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  // Holding the lock makes both processes reach the migration before either can run it.
  await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);

  const starts = Promise.all([startApi(databaseUrl), startApi(databaseUrl)]);
  await vi.waitUntil(async () => (await client.query(WAITER_QUERY)).rowCount === 2, WAIT_OPTIONS);
  await client.query('select pg_advisory_unlock_all()');

  for (const api of await starts) expect(await api.fetchJson(null, '/health')).toEqual({ status: 'ok' });
  const { rows } = await client.query('select name from kysely_migration order by name');
  expect(rows.map(({ name }) => name)).toEqual(Object.keys(migrationScripts));
});

test('two instances run each job once', async () => {
  const { startApi, createUser, pushService, waitForJobs } = await createDeployment();
  const [owner, author] = [await createUser(), await createUser()];
  const apis = await Promise.all([startApi(), startApi()]);
  const spot = await apis[0].createSpot(owner);
  await apis[1].registerDevice(owner);

  await Promise.all(Array.from({ length: 12 }, (_, index) => apis[index % 2].postComment(author, spot)));

  await waitForJobs('sendPush');
  expect(pushService.messages).toHaveLength(12);
});

test('two instances share the limits on sign-in codes and attempts', async () => {
  const { startApi, mailServer } = await createDeployment();
  const apis = await Promise.all([startApi(), startApi()]);
  const email = 'jan@example.com';
  const postSimultaneously = async (requestCount: number, url: string, payload: object) => {
    const request = { method: 'POST', url, payload };
    const responses = Array.from({ length: requestCount }, (_, index) => apis[index % 2].sendRequest(null, request));
    return (await Promise.all(responses)).map(({ statusCode }) => statusCode).sort();
  };

  const statusCodes = await postSimultaneously(8, '/v1/auth/email/code', { email });
  expect(statusCodes).toEqual([204, 204, 204, 204, 204, 429, 429, 429]);

  const wrongCode = ['0', '1', '2', '3', '4', '5']
    .map((digit) => digit.repeat(6))
    .find((code) => mailServer.messages.every(({ source }) => !source.includes(code)));
  const [refusalStatusCode] = await postSimultaneously(5, '/v1/auth/email/verify', { email, code: wrongCode });
  const rightCode = mailServer.getLatestCode();
  expect(await postSimultaneously(1, '/v1/auth/email/verify', { email, code: rightCode })).toEqual([refusalStatusCode]);
});
