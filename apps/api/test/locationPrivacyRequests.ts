import { randomUUID } from 'node:crypto';
import type { TestApi } from './startTestApi';
import type { TestUser } from './userFactories';

export const HOME_ZONE = { name: 'Home', lat: 52.093, lng: 5.118, radiusMeters: 500 };
/** About 250 m from the centre of `HOME_ZONE`. */
export const HOME_LOCATION = { lat: 52.09174, lng: 5.12112, localityName: 'Utrecht' };

export function putZone(api: TestApi, user: TestUser, { id = randomUUID(), ...fields }: Record<string, unknown> = {}) {
  const payload = { ...HOME_ZONE, ...fields };
  return api.sendRequest(user, { method: 'PUT', url: `/v1/me/privacy-zones/${id}`, payload });
}

export function setPinDelay(api: TestApi, user: TestUser, isPinDelayEnabled: boolean) {
  return api.fetchJson(user, '/v1/me/location-privacy', { method: 'PATCH', payload: { isPinDelayEnabled } });
}
