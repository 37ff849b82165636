import type { SecureStore } from '../../src/adapters/secureStore';
import type { StorePersistence } from '../../src/adapters/storePersistence';

export function createFakeSecureStore() {
  const items = new Map<string, string>();
  const secureStore: SecureStore = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
  return { ...secureStore, items };
}

/** Only saved content reaches the next persister, as after a restart. */
export function createFakeStorePersistence() {
  const savedJsonByStoreName = new Map<string, string>();
  const failures = { load: false, save: false };

  const persistence: StorePersistence = {
    openPersister: async (store, storeName) => ({
      async load() {
        if (failures.load) throw new Error(`Cannot read storeName=${storeName}`);
        if (savedJsonByStoreName.has(storeName)) store.setJson(savedJsonByStoreName.get(storeName));
      },
      async save() {
        if (failures.save) throw new Error(`Cannot write storeName=${storeName}`);
        savedJsonByStoreName.set(storeName, store.getJson());
      },
      close: async () => {},
    }),
  };
  return { ...persistence, savedJsonByStoreName, failures };
}
