import { randomBytes, randomUUID } from 'node:crypto';
import { LIMITS } from '@carspotting/domain/limits';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createTestApi } from '../../../test/createTestApi';
import { createSolidImage } from '../../../test/imageHelpers';
import { createTestJpeg } from '../../../test/spotFactories';
import { createLogger } from '../../logger';
import { DAY_MS, HOUR_MS } from '../../services/durations';
import { deleteAbandonedUploads } from './uploadCleanup';

const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

async function setUpUpload(options?) {
  const api = await createTestApi(options);
  const owner = await api.createUser();
  const ids = { spotId: randomUUID(), photoId: randomUUID() };
  const { uploadUrl } = await api.fetchJson(owner, '/v1/uploads', { method: 'POST', payload: ids });
  const putFile = (payload, request = {}) =>
    api.sendRequest(null, { method: 'PUT', url: uploadUrl, payload, ...request });
  const publishSpot = (user = owner, id = ids.spotId) =>
    api.sendRequest(user, {
      method: 'POST',
      url: '/v1/spots',
      payload: { id, brandId: 'porsche', photos: [{ id: ids.photoId }] },
    });
  return { api, owner, ...ids, uploadUrl, putFile, publishSpot, key: `photos/${ids.spotId}/${ids.photoId}.jpg` };
}

test('stores the file under the key that the upload URL ends in', async () => {
  const { api, uploadUrl, putFile, key } = await setUpUpload();

  const response = await putFile(await createTestJpeg());

  expect(response.statusCode).toBe(204);
  expect(new URL(uploadUrl).pathname.endsWith(`/${key}`)).toBe(true);
  expect([...api.mediaStore.files.keys()]).toEqual([key]);
});

test.each(['image/png', 'application/json', 'text/plain', 'invalid', ''])(
  'accepts the content type "%s"',
  async (contentType) => {
    const { putFile } = await setUpUpload();

    const response = await putFile(await createTestJpeg(), { headers: { 'content-type': contentType } });

    expect(response.statusCode).toBe(204);
  },
);

test('ignores a Bearer token on the upload', async () => {
  const { putFile } = await setUpUpload();

  const response = await putFile(await createTestJpeg(), { headers: { authorization: 'Bearer revoked' } });

  expect(response.statusCode).toBe(204);
});

test('accepts a body whose last bytes arrive after the URL has expired', async () => {
  const { api, owner, spotId, photoId } = await setUpUpload({
    configureServer: (server) =>
      server.addHook('preParsing', async (request) => {
        if (request.method === 'PUT') api.clock.advanceTime(2 * HOUR_MS);
      }),
  });

  await expect(api.uploadPhoto(owner, spotId, { photoId })).resolves.toBe(photoId);
});

test('keeps one upload when the file is sent three times at once', async () => {
  const { api, putFile } = await setUpUpload();
  const content = await createTestJpeg();

  const responses = await Promise.all([putFile(content), putFile(content), putFile(content)]);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([204, 204, 204]);
  expect(await api.db.selectFrom('upload').select('photoId').execute()).toHaveLength(1);
});

test('does not overwrite a published photo', async () => {
  const { api, putFile, publishSpot, key } = await setUpUpload();
  await putFile(await createTestJpeg());
  await publishSpot();
  const expectedContent = api.mediaStore.files.get(key);

  const response = await putFile(await createTestJpeg({ background: 'blue' }));

  expect(response.statusCode).toBe(204);
  expect(api.mediaStore.files.get(key)).toBe(expectedContent);
});

test('scales the original down to 3,072 pixels', async () => {
  const { api, putFile, key } = await setUpUpload();

  await putFile(await createTestJpeg({ width: 4096, height: 400 }));

  expect(await sharp(api.mediaStore.files.get(key)).metadata()).toMatchObject({ width: 3072, height: 300 });
});

test('gives the photo the detected car as its focus box', async () => {
  const box = { x: 0.1, y: 0.2, w: 0.3, h: 0.4 };
  const { putFile, publishSpot } = await setUpUpload({ dependencies: { carDetector: { detectCar: async () => box } } });

  await putFile(await createTestJpeg());

  expect((await publishSpot()).json().photos[0].focusBox).toEqual(box);
});

test('accepts the upload when the detector throws', async () => {
  const carDetector = { detectCar: () => Promise.reject(new Error('Out of memory')) };
  const { putFile } = await setUpUpload({ dependencies: { carDetector } });

  expect((await putFile(await createTestJpeg())).statusCode).toBe(204);
});

async function createTruncatedImage(format: 'jpeg' | 'png' | 'webp') {
  const noise = sharp(randomBytes(128 * 128 * 3), { raw: { width: 128, height: 128, channels: 3 } });
  const content = await noise.toFormat(format).toBuffer();
  return content.subarray(0, Math.floor(content.length * 0.8));
}

test.each([
  ['HEIC', async () => HEIC_HEADER, 415, 'HEIC'],
  ['GIF', () => createSolidImage(8, 8).gif().toBuffer(), 415, 'GIF'],
  ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'), 415, 'JPEG, PNG'],
  ['an empty body', async () => undefined, 422, 'incomplete'],
  ['a truncated JPEG', () => createTruncatedImage('jpeg'), 422, 'incomplete'],
  ['a truncated PNG', () => createTruncatedImage('png'), 422, 'incomplete'],
  ['a truncated WebP', () => createTruncatedImage('webp'), 422, 'incomplete'],
  ['more than 20 MB', async () => Buffer.alloc(LIMITS.uploadBytes + 1), 413, '20 MB'],
  ['more than 25 megapixels', () => createTestJpeg({ width: 5001, height: 5000 }), 413, '25 megapixels'],
])('refuses %s and names the cause', async (_name, createContent, expectedStatus, expectedCause) => {
  const { api, putFile } = await setUpUpload();

  const response = await putFile(await createContent());

  expect(response.statusCode).toBe(expectedStatus);
  expect(response.json().message).toContain(expectedCause);
  expect(api.mediaStore.files.size).toBe(0);
});

test('refuses a file that would exceed the quota of unpublished uploads', async () => {
  const { api, owner, putFile } = await setUpUpload();
  await api.uploadPhoto(owner, randomUUID());
  await api.db
    .updateTable('upload')
    .set({ byteCount: LIMITS.unpublishedUploadBytesPerUser - 10 })
    .execute();

  const response = await putFile(await createTestJpeg());

  expect(response.statusCode).toBe(429);
  expect(response.json().message).toContain('2 GB');
});

test('refuses an expired upload URL', async () => {
  const { api, putFile } = await setUpUpload();
  api.clock.advanceTime(2 * HOUR_MS);

  expect((await putFile(await createTestJpeg())).json().code).toBe('upload_url_invalid');
});

test("refuses an upload URL with another photo's token", async () => {
  const { uploadUrl, photoId, putFile } = await setUpUpload();

  const response = await putFile(await createTestJpeg(), { url: uploadUrl.replace(photoId, randomUUID()) });

  expect(response.statusCode).toBe(403);
});

test('refuses the upload URL of a user who was suspended since', async () => {
  const { api, owner, putFile } = await setUpUpload();
  await api.updateUser(owner, { suspendedAt: new Date() });

  expect((await putFile(await createTestJpeg())).statusCode).toBe(403);
});

test('refuses an upload to a spot that was deleted since', async () => {
  const { api, owner, spotId, putFile } = await setUpUpload();
  await api.fetchJson(owner, `/v1/spots/${spotId}`, { method: 'DELETE' });

  expect((await putFile(await createTestJpeg())).statusCode).toBe(410);
  expect(api.mediaStore.files.size).toBe(0);
});

test("refuses an upload URL for another user's spot", async () => {
  const { api, spotId, photoId } = await setUpUpload();

  const response = await api.sendRequest(await api.createUser(), {
    method: 'POST',
    url: '/v1/uploads',
    payload: { spotId, photoId },
  });

  expect(response.statusCode).toBe(404);
});

test("refuses to attach another user's upload", async () => {
  const { api, photoId, putFile, publishSpot } = await setUpUpload();
  await putFile(await createTestJpeg());

  const response = await publishSpot(await api.createUser(), randomUUID());

  expect(response.json()).toMatchObject({ code: 'photos_missing', missingPhotoIds: [photoId] });
});

test('keeps an unpublished upload for a day', async () => {
  const { api, putFile, publishSpot } = await setUpUpload();
  await putFile(await createTestJpeg());
  api.clock.advanceTime(DAY_MS - HOUR_MS);

  await api.runTask('deleteAbandonedUploads');

  expect((await publishSpot()).json().photoCount).toBe(1);
});

test('deletes an abandoned upload and names it as missing', async () => {
  const { api, photoId, putFile, publishSpot } = await setUpUpload();
  await putFile(await createTestJpeg());
  api.clock.advanceTime(DAY_MS + HOUR_MS);

  await api.runTask('deleteAbandonedUploads');

  expect(api.mediaStore.files.size).toBe(0);
  expect((await publishSpot()).json()).toMatchObject({ code: 'photos_missing', missingPhotoIds: [photoId] });
});

test('keeps a photo that is sent again before its pending deletion runs', async () => {
  const { api, owner, spotId, photoId, putFile, publishSpot } = await setUpUpload();
  await putFile(await createTestJpeg());
  api.clock.advanceTime(DAY_MS + HOUR_MS);
  await deleteAbandonedUploads(api.dependencies);

  await api.uploadPhoto(owner, spotId, { photoId });
  await api.runJobs();

  expect((await publishSpot()).json().photoCount).toBe(1);
});

test('deletes the file of an upload whose transaction failed', async () => {
  const { api, putFile } = await setUpUpload({ dependencies: { logger: createLogger('silent') } });
  await api.pool.query('alter table upload add check (false)');
  await putFile(await createTestJpeg());
  expect(api.mediaStore.files.size).toBe(1);

  api.clock.advanceTime(2 * HOUR_MS);
  await api.runJobs();

  expect(api.mediaStore.files.size).toBe(0);
});
