import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { startSignedInServices } from '../../../test/startServices';
import { buildProfileQuery } from '../people/peopleQueries';
import { removeSpotsFromCache, removeUserFromCache } from './cacheRemoval';
import { createQueryClient } from './queryClient';
import { MAX_CACHED_CHARACTERS, MAX_CACHED_QUERIES } from './queryPersistence';
import { buildSpotQuery, queryKeys } from './sharedQueries';

describe('the saved cache', () => {
  test('keeps only the first two pages of a long list', async () => {
    const { account, restartServices } = await startSignedInServices();
    account.queryClient.setQueryData(['list'], { pages: ['a', 'b', 'c'], pageParams: [null, 1, 2] });

    const restarted = await restartServices();

    expect(restarted.account.queryClient.getQueryData(['list'])).toEqual({ pages: ['a', 'b'], pageParams: [null, 1] });
  });

  test('evicts nothing for a garage map above the size limit', async () => {
    const { account } = await startSignedInServices();
    account.queryClient.setQueryData(['list'], 'items');
    account.queryClient.setQueryData(queryKeys.garageMap, 'x'.repeat(MAX_CACHED_CHARACTERS + 1));

    await account.saveCache();

    expect(account.queryClient.getQueryData(['list'])).toBe('items');
  });

  test('evicts the least recently used query at the size limit', async () => {
    const { account } = await startSignedInServices();
    const { queryClient } = account;
    const largeText = 'x'.repeat(MAX_CACHED_CHARACTERS * 0.4);
    async function runLaterAndSave(action: () => void) {
      jest.advanceTimersByTime(1000);
      action();
      await account.saveCache();
    }
    jest.useFakeTimers();
    await runLaterAndSave(() => queryClient.setQueryData(['first'], largeText));
    await runLaterAndSave(() => queryClient.setQueryData(['second'], largeText));
    await runLaterAndSave(() =>
      new QueryObserver(queryClient, { queryKey: ['first'], enabled: false }).subscribe(() => {})(),
    );

    await runLaterAndSave(() => queryClient.setQueryData(['third'], largeText));

    expect(
      queryClient
        .getQueryCache()
        .getAll()
        .map(({ queryKey }) => queryKey),
    ).toEqual([['me'], ['first'], ['third']]);
  });

  test('holds a limited number of queries and always the profile', async () => {
    const { account, restartServices } = await startSignedInServices();
    for (let index = 0; index < MAX_CACHED_QUERIES + 50; index++) account.queryClient.setQueryData([index], index);

    const { queryClient } = (await restartServices()).account;

    expect(queryClient.getQueryCache().getAll()).toHaveLength(MAX_CACHED_QUERIES);
    expect(queryClient.getQueryData(queryKeys.me)).toBeDefined();
  });

  test('is written once for many changes', async () => {
    const { user, adapters, account } = await startSignedInServices({ cacheSaveDelayMs: 1 });
    const saveStore = jest.spyOn(adapters.storePersistence.savedJsonByStoreName, 'set');
    const listCacheSaves = () => saveStore.mock.calls.filter(([storeName]) => storeName === `cache-${user.id}`);

    for (let index = 0; index < 20; index++) account.queryClient.setQueryData([index], `value ${index}`);

    await waitFor(() => expect(listCacheSaves()).toEqual([[`cache-${user.id}`, expect.stringContaining('value 19')]]));
  });

  test('is dropped when it has another format version', async () => {
    const { user, adapters, restartServices } = await startSignedInServices();
    const { savedJsonByStoreName } = adapters.storePersistence;

    const { account } = await restartServices(() => {
      const [tables] = JSON.parse(savedJsonByStoreName.get(`cache-${user.id}`));
      savedJsonByStoreName.set(`cache-${user.id}`, JSON.stringify([tables, { formatVersion: 0 }]));
    });

    expect(account.queryClient.getQueryData(queryKeys.me)).toBeUndefined();
  });
});

describe('removal from the cache', () => {
  const firstSpot = { id: 'spot-1', ownerId: 'user-1' };
  const secondSpot = { id: 'spot-2', ownerId: 'user-2' };

  test('a 404 drops the spot from its own query and from lists', async () => {
    const { api, user, account } = await startSignedInServices();
    const { queryClient } = account;
    const spot = await api.createSpot(user);
    queryClient.setQueryData(queryKeys.spot(spot.id), spot);
    queryClient.setQueryData(['list'], { items: [spot] });
    await api.fetchJson(user, `/v1/spots/${spot.id}`, { method: 'DELETE' });

    await queryClient.prefetchQuery({ ...buildSpotQuery(account.api, spot.id), staleTime: 0 });

    expect(queryClient.getQueryState(queryKeys.spot(spot.id))).toMatchObject({
      data: undefined,
      error: { status: 404 },
    });
    expect(queryClient.getQueryData(['list'])).toEqual({ items: [] });
  });

  test('a 404 for a profile drops the spots of that user from lists', async () => {
    const { api, user, account } = await startSignedInServices();
    const blocker = await api.createUser();
    account.queryClient.setQueryData(['list'], { items: [await api.createSpot(blocker)] });
    await api.fetchJson(blocker, `/v1/users/${user.id}/block`, { method: 'PUT' });

    await account.queryClient.prefetchQuery(buildProfileQuery(account.api, blocker.id));

    expect(account.queryClient.getQueryData(['list'])).toEqual({ items: [] });
  });

  test('drops a spot from every page of a list', () => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(['list'], {
      pages: [{ items: [secondSpot] }, { items: [firstSpot] }],
      pageParams: [null, 1],
    });

    removeSpotsFromCache(queryClient, [firstSpot.id]);

    expect(queryClient.getQueryData(['list'])).toMatchObject({ pages: [{ items: [secondSpot] }, { items: [] }] });
  });

  test("drops a user's spots, comments and garage", () => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(['spots'], { items: [firstSpot, secondSpot] });
    queryClient.setQueryData(['comments'], { items: [{ id: 'comment-1', author: { id: 'user-1' } }] });
    queryClient.setQueryData(['garage'], { owner: { id: 'user-1' } });

    removeUserFromCache(queryClient, 'user-1');

    expect(queryClient.getQueriesData({})).toEqual([
      [['spots'], { items: [secondSpot] }],
      [['comments'], { items: [] }],
      [['garage'], undefined],
    ]);
  });
});
