import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { TestUser } from './userFactories';

export function createTestJpeg({ width = 96, height = 64, background = '#d8121b' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Factories that go through the API's routes, as the app does. */
export function createSpotFactories(fetchJson) {
  async function uploadPhoto(owner: TestUser, spotId: string, { photoId = randomUUID(), content = undefined } = {}) {
    const { uploadUrl } = await fetchJson(owner, '/v1/uploads', { method: 'POST', payload: { spotId, photoId } });
    const payload = content ?? (await createTestJpeg());
    await fetchJson(null, uploadUrl, { method: 'PUT', headers: { 'content-type': 'image/jpeg' }, payload });
    return photoId;
  }

  /** Publishes a Porsche of unknown model with `photoCount` photos; `fields` are those of `POST /v1/spots`. */
  async function createSpot(
    owner: TestUser,
    { id = randomUUID(), photoCount = 1, ...fields }: Record<string, unknown> = {},
  ) {
    const photoIds = await Promise.all(
      Array.from({ length: Number(photoCount) }, () => uploadPhoto(owner, String(id))),
    );
    const photos = photoIds.map((photoId) => ({ id: photoId }));
    return fetchJson(owner, '/v1/spots', { method: 'POST', payload: { id, brandId: 'porsche', photos, ...fields } });
  }

  return { uploadPhoto, createSpot };
}
