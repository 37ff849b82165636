import type { SecureStore } from '@carspotting/mobile/src/adapters/secureStore';
import type { StorePersistence } from '@carspotting/mobile/src/adapters/storePersistence';
import { createStore, get, set } from 'idb-keyval';
import type { Content } from 'tinybase/store';
import { getScenario } from '../scenario';

const database = createStore('tinybase-stores', 'contents');

export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

/** Saves each store as one IndexedDB record. TinyBase's own IndexedDB persister resolves when a write fails. */
export const browserStorePersistence: StorePersistence = {
  openPersister: async (store, storeName) => ({
    async load() {
      const content = await get<Content>(storeName, database);
      if (content) store.setContent(content);
    },

    async save() {
      if (getScenario().isStorageFailing) {
        throw new Error(`Saving storeName=${storeName} failed because isStorageFailing=true`);
      }
      await set(storeName, store.getContent(), database);
    },

    async close() {},
  }),
};
