import { changeFields, createDraft, createDraftPhoto } from '../../../test/draftFactories';
import {
  enqueueDraft,
  listPublishedSpotIds,
  PHOTO_UPLOAD_ROUTE,
  PUBLICATION_ROUTE,
  waitUntilQueuesAreEmpty,
} from '../../../test/queueHelpers';
import { startSignedInServices } from '../../../test/startServices';
import { MAX_CACHED_CHARACTERS } from '../cache/queryPersistence';
import { queryKeys } from '../cache/sharedQueries';

const AMSTERDAM = { source: 'manual', coordinates: { lat: 52.37, lng: 4.89 }, localityName: 'Amsterdam' } as const;

describe('publication', () => {
  test('caches the spot, the garage and the HP before the spot leaves the queue', async () => {
    const { account, user } = await startSignedInServices();
    const draft = await createDraft(account);
    let cachedData: unknown[];
    account.store.queuedSpots.subscribe(() => {
      const keys = [queryKeys.spot(draft.id), queryKeys.garage(user.id), queryKeys.me];
      cachedData = keys.map((key) => account.queryClient.getQueryData(key));
    });

    await account.uploadQueue.enqueueSpot(draft);
    await waitUntilQueuesAreEmpty(account);

    expect(cachedData).toMatchObject([{ id: draft.id }, { spotCount: 1 }, { hp: 10 }]);
  });

  test('keeps the reward across a restart', async () => {
    const { account, restartServices } = await startSignedInServices();
    const draft = await enqueueDraft(account);
    await waitUntilQueuesAreEmpty(account);

    const restarted = await restartServices();

    expect(restarted.account.store.rewards.getValue()).toMatchObject([
      { spot: { id: draft.id }, reward: { totalHp: 10 } },
    ]);
  });

  test('reports progress over all photos', async () => {
    const { account } = await startSignedInServices();
    const { activeUpload } = account.uploadQueue;
    const progressValues = [];
    activeUpload.subscribe(() => progressValues.push(activeUpload.getValue()?.progress));

    await enqueueDraft(account, { photoCount: 2 });
    await account.drainQueues();

    expect(progressValues).toEqual([0.25, 0.5, 0.75, 1, undefined]);
  });

  test('creates one spot and 10 HP when the response is lost and the phone repeats the request', async () => {
    const { api, user, account, network } = await startSignedInServices();
    network.loseResponse(PUBLICATION_ROUTE);

    const draft = await enqueueDraft(account);
    await account.drainQueues();
    await account.drainQueues();

    expect(network.listRequests(PUBLICATION_ROUTE)).toHaveLength(2);
    expect(await listPublishedSpotIds(api, user)).toEqual([draft.id]);
    expect(await api.fetchJson(user, '/v1/me')).toMatchObject({ hp: 10 });
  });

  test('keeps one queue entry after five taps on Save and five on Retry', async () => {
    const { account, network } = await startSignedInServices();
    network.setOnline(false);
    const draft = await createDraft(account);

    await Promise.all(Array.from({ length: 5 }, () => account.uploadQueue.enqueueSpot(draft)));
    await Promise.all(Array.from({ length: 5 }, () => account.uploadQueue.retrySpot(draft.id)));

    expect(account.store.queuedSpots.getValue()).toHaveLength(1);
  });

  test('leaves no photo file and a bounded cache after 50 spots', async () => {
    const { api, user, adapters, account, network } = await startSignedInServices();
    network.setOnline(false);
    for (let index = 0; index < 50; index++) await enqueueDraft(account);

    network.setOnline(true);
    await account.drainQueues();
    await account.saveCache();

    expect(await api.fetchJson(user, `/v1/users/${user.id}/garage`)).toMatchObject({ spotCount: 50 });
    expect(await adapters.photoFiles.listFileNames()).toEqual([]);
    const cacheJson = adapters.storePersistence.savedJsonByStoreName.get(`cache-${user.id}`);
    expect(cacheJson.length).toBeLessThan(MAX_CACHED_CHARACTERS);
  });
});

describe('editing a queued spot', () => {
  test('publishes the model that was edited offline', async () => {
    const { api, user, account, network } = await startSignedInServices();
    network.setOnline(false);
    const draft = await enqueueDraft(account, { modelName: '911' });

    await account.uploadQueue.enqueueSpot(changeFields(draft, { modelName: 'Taycan' }));
    network.setOnline(true);
    await waitUntilQueuesAreEmpty(account);

    expect(await api.fetchJson(user, `/v1/spots/${draft.id}`)).toMatchObject({ modelName: 'Taycan' });
  });

  test('removes the location from a spot that the API published unacknowledged', async () => {
    const { api, user, account, network } = await startSignedInServices();
    const publication = network.holdRequest(PUBLICATION_ROUTE, { isAnswered: true });
    const draft = await enqueueDraft(account, { location: AMSTERDAM });
    await publication.arrival;

    await account.uploadQueue.enqueueSpot(changeFields(draft, { location: null }));
    publication.release();
    await waitUntilQueuesAreEmpty(account);

    expect(await api.fetchJson(user, `/v1/spots/${draft.id}`)).toMatchObject({ lat: null, localityName: null });
  });

  test('never sends a location that was removed while the photo was uploading', async () => {
    const { account, network } = await startSignedInServices();
    const upload = network.holdRequest(PHOTO_UPLOAD_ROUTE);
    const draft = await enqueueDraft(account, { location: AMSTERDAM });
    await upload.arrival;

    await account.uploadQueue.enqueueSpot(changeFields(draft, { location: null }));
    upload.release();
    await waitUntilQueuesAreEmpty(account);

    expect(network.listRequests(PUBLICATION_ROUTE)).toMatchObject([{ body: { lat: null } }]);
  });

  test('applies an edit from a form that was opened before the spot was published', async () => {
    const { api, user, account } = await startSignedInServices();
    const draft = await enqueueDraft(account);
    await account.drainQueues();
    const photos = [...draft.photos, await createDraftPhoto(account)];

    await account.uploadQueue.enqueueSpot({ ...changeFields(draft, { modelName: 'Taycan' }), photos });
    await waitUntilQueuesAreEmpty(account);

    expect(await api.fetchJson(user, `/v1/spots/${draft.id}`)).toMatchObject({ modelName: 'Taycan', photoCount: 2 });
  });

  test('keeps the photo files of a published spot while a form shows them', async () => {
    const { adapters, account } = await startSignedInServices();
    const draft = await createDraft(account);
    account.photoFileCleaner.retainFiles(draft.photos);

    await account.uploadQueue.enqueueSpot(draft);
    await account.drainQueues();

    expect(await adapters.photoFiles.listFileNames()).toEqual([draft.photos[0].fileName]);
  });
});

describe('discarding a queued spot', () => {
  test.each([
    ['its photo is uploading', PHOTO_UPLOAD_ROUTE],
    ['the API has already published it', PUBLICATION_ROUTE],
  ])('removes it from the phone and the API when %s, and uploads the next', async (_description, route) => {
    const { api, user, adapters, account, network } = await startSignedInServices();
    const heldRequest = network.holdRequest(route, { isAnswered: true });
    const firstDraft = await enqueueDraft(account);
    await heldRequest.arrival;
    const secondDraft = await enqueueDraft(account);

    await account.uploadQueue.discardSpot(firstDraft.id);
    heldRequest.release();
    await account.drainQueues();

    expect(await listPublishedSpotIds(api, user)).toEqual([secondDraft.id]);
    expect(account.store.queuedSpots.getValue()).toEqual([]);
    expect(account.queryClient.getQueryData(queryKeys.spot(firstDraft.id))).toBeUndefined();
    expect(await adapters.photoFiles.listFileNames()).toEqual([]);
  });

  test('sends the delete after a restart when the spot was discarded offline', async () => {
    const { api, user, account, network, restartServices } = await startSignedInServices();
    network.respondWith('GET /v1/users/', 502, { code: null });
    const draft = await enqueueDraft(account);
    await account.drainQueues();
    expect(await listPublishedSpotIds(api, user)).toEqual([draft.id]);
    network.setOnline(false);

    await account.uploadQueue.discardSpot(draft.id);
    const restarted = await restartServices(() => network.setOnline(true));
    await waitUntilQueuesAreEmpty(restarted.account);

    expect(await listPublishedSpotIds(api, user)).toEqual([]);
  });
});
