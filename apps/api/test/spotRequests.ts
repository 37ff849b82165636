import { randomUUID } from 'node:crypto';
import type { TestApi } from './startTestApi';
import type { TestUser } from './userFactories';

/** Uploads one photo and resolves to the body of a `POST /v1/spots` that has not been sent. */
export async function prepareSpotPayload(api: TestApi, owner: TestUser, fields = {}) {
  const id = randomUUID();
  return { id, brandId: 'porsche', photos: [{ id: await api.uploadPhoto(owner, id) }], ...fields };
}

export function postSpot(api: TestApi, user: TestUser, payload: object) {
  return api.sendRequest(user, { method: 'POST', url: '/v1/spots', payload });
}

export function patchSpot(api: TestApi, user: TestUser, spot: { id: string }, payload: object) {
  return api.sendRequest(user, { method: 'PATCH', url: `/v1/spots/${spot.id}`, payload });
}

export function deleteSpot(api: TestApi, user: TestUser, spot: { id: string }) {
  return api.sendRequest(user, { method: 'DELETE', url: `/v1/spots/${spot.id}` });
}

export async function fetchHp(api: TestApi, user: TestUser): Promise<number> {
  return (await api.fetchJson(user, '/v1/me')).hp;
}
