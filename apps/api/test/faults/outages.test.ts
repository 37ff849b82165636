import { randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger';
import { createTestApi } from '../createTestApi';
import { fetchHp, postSpot, prepareSpotPayload } from '../spotRequests';
import { createTestJpeg } from '../spotFactories';
import { WAIT_OPTIONS } from '../waitOptions';
import { createDeployment } from './deployment';

const INTERNAL_ERROR = { code: 'internal_error', message: 'Something went wrong on our side. Please try again.' };

async function startOutageScenario() {
  const deployment = await createDeployment();
  const [owner, liker] = [await deployment.createUser(), await deployment.createUser()];
  return { ...deployment, owner, liker, api: await deployment.startApi() };
}

test('rolls back a publication whose connection is terminated, and accepts the retry', async () => {
  const { api, owner, blockInserts, terminateApiConnections } = await startOutageScenario();
  const payload = await prepareSpotPayload(api, owner);
  const lock = await blockInserts('hpEntry');
  const interruptedResponse = postSpot(api, owner, payload);
  await lock.waitForInsert();

  await terminateApiConnections();

  expect((await interruptedResponse).json()).toEqual(INTERNAL_ERROR);
  await lock.unblockInserts();
  await expect.poll(async () => (await postSpot(api, owner, payload)).statusCode, WAIT_OPTIONS).toBe(201);
  expect(await fetchHp(api, owner)).toBe(10);
});

test('stays up when the database stops during a job, and runs jobs again when it returns', async () => {
  const { api, owner, liker, pushService, ...database } = await startOutageScenario();
  const spot = await api.createSpot(owner);
  await api.registerDevice(owner);
  const lock = await database.blockInserts('pushTicket');
  await api.likeSpot(liker, spot);
  await lock.waitForInsert();

  await database.stopDatabase();
  await api.waitForOutput(/Restarting the job runner failed/);
  const healthResponse = await api.sendRequest(null, { url: '/health' });
  await database.restartDatabase();
  await lock.unblockInserts();

  expect(healthResponse.statusCode).toBe(503);
  await api.postComment(liker, spot);
  await expect.poll(() => pushService.messages, WAIT_OPTIONS).toHaveLength(2);
});

test('refuses an upload that the disk cannot store, and accepts it when the disk works again', async () => {
  const { api, owner, mediaDirectory } = await startOutageScenario();
  const payload = { id: randomUUID(), brandId: 'porsche', photos: [{ id: randomUUID() }] };
  const uploadTarget = { spotId: payload.id, photoId: payload.photos[0].id };
  const { uploadUrl } = await api.fetchJson(owner, '/v1/uploads', { method: 'POST', payload: uploadTarget });
  const upload = { method: 'PUT', url: uploadUrl, payload: await createTestJpeg() };
  // Unlike a missing permission, a file at the directory's path also stops the root user.
  const photoDirectory = path.join(mediaDirectory, 'photos');
  await writeFile(photoDirectory, '');

  expect((await api.sendRequest(null, upload)).json()).toEqual(INTERNAL_ERROR);
  expect((await postSpot(api, owner, payload)).json()).toMatchObject({ code: 'photos_missing' });

  await rm(photoDirectory);
  expect((await api.sendRequest(null, upload)).statusCode).toBe(204);
  expect(await readdir(path.join(photoDirectory, payload.id))).toEqual([`${uploadTarget.photoId}.jpg`]);
  expect((await postSpot(api, owner, payload)).statusCode).toBe(201);
});

test('publishes nothing when the disk fills up between two renditions', async () => {
  const api = await createTestApi({ dependencies: { logger: createLogger('silent') } });
  const owner = await api.createUser();
  const payload = await prepareSpotPayload(api, owner);
  const { writeFile: writeMediaFile } = api.mediaStore;
  api.mediaStore.writeFile = (key, content) =>
    key.endsWith('thumbnail.jpg') ? Promise.reject(new Error('ENOSPC')) : writeMediaFile(key, content);

  expect((await postSpot(api, owner, payload)).json()).toEqual(INTERNAL_ERROR);
  expect(await fetchHp(api, owner)).toBe(0);

  api.mediaStore.writeFile = writeMediaFile;
  expect((await postSpot(api, owner, payload)).statusCode).toBe(201);
});

test('says that no code was sent while the mail server is stopped, and signs in after its restart', async () => {
  const { api, owner, mailServer } = await startOutageScenario();
  const codeRequest = { method: 'POST', url: '/v1/auth/email/code', payload: { email: owner.email } };

  mailServer.stopServer();
  // One more than the hourly limit: a failed send does not count.
  for (let attempt = 0; attempt < 6; attempt++) {
    expect((await api.sendRequest(null, codeRequest)).json()).toMatchObject({ code: 'mail_unavailable' });
  }
  mailServer.restartServer();

  expect((await api.sendRequest(null, codeRequest)).statusCode).toBe(204);
  const payload = { email: owner.email, code: mailServer.getLatestCode() };
  expect(await api.fetchJson(null, '/v1/auth/email/verify', { method: 'POST', payload })).toHaveProperty('token');
});

test('accepts a like while the push service is stopped, and pushes it once after its restart', async () => {
  const { api, owner, liker, pushService, waitForJobs } = await startOutageScenario();
  const spot = await api.createSpot(owner);
  const deviceToken = await api.registerDevice(owner);

  pushService.stopServer();
  await api.likeSpot(liker, spot);
  await api.waitForOutput(/"task":"sendPush","msg":"Job failed"/);
  pushService.restartServer();

  await waitForJobs('sendPush');
  expect(pushService.messages).toMatchObject([{ to: deviceToken }]);
});
