import { hashKey, type QueryClient } from '@tanstack/react-query';
import type { AppAdapters } from '../../adapters/appAdapters';
import type { PhotoFiles } from '../../adapters/photoFiles';
import { createApiClient, type ApiClient } from '../../api/apiClient';
import { isDeletedAccountError, isSuspensionError } from '../../api/apiError';
import { createApiTransport, type TransportOptions } from '../../api/apiTransport';
import { openCacheStore } from '../../storage/cacheStore';
import { openDurableStore, type DurableStore } from '../../storage/durableStore';
import { removeMissingResource } from '../cache/missingResources';
import { createQueryClient } from '../cache/queryClient';
import { persistQueries } from '../cache/queryPersistence';
import { queryKeys } from '../cache/sharedQueries';
import { createDrafts, type Drafts } from '../drafts/drafts';
import { createPhotoFileCleaner, type PhotoFileCleaner } from '../drafts/photoFileCleaner';
import { watchForLostAccess } from '../people/followerOnlyContent';
import { createReactionRows } from '../reactions/reactionRows';
import { createReadMarks, type ReadMarks } from '../reactions/readMarks';
import { createSpotReactions, type SpotReactions } from '../reactions/spotReactions';
import { createRequestQueue, type RequestQueue } from '../requestQueue';
import type { Timing } from '../timing';
import { createUploadQueue, type UploadQueue } from '../uploadQueue/uploadQueue';
import { isAccountSuspended, recordSuspension, subscribeToReinstatement } from './suspension';

/** Everything on the phone that belongs to one user. Its `api` sends only that user's token. */
export interface Account {
  userId: string;
  getToken(): string;
  api: ApiClient;
  queryClient: QueryClient;
  store: DurableStore;
  photoFiles: PhotoFiles;
  photoFileCleaner: PhotoFileCleaner;
  drafts: Drafts;
  uploadQueue: UploadQueue;
  requestQueue: RequestQueue;
  reactions: SpotReactions;
  readMarks: ReadMarks;
  drainQueues(): Promise<void>;
  saveCache(): Promise<void>;
  /** Stops the queues and deletes the drafts, queued writes and photo files. */
  eraseDurableData(): Promise<void>;
  /** Stops the queues and closes the stores. Drafts and queued writes stay on disk. */
  close(options: { shouldClearCache: boolean }): Promise<void>;
}

export interface AccountEnvironment {
  adapters: AppAdapters;
  transportOptions: TransportOptions;
  timing: Timing;
}

export interface AccountCredentials {
  getToken(): string;
  isExpired(): boolean;
  /** Called with the token of a request that got 401 while the account still exists. */
  onExpired(token: string): void;
  onAccountDeleted(): void;
}

/** Opens the stores of `userId`. It sends no request. */
export async function openAccount(
  { adapters, transportOptions, timing }: AccountEnvironment,
  userId: string,
  credentials: AccountCredentials,
): Promise<Account> {
  const { apiUrl, photoFiles, storePersistence } = adapters;
  const [store, cache] = await Promise.all([
    openDurableStore(storePersistence, userId),
    openCacheStore(storePersistence, `cache-${userId}`),
  ]);
  const photoFileCleaner = createPhotoFileCleaner(photoFiles, store, userId);
  await photoFileCleaner.sweepFiles();

  const queryClient = createQueryClient();
  watchForLostAccess(queryClient, userId);
  const transport = createApiTransport(transportOptions, {
    getToken: credentials.getToken,
    onFailure(error, { url, token }) {
      if (isDeletedAccountError(error)) credentials.onAccountDeleted();
      else if (error.status === 401) credentials.onExpired(token);
      else if (isSuspensionError(error)) recordSuspension(queryClient);
      else if (error.code === 'not_found') removeMissingResource(queryClient, url);
    },
  });
  const api = createApiClient(apiUrl, transport);
  const queryPersistence = persistQueries(queryClient, cache, {
    saveDelayMs: timing.cacheSaveDelayMs,
    pinnedQueryHashes: [hashKey(queryKeys.me), hashKey(queryKeys.garage(userId)), hashKey(queryKeys.garageMap)],
  });

  let isClosed = false;
  const canSend = () => !isClosed && !credentials.isExpired() && !isAccountSuspended(queryClient);
  const requestQueue = createRequestQueue({
    store,
    canSend,
    sendRequest: ({ method, path }) => transport(new Request(`${apiUrl}${path}`, { method })),
    intervalMs: timing.queueIntervalMs,
  });
  const resources = { userId, api, queryClient, store, photoFiles, photoFileCleaner, requestQueue };
  const uploadQueue = createUploadQueue({ ...resources, canSend, timing });

  async function drainQueues(): Promise<void> {
    await Promise.all([uploadQueue.drain(), requestQueue.drain()]);
  }

  const unsubscribeFromReinstatement = subscribeToReinstatement(queryClient, () => void drainQueues());

  function stopQueues(): void {
    isClosed = true;
    unsubscribeFromReinstatement();
    uploadQueue.stop();
    requestQueue.stop();
  }

  return {
    ...resources,
    uploadQueue,
    drafts: createDrafts(store, photoFileCleaner),
    reactions: createSpotReactions(createReactionRows(queryClient, cache), resources),
    readMarks: createReadMarks(cache, store, requestQueue),
    getToken: credentials.getToken,
    saveCache: queryPersistence.flush,
    drainQueues,
    async eraseDurableData() {
      stopQueues();
      await store.clear();
      await photoFileCleaner.sweepFiles();
    },
    async close({ shouldClearCache }) {
      stopQueues();
      queryPersistence.stop();
      await queryClient.cancelQueries();
      if (shouldClearCache) {
        cache.store.delTables();
        await cache.save();
      } else {
        await queryPersistence.flush();
      }
      queryClient.clear();
      await Promise.all([store.close(), cache.close()]);
    },
  };
}
