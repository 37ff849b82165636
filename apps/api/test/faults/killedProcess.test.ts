import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { fetchHp, postSpot, prepareSpotPayload } from '../spotRequests';
import { WAIT_OPTIONS } from '../waitOptions';
import { createDeployment } from './deployment';

/** Starts `sendWrite`, and kills `api` while its transaction waits to insert into `tableName`. */
async function killDuringWrite(deployment, api, tableName: string, sendWrite: () => Promise<unknown>) {
  const lock = await deployment.blockInserts(tableName);
  const outcome = sendWrite().catch((error) => error);
  await lock.waitForInsert();
  await api.killProcess();
  await lock.unblockInserts();
  return outcome;
}

test('after a kill during the second upload, asks for that photo only and publishes the spot', async () => {
  const deployment = await createDeployment();
  const owner = await deployment.createUser();
  const api = await deployment.startApi();
  const payload = await prepareSpotPayload(api, owner);
  const photoId = randomUUID();
  payload.photos.push({ id: photoId });

  await killDuringWrite(deployment, api, 'upload', () => api.uploadPhoto(owner, payload.id, { photoId }));
  const restartedApi = await deployment.startApi();

  expect((await postSpot(restartedApi, owner, payload)).json()).toMatchObject({ missingPhotoIds: [photoId] });
  await restartedApi.uploadPhoto(owner, payload.id, { photoId });
  const { photos } = (await postSpot(restartedApi, owner, payload)).json();
  const responses = await Promise.all(photos.map(({ url }) => restartedApi.sendRequest(owner, { url })));
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
});

test('after a kill during publication, keeps the acknowledged spot and publishes the retried one once', async () => {
  const deployment = await createDeployment();
  const owner = await deployment.createUser();
  const api = await deployment.startApi();
  const acknowledgedSpot = await api.createSpot(owner);
  const payload = await prepareSpotPayload(api, owner);

  await killDuringWrite(deployment, api, 'hpEntry', () => postSpot(api, owner, payload));
  const restartedApi = await deployment.startApi();

  expect(await restartedApi.listItems(owner, `/v1/users/${owner.id}/spots`)).toMatchObject([
    { id: acknowledgedSpot.id },
  ]);
  expect((await restartedApi.sendRequest(owner, { url: acknowledgedSpot.photos[0].url })).statusCode).toBe(200);
  expect((await postSpot(restartedApi, owner, payload)).statusCode).toBe(201);
  expect((await postSpot(restartedApi, owner, payload)).statusCode).toBe(200);
  expect(await fetchHp(restartedApi, owner)).toBe(20);
});

async function createPushScenario() {
  const deployment = await createDeployment();
  const [owner, liker] = [await deployment.createUser(), await deployment.createUser()];
  const api = await deployment.startApi();
  const spot = await api.createSpot(owner);
  await api.registerDevice(owner);

  /** Starts a new process once the locks of the killed one are stale, and waits until it has sent the push. */
  async function recoverJobs() {
    await deployment.pool.query(
      `update graphile_worker._private_jobs set locked_at = locked_at - interval '10 minutes'`,
    );
    await deployment.startApi();
    await deployment.waitForJobs('sendPush');
  }
  return { deployment, api, likeSpot: () => api.likeSpot(liker, spot), recoverJobs };
}

test('after a kill before the push service has accepted a push, sends it once', async () => {
  const { deployment, api, likeSpot, recoverJobs } = await createPushScenario();
  const { pushService, pool } = deployment;
  pushService.stopServer();
  await likeSpot();
  const isSending = async () => (await pool.query('select from notification where "isPushed"')).rowCount > 0;
  await vi.waitUntil(isSending, WAIT_OPTIONS);

  await api.killProcess();
  pushService.restartServer();
  await recoverJobs();

  expect(pushService.messages).toHaveLength(1);
});

test('after a kill just after the push service has accepted a push, repeats it as a replacement', async () => {
  const { deployment, api, likeSpot, recoverJobs } = await createPushScenario();

  await killDuringWrite(deployment, api, 'pushTicket', likeSpot);
  await recoverJobs();

  const [firstMessage, ...repeatedMessages] = deployment.pushService.messages;
  expect(firstMessage).toMatchObject({ collapseId: expect.any(String), tag: expect.any(String) });
  expect(repeatedMessages).toEqual([firstMessage]);
});
