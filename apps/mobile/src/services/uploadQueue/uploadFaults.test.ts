import { createDraft, createDraftPhoto } from '../../../test/draftFactories';
import {
  enqueueDraft,
  listPublishedSpotIds,
  PHOTO_UPLOAD_ROUTE,
  PUBLICATION_ROUTE,
  waitUntilFailed,
  waitUntilQueuesAreEmpty,
} from '../../../test/queueHelpers';
import { startSignedInServices } from '../../../test/startServices';
import { DEFAULT_TIMING } from '../timing';

const TWO_DAYS_MS = 2 * 24 * 3_600_000;

function buildPhotoRoute(draft, photoIndex: number) {
  return `${PHOTO_UPLOAD_ROUTE}photos/${draft.id}/${draft.photos[photoIndex].id}`;
}

function countUploadsByPhoto(network, draft) {
  return draft.photos.map((_photo, index) => network.listRequests(buildPhotoRoute(draft, index)).length);
}

/** Saves a spot, and takes the phone offline just as its first photo has arrived. */
async function interruptAfterFirstPhoto({ account, network }, photoCount: number) {
  const upload = network.holdRequest(PHOTO_UPLOAD_ROUTE, { isAnswered: true });
  const draft = await enqueueDraft(account, { photoCount });
  await upload.arrival;
  network.setOnline(false);
  upload.release();
  await account.drainQueues();
  return draft;
}

describe('an interrupted upload', () => {
  test('shows others nothing after photo 1 of 3', async () => {
    const phone = await startSignedInServices();
    const viewer = await phone.api.createUser();

    await interruptAfterFirstPhoto(phone, 3);

    expect(await listPublishedSpotIds(phone.api, phone.user, viewer)).toEqual([]);
  });

  test('sends only photos 2 and 3 after a restart', async () => {
    const phone = await startSignedInServices();
    const draft = await interruptAfterFirstPhoto(phone, 3);

    const restarted = await phone.restartServices(() => phone.network.setOnline(true));
    await waitUntilQueuesAreEmpty(restarted.account);

    expect(countUploadsByPhoto(phone.network, draft)).toEqual([1, 1, 1]);
    expect(await phone.api.fetchJson(null, `/v1/spots/${draft.id}`)).toMatchObject({ photoCount: 3 });
  });

  test('sends a photo again that the API has cleaned up meanwhile', async () => {
    const phone = await startSignedInServices();
    const draft = await interruptAfterFirstPhoto(phone, 2);
    await phone.api.callHelper('clock.advanceTime', TWO_DAYS_MS);
    await phone.api.runTask('deleteAbandonedUploads');

    phone.network.setOnline(true);
    await waitUntilQueuesAreEmpty(phone.account);

    expect(countUploadsByPhoto(phone.network, draft)).toEqual([2, 1]);
    expect(await phone.api.fetchJson(null, `/v1/spots/${draft.id}`)).toMatchObject({ photoCount: 2 });
  });

  test('continues after the documents directory has moved', async () => {
    const { api, user, adapters, account, network, restartServices } = await startSignedInServices();
    network.setOnline(false);
    const draft = await enqueueDraft(account);

    const restarted = await restartServices(() => adapters.photoFiles.moveDirectory('file:///updated/documents/'));
    network.setOnline(true);
    await waitUntilQueuesAreEmpty(restarted.account);

    expect(await listPublishedSpotIds(api, user)).toEqual([draft.id]);
  });
});

describe('retries', () => {
  test('marks a spot failed after 3 retries of a photo that always gets 500, and uploads the next spot', async () => {
    const { api, user, account, network } = await startSignedInServices();
    const failingDraft = await createDraft(account);
    network.respondWith(buildPhotoRoute(failingDraft, 0), 500);

    await account.uploadQueue.enqueueSpot(failingDraft);
    const nextDraft = await enqueueDraft(account);
    await waitUntilFailed(account, failingDraft.id);
    await account.drainQueues();

    expect(countUploadsByPhoto(network, failingDraft)).toEqual([4]);
    expect(await listPublishedSpotIds(api, user)).toEqual([nextDraft.id]);
  });

  test('skips a spot until its backoff has ended', async () => {
    const { account, network } = await startSignedInServices({ retryDelaysMs: [3_600_000] });
    network.respondWith(PHOTO_UPLOAD_ROUTE, 500);

    await enqueueDraft(account);
    await account.drainQueues();
    await account.drainQueues();

    expect(network.listRequests(PHOTO_UPLOAD_ROUTE)).toHaveLength(1);
  });

  test('publishes a failed spot when the user taps Retry', async () => {
    const { api, user, account, network } = await startSignedInServices();
    network.respondWith(PHOTO_UPLOAD_ROUTE, 500, { times: 4 });
    const draft = await enqueueDraft(account);
    await waitUntilFailed(account, draft.id);

    await account.uploadQueue.retrySpot(draft.id);
    await waitUntilQueuesAreEmpty(account);

    expect(await listPublishedSpotIds(api, user)).toEqual([draft.id]);
  });

  test.each([
    ['damaged', new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 0])],
    ['HEIC', new TextEncoder().encode('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ])('fails a spot with a %s photo at once and names the cause', async (expectedCause, bytes) => {
    const { account, network } = await startSignedInServices();
    const photo = await createDraftPhoto(account, bytes);
    const draft = { ...(await createDraft(account, { photoCount: 0 })), photos: [photo] };

    await account.uploadQueue.enqueueSpot(draft);

    expect((await waitUntilFailed(account, draft.id)).errorMessage).toContain(expectedCause);
    expect(network.listRequests(PHOTO_UPLOAD_ROUTE)).toHaveLength(1);
  });

  test('fails a spot whose photo file is gone and names the cause', async () => {
    const { adapters, account } = await startSignedInServices();
    const draft = await createDraft(account);
    await adapters.photoFiles.deleteFile(draft.photos[0].fileName);

    await account.uploadQueue.enqueueSpot(draft);

    expect((await waitUntilFailed(account, draft.id)).errorMessage).toContain('no longer on this phone');
  });

  test('asks for a new upload URL when one has expired', async () => {
    const { api, user, account, network } = await startSignedInServices();
    network.respondWith(PHOTO_UPLOAD_ROUTE, 403, { code: 'upload_url_invalid', times: 1 });

    const draft = await enqueueDraft(account);
    await waitUntilQueuesAreEmpty(account);

    expect(await listPublishedSpotIds(api, user)).toEqual([draft.id]);
  });

  test.each([
    ['429', 429, 'limit_exceeded'],
    ["a proxy's 502", 502, null],
  ])('consumes no retry on %s', async (_description, status, code) => {
    const { api, user, account, network } = await startSignedInServices({ queueIntervalMs: 1 });
    network.respondWith(PUBLICATION_ROUTE, status, { code, times: 6 });

    const draft = await enqueueDraft(account);
    await waitUntilQueuesAreEmpty(account);

    expect(await listPublishedSpotIds(api, user)).toEqual([draft.id]);
  });

  test('pauses between attempts when the API answers some requests and not others', async () => {
    const { account, network } = await startSignedInServices();
    network.respondWith('GET /v1/users/', 502, { code: null });

    await enqueueDraft(account);
    await account.drainQueues();

    // One attempt for Save, and at most one for the explicit drain.
    expect(network.listRequests(PUBLICATION_ROUTE).length).toBeLessThanOrEqual(2);
  });

  test('consumes no retry offline', async () => {
    const { account, network } = await startSignedInServices();
    network.setOnline(false);

    const draft = await enqueueDraft(account);
    for (let index = 0; index < 6; index++) await account.drainQueues();

    expect(account.store.queuedSpots.getRow(draft.id)).toMatchObject({ failureCount: 0, isFailed: false });
  });

  test('finishes a photo upload that takes 40 seconds', async () => {
    const { account, network } = await startSignedInServices({ requestTimeoutMs: DEFAULT_TIMING.requestTimeoutMs });
    await account.drainQueues();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const upload = network.holdRequest(PHOTO_UPLOAD_ROUTE);
    await enqueueDraft(account);
    await upload.arrival;

    await jest.advanceTimersByTimeAsync(40_000);
    upload.release();
    await account.drainQueues();

    expect(network.listRequests(PHOTO_UPLOAD_ROUTE)).toHaveLength(1);
    expect(account.store.queuedSpots.getValue()).toEqual([]);
  });
});

describe('while the connectivity flag wrongly says offline', () => {
  test.each([
    ['Retry', ({ account }, spotId) => account.uploadQueue.retrySpot(spotId)],
    ['returning to the foreground', ({ adapters }) => adapters.device.setForeground(true)],
  ])('%s drains the queue', async (_description, triggerDrain) => {
    const phone = await startSignedInServices();
    phone.network.setOnline(false);
    const draft = await enqueueDraft(phone.account);
    await phone.account.drainQueues();
    phone.network.setReachable(true);

    await triggerDrain(phone, draft.id);
    await waitUntilQueuesAreEmpty(phone.account);

    expect(await listPublishedSpotIds(phone.api, phone.user)).toEqual([draft.id]);
  });
});

describe('401 on the second photo', () => {
  async function expireSessionAfterFirstPhoto() {
    const phone = await startSignedInServices();
    const upload = phone.network.holdRequest(PHOTO_UPLOAD_ROUTE, { isAnswered: true });
    const draft = await enqueueDraft(phone.account, { photoCount: 2 });
    await upload.arrival;
    await phone.api.fetchJson(phone.user, '/v1/auth/session', { method: 'DELETE' });
    upload.release();
    await phone.account.drainQueues();
    return { ...phone, draft };
  }

  test('pauses the queue without consuming a retry', async () => {
    const { account, network, draft } = await expireSessionAfterFirstPhoto();

    await account.drainQueues();

    expect(network.listRequests('POST /v1/uploads')).toHaveLength(2);
    expect(account.store.queuedSpots.getRow(draft.id)).toMatchObject({ failureCount: 0, isFailed: false });
  });

  test('resumes when the same account signs in', async () => {
    const { api, user, services, account, network, draft } = await expireSessionAfterFirstPhoto();

    await services.session.signIn(await api.createToken(user));
    await waitUntilQueuesAreEmpty(account);

    expect(countUploadsByPhoto(network, draft)).toEqual([1, 1]);
  });

  test('does not resume for another account', async () => {
    const { api, services, network } = await expireSessionAfterFirstPhoto();

    await services.session.signIn((await api.createUser()).token);
    await services.session.getValue().account.drainQueues();

    expect(network.listRequests('POST /v1/uploads')).toHaveLength(2);
  });
});
