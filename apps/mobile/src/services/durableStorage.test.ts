import { createDraft, createDraftPhoto } from '../../test/draftFactories';
import { enqueueDraft, waitUntilQueuesAreEmpty } from '../../test/queueHelpers';
import { startSignedInServices } from '../../test/startServices';
import { getErrorMessage } from '../api/apiError';
import { createEmptyDraft } from '../storage/spotDraft';

describe('the durable store', () => {
  test('keeps half-typed text and the photos of a draft across a restart', async () => {
    const { adapters, account, restartServices } = await startSignedInServices();
    const draft = await createDraft(account, { year: '20', tags: '#V8, tw' });
    await account.drafts.saveDraft(draft);

    const restarted = await restartServices();

    expect(restarted.account.drafts.getDraft(draft.id)).toMatchObject({ fields: draft.fields, photos: draft.photos });
    expect(await adapters.photoFiles.hasFile(draft.photos[0].fileName)).toBe(true);
  });

  test('reports a failed Save and keeps the draft', async () => {
    const { adapters, account } = await startSignedInServices();
    const draft = await createDraft(account);
    await account.drafts.saveDraft(draft);
    adapters.storePersistence.failures.save = true;

    const message = await account.uploadQueue.enqueueSpot(draft).catch(getErrorMessage);

    expect(message).toContain('Free up some space');
    expect(account.store.queuedSpots.getValue()).toEqual([]);
    expect(account.drafts.getDraft(draft.id)).toBeDefined();
  });

  test('overwrites nothing and deletes no file after a failed load', async () => {
    const { adapters, account, restartServices } = await startSignedInServices();
    const { failures } = adapters.storePersistence;
    const earlierDraft = await createDraft(account);
    await account.drafts.saveDraft(earlierDraft);
    const restarted = await restartServices(() => (failures.load = true));
    const laterDraft = await createDraft(restarted.account);

    await expect(restarted.account.drafts.saveDraft(laterDraft)).rejects.toThrow('Cannot load');
    failures.load = false;
    await restarted.account.drafts.saveDraft(laterDraft);

    expect(restarted.account.store.drafts.getValue().map(({ id }) => id)).toEqual([earlierDraft.id, laterDraft.id]);
    expect(await adapters.photoFiles.hasFile(earlierDraft.photos[0].fileName)).toBe(true);
  });

  test('leaves content of an unknown format version untouched', async () => {
    const { user, adapters, restartServices } = await startSignedInServices();
    const { savedJsonByStoreName } = adapters.storePersistence;
    const futureJson = JSON.stringify([{ drafts: { id: { content: 'future' } } }, { formatVersion: 999 }]);
    const { account } = await restartServices(() => savedJsonByStoreName.set(`durable-${user.id}`, futureJson));

    await expect(account.drafts.saveDraft(createEmptyDraft('id'))).rejects.toThrow('Cannot load');

    expect(savedJsonByStoreName.get(`durable-${user.id}`)).toBe(futureJson);
  });
});

describe('photo files', () => {
  test('of a discarded draft are deleted', async () => {
    const { adapters, account } = await startSignedInServices();
    const draft = await createDraft(account);
    await account.drafts.saveDraft(draft);

    await account.drafts.discardDraft(draft.id);

    expect(await adapters.photoFiles.listFileNames()).toEqual([]);
  });

  test('that nothing uses are swept at start', async () => {
    const { adapters, account, network, restartServices } = await startSignedInServices();
    network.setOnline(false);
    const queuedDraft = await enqueueDraft(account);
    await createDraftPhoto(account);

    await restartServices();

    expect(await adapters.photoFiles.listFileNames()).toEqual([queuedDraft.photos[0].fileName]);
  });
});

describe('the request queue', () => {
  test('sends only the latest request with one key', async () => {
    const { account, network } = await startSignedInServices();
    network.respondWith('/v1/example', 200);
    network.setOnline(false);
    await account.requestQueue.enqueueRequest({ key: 'example', method: 'PUT', path: '/v1/example' });
    await account.requestQueue.enqueueRequest({ key: 'example', method: 'DELETE', path: '/v1/example' });

    network.setOnline(true);
    await waitUntilQueuesAreEmpty(account);

    expect(network.listRequests('/v1/example')).toMatchObject([{ line: 'DELETE /v1/example' }]);
  });

  test('sends a request that replaces one in flight', async () => {
    const { account, network } = await startSignedInServices();
    const heldRequest = network.holdRequest('PUT /v1/example');
    await account.requestQueue.enqueueRequest({ key: 'example', method: 'PUT', path: '/v1/example' });
    await heldRequest.arrival;

    await account.requestQueue.enqueueRequest({ key: 'example', method: 'DELETE', path: '/v1/example' });
    heldRequest.release();
    await waitUntilQueuesAreEmpty(account);

    expect(network.listRequests('/v1/example').at(-1).line).toBe('DELETE /v1/example');
  });

  test('drops a request that gets 404 and reports it as refused', async () => {
    const { account } = await startSignedInServices();
    const request = { key: 'example', method: 'PUT', path: '/v1/example' } as const;
    const listener = jest.fn();
    account.requestQueue.subscribeToSettlements(listener);

    await account.requestQueue.enqueueRequest(request);
    await waitUntilQueuesAreEmpty(account);

    expect(listener.mock.calls).toEqual([[request, false]]);
  });

  test('keeps a request that gets 500', async () => {
    const { account, network } = await startSignedInServices();
    network.respondWith('/v1/example', 500);

    await account.requestQueue.enqueueRequest({ key: 'example', method: 'PUT', path: '/v1/example' });
    await account.drainQueues();

    expect(account.store.queuedRequests.getValue()).toHaveLength(1);
  });
});
