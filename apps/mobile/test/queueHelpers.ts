import { waitFor } from '@testing-library/react-native';
import type { Account } from '../src/services/session/account';
import type { SpotDraftFields } from '../src/storage/spotDraft';
import type { TestApi, TestUser } from './createTestApi';
import { createDraft } from './draftFactories';
import type { FakeNetwork } from './fakes/fakeNetwork';

export const PHOTO_UPLOAD_ROUTE = 'PUT /v1/uploads/';
export const PUBLICATION_ROUTE = 'POST /v1/spots';

/** Saves a new spot and resolves to its draft. */
export async function enqueueDraft(account: Account, fields: Partial<SpotDraftFields> & { photoCount?: number } = {}) {
  const draft = await createDraft(account, fields);
  await account.uploadQueue.enqueueSpot(draft);
  return draft;
}

/** Waits, without starting a drain itself, until both queues are empty. */
export function waitUntilQueuesAreEmpty({ store }: Account) {
  return waitFor(() => expect([...store.queuedSpots.getValue(), ...store.queuedRequests.getValue()]).toEqual([]), {
    interval: 10,
  });
}

export async function waitForRequestBody(network: FakeNetwork, route: string) {
  await waitFor(() => expect(network.listRequests(route)).toHaveLength(1));
  return network.listRequests(route)[0].body;
}

export async function waitUntilFailed({ store }: Account, spotId: string) {
  await waitFor(() => expect(store.queuedSpots.getRow(spotId).isFailed).toBe(true), { interval: 10 });
  return store.queuedSpots.getRow(spotId);
}

export async function listPublishedSpotIds(api: TestApi, owner: TestUser, viewer = owner): Promise<string[]> {
  const { items } = await api.fetchJson(viewer, `/v1/users/${owner.id}/spots`);
  return items.map(({ id }) => id);
}
