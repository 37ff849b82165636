import { waitFor } from '@testing-library/react-native';
import { createDraft } from '../../../test/draftFactories';
import { enqueueDraft, listPublishedSpotIds, waitUntilQueuesAreEmpty } from '../../../test/queueHelpers';
import { startSignedInServices } from '../../../test/startServices';
import { getErrorMessage } from '../../api/apiError';
import { buildMeQuery, queryKeys } from '../cache/sharedQueries';
import { DEFAULT_TIMING } from '../timing';

const countSessions = async (api) => (await api.queryRows('select id from session')).length;

describe('start-up', () => {
  test('restores the session and the cached profile while no request is answered', async () => {
    const { user, network, restartServices } = await startSignedInServices();

    const { services, account } = await restartServices(() =>
      network.interceptRequests('', () => new Promise(() => {})),
    );

    expect(services.session.getValue()).toMatchObject({ status: 'signedIn', userId: user.id });
    expect(account.queryClient.getQueryData(queryKeys.me)).toMatchObject({ handle: user.handle });
  });

  test('uses the last received flags when signed out and offline', async () => {
    const { services, network, restartServices } = await startSignedInServices();
    const config = services.appConfig.getValue();
    network.interceptRequests('GET /v1/config', async () =>
      Response.json({ ...config, flags: { ...config.flags, plateLookup: false } }),
    );
    await waitFor(async () => {
      await services.appConfig.refresh();
      expect(services.appConfig.getValue().flags.plateLookup).toBe(false);
    });
    await services.session.signOut();

    const restarted = await restartServices(() => network.setOnline(false));

    expect(restarted.services.appConfig.getValue().flags.plateLookup).toBe(false);
  });
});

describe('a 401 response', () => {
  test('marks the session expired and keeps cached data', async () => {
    const { api, user, services, account } = await startSignedInServices();
    await api.fetchJson(user, '/v1/auth/session', { method: 'DELETE' });

    await account.queryClient.prefetchQuery({ ...buildMeQuery(account.api), staleTime: 0 });

    expect(services.session.getValue()).toMatchObject({ status: 'signedIn', isExpired: true });
    expect(account.queryClient.getQueryData(queryKeys.me)).toMatchObject({ id: user.id });
  });

  test('to an earlier token does not expire the renewed session', async () => {
    const { api, user, services, account, network } = await startSignedInServices();
    await api.fetchJson(user, '/v1/auth/session', { method: 'DELETE' });
    const heldRequest = network.holdRequest('GET /v1/me');
    const lateResponse = account.api.GET('/v1/me');
    await services.session.signIn(await api.createToken(user));

    heldRequest.release();

    await expect(lateResponse).rejects.toMatchObject({ status: 401 });
    expect(services.session.getValue().isExpired).toBe(false);
  });
});

describe('an account that was deleted on another phone', () => {
  test('loses its session, cache, drafts and photo files at the next request', async () => {
    const { api, user, adapters, services, account } = await startSignedInServices();
    const draft = await createDraft(account);
    await account.drafts.saveDraft(draft);
    await api.fetchJson(user, '/v1/me', { method: 'DELETE' });

    await Promise.allSettled([account.api.GET('/v1/me'), account.api.GET('/v1/feed')]);
    await services.session.close();

    expect(adapters.secureStore.items.has('session')).toBe(false);
    expect([...adapters.storePersistence.savedJsonByStoreName.values()].join()).not.toContain(user.id);
    expect(await adapters.photoFiles.hasFile(draft.photos[0].fileName)).toBe(false);
    expect(adapters.device.clearImageCache).toHaveBeenCalledTimes(1);
  });

  test('does not erase the next account with a late response', async () => {
    const { api, user, services, account, network } = await startSignedInServices();
    const nextUser = await api.createUser();
    await api.fetchJson(user, '/v1/me', { method: 'DELETE' });
    const heldRequest = network.holdRequest('GET /v1/feed');
    const lateResponse = account.api.GET('/v1/feed');
    await services.session.signIn(nextUser.token);

    heldRequest.release();
    await expect(lateResponse).rejects.toMatchObject({ status: 401 });
    await services.session.close();

    expect(await services.adapters.secureStore.getItem('session')).toContain(nextUser.id);
  });
});

describe('signing out', () => {
  test('deletes the session on the server', async () => {
    const { api, services } = await startSignedInServices();

    await services.session.signOut();

    await waitFor(async () => expect(await countSessions(api)).toBe(0));
  });

  test('offline deletes the session on reconnection, also after a restart', async () => {
    const { api, services, network, restartServices } = await startSignedInServices();
    network.setOnline(false);
    await services.session.signOut();
    const restarted = await restartServices();
    expect(restarted.services.session.getValue().status).toBe('signedOut');
    expect(await countSessions(api)).toBe(1);

    network.setOnline(true);

    await waitFor(async () => expect(await countSessions(api)).toBe(0));
  });

  test('clears the data and image caches', async () => {
    const { user, adapters, services } = await startSignedInServices();
    const readSavedCache = () => adapters.storePersistence.savedJsonByStoreName.get(`cache-${user.id}`);
    expect(readSavedCache()).toContain(user.email);

    await services.session.signOut();

    expect(readSavedCache()).not.toContain(user.email);
    expect(adapters.device.clearImageCache).toHaveBeenCalledTimes(1);
  });

  test.each(['signOut', 'eraseAccount'] as const)('by %s deletes a downloaded export', async (methodName) => {
    const { adapters, services } = await startSignedInServices();

    await services.session[methodName]();

    expect(adapters.sharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  async function switchAccountWithUnsentWork() {
    const phone = await startSignedInServices();
    phone.network.setOnline(false);
    const queuedDraft = await enqueueDraft(phone.account);
    await phone.account.drafts.saveDraft(await createDraft(phone.account));
    await phone.services.session.signOut();
    phone.network.setOnline(true);
    await phone.services.session.signIn((await phone.api.createUser()).token);
    return { ...phone, queuedDraft };
  }

  test('shows the next account no draft or queued spot', async () => {
    const { services } = await switchAccountWithUnsentWork();

    const { store } = services.session.getValue().account;

    expect([...store.drafts.getValue(), ...store.queuedSpots.getValue()]).toEqual([]);
  });

  test('shows the next account no cached response', async () => {
    const { user, services } = await switchAccountWithUnsentWork();

    const { queryClient } = services.session.getValue().account;

    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain(user.id);
  });

  test('keeps drafts and queued spots until their account returns', async () => {
    const { api, user, services, queuedDraft } = await switchAccountWithUnsentWork();

    const token = await api.createToken(user);
    await services.session.signIn(token);
    const { account } = services.session.getValue();
    await waitUntilQueuesAreEmpty(account);

    expect(await listPublishedSpotIds(api, { ...user, token })).toEqual([queuedDraft.id]);
    expect(account.store.drafts.getValue()).toHaveLength(1);
  });

  test("never sends a late request of the closed account with the next account's token", async () => {
    const { user, account, network } = await switchAccountWithUnsentWork();

    await Promise.allSettled([account.api.GET('/v1/me')]);

    expect(network.listRequests('GET /v1/me').at(-1).authorization).toBe(`Bearer ${user.token}`);
  });
});

describe('the connection status', () => {
  test('turns slow when a request has no response after 8 seconds', async () => {
    const { services, account, network } = await startSignedInServices({
      requestTimeoutMs: DEFAULT_TIMING.requestTimeoutMs,
    });
    await waitFor(() => expect(services.adapters.storePersistence.savedJsonByStoreName.has('config')).toBe(true));
    network.holdRequest('GET /v1/me');
    jest.useFakeTimers();
    const failure = account.api.GET('/v1/me').catch((error) => error);

    await jest.advanceTimersByTimeAsync(7999);
    expect(services.connection.getValue()).toBe('online');
    await jest.advanceTimersByTimeAsync(1);

    expect(await failure).toMatchObject({ kind: 'timeout' });
    expect(services.connection.getValue()).toBe('slow');
  });

  test('recovers by itself once an unreachable API answers again', async () => {
    const { services, account, network } = await startSignedInServices({ healthCheckIntervalMs: 1 });
    network.setReachable(false);
    await Promise.allSettled([account.api.GET('/v1/me')]);
    expect(services.connection.getValue()).toBe('unreachable');

    network.setReachable(true);

    await waitFor(() => expect(services.connection.getValue()).toBe('online'));
  });

  test('fails a mutation offline at once and says why', async () => {
    const { account, network } = await startSignedInServices();
    network.setOnline(false);
    const mutationFn = () => account.api.PATCH('/v1/me', { body: { isPrivate: true } });
    const mutation = account.queryClient.getMutationCache().build(account.queryClient, { mutationFn });

    const message = await mutation.execute(undefined).catch(getErrorMessage);

    expect(message).toBe('No connection. Check your internet and try again.');
  });
});
