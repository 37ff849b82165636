import { createStore, type Store } from 'tinybase/store';
import type { StorePersistence } from '../adapters/storePersistence';

/** Raise it when a cached response changes shape: content of any other version is dropped. */
const CACHE_FORMAT_VERSION = 1;

/** A store of data that the API can send again, so a failed load or save costs only a refetch and is ignored. */
export interface CacheStore {
  store: Store;
  save(): Promise<void>;
  close(): Promise<void>;
}

function ignoreError(): undefined {
  return undefined;
}

export async function openCacheStore(persistence: StorePersistence, storeName: string): Promise<CacheStore> {
  const store = createStore();
  const persister = await persistence.openPersister(store, storeName).catch(ignoreError);
  await persister?.load().catch(ignoreError);
  if (store.getValue('formatVersion') !== CACHE_FORMAT_VERSION) {
    store.delTables().setValues({ formatVersion: CACHE_FORMAT_VERSION });
  }

  return {
    store,
    save: async () => persister?.save().catch(ignoreError),
    close: async () => persister?.close().catch(ignoreError),
  };
}
