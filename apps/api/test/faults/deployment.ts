import { vi } from 'vitest';
import { systemClock } from '../../src/adapters/production/systemClock';
import { createMediaDirectory, spawnApi } from '../apiProcess';
import { createTestApi } from '../createTestApi';
import { createSocialRequests } from '../socialRequests';
import { createSpotFactories } from '../spotFactories';
import { WAIT_OPTIONS } from '../waitOptions';
import { API_APPLICATION_NAME, createDatabaseFaults } from './databaseFaults';
import { startMailServer, startPushService } from './outsideServices';

/** Offers the request helpers of the test API over HTTP. An absolute `url` is sent to `origin` too, as a proxy would. */
function createHttpClient(origin: string) {
  async function sendRequest(user, { method = 'GET', url, payload = undefined }) {
    const { pathname, search } = new URL(url, origin);
    const isJson = payload !== undefined && !Buffer.isBuffer(payload);
    const response = await fetch(`${origin}${pathname}${search}`, {
      method,
      headers: {
        ...(user && { authorization: `Bearer ${user.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const body = await response.text();
    return { statusCode: response.status, body, json: () => JSON.parse(body) };
  }

  async function fetchJson(user, url: string, request = {}) {
    const { statusCode, body } = await sendRequest(user, { ...request, url });
    if (statusCode >= 300) throw new Error(`${url} answered ${statusCode}: ${body}`);
    return body === '' ? undefined : JSON.parse(body);
  }

  return { sendRequest, fetchJson, ...createSpotFactories(fetchJson), ...createSocialRequests({ fetchJson }) };
}

/** Creates a database, a media directory, a mail server and a push service for processes of the production API. */
export async function createDeployment() {
  const testApi = await createTestApi({ dependencies: { clock: systemClock } });
  const { pool, createUser } = testApi;
  const mediaDirectory = await createMediaDirectory();
  const mailServer = await startMailServer();
  const pushService = await startPushService();

  async function startApi(databaseUrl = testApi.databaseUrl) {
    const variables = {
      MEDIA_DIRECTORY: mediaDirectory,
      PUSH_SERVICE_URL: pushService.url,
      PGAPPNAME: API_APPLICATION_NAME,
    };
    const apiProcess = await spawnApi(databaseUrl, mailServer.url, variables);
    return { ...apiProcess, ...createHttpClient(await apiProcess.waitForOrigin()) };
  }

  /** Waits until no job of `taskName` is waiting, running or due for a retry. */
  function waitForJobs(taskName: string) {
    const query = 'select from graphile_worker.jobs where task_identifier = $1';
    return vi.waitUntil(async () => (await pool.query(query, [taskName])).rowCount === 0, WAIT_OPTIONS);
  }

  const services = { pool, mediaDirectory, mailServer, pushService };
  return { ...services, ...createDatabaseFaults(testApi), createUser, startApi, waitForJobs };
}
