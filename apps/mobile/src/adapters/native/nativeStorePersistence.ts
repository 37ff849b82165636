import type { Store } from 'tinybase/store';
import type { StorePersistence, StorePersister } from '../storePersistence';
import { openStoreDatabase, readContent, writeChanges } from './storeDatabase';

/**
 * Saves only the rows that changed. TinyBase's SQLite persister is not used because it rewrites the whole store as one
 * JSON row, reports a failed save as a success, and skips a save that is requested during a load.
 */
async function openPersister(store: Store, storeName: string): Promise<StorePersister> {
  const database = await openStoreDatabase(storeName);

  const unsavedRowKeys = new Map<string, { tableId: string; rowId: string }>();
  function markRowUnsaved(tableId: string, rowId: string): void {
    unsavedRowKeys.set(JSON.stringify([tableId, rowId]), { tableId, rowId });
  }
  for (const tableId of store.getTableIds()) {
    store.getRowIds(tableId).forEach((rowId) => markRowUnsaved(tableId, rowId));
  }
  const listenerId = store.addRowListener(null, null, (_store, tableId, rowId) => markRowUnsaved(tableId, rowId));

  // One connection holds one transaction at a time.
  let lastOperation: Promise<unknown> = Promise.resolve();
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function loadContent(): Promise<void> {
    const content = await readContent(database);
    if (!content) return;
    const [tables, values] = content;
    // `setTables` and `setValues` ignore an empty object instead of clearing the store.
    store.transaction(() => store.delTables().delValues().setTables(tables).setValues(values));
    unsavedRowKeys.clear();
  }

  async function saveChanges(): Promise<void> {
    const rowChanges = [...unsavedRowKeys.values()].map(({ tableId, rowId }) => ({
      tableId,
      rowId,
      row: store.hasRow(tableId, rowId) ? store.getRow(tableId, rowId) : null,
    }));
    unsavedRowKeys.clear();
    try {
      await writeChanges(database, rowChanges, store.getValues());
    } catch (error) {
      rowChanges.forEach(({ tableId, rowId }) => markRowUnsaved(tableId, rowId));
      throw error;
    }
  }

  async function closeDatabase(): Promise<void> {
    store.delListener(listenerId);
    await database.closeAsync();
  }

  return {
    load: () => enqueueOperation(loadContent),
    save: () => enqueueOperation(saveChanges),
    close: () => enqueueOperation(closeDatabase),
  };
}

export const nativeStorePersistence: StorePersistence = { openPersister };
