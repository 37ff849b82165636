import type { Store } from 'tinybase/store';
import type { StorePersistence, StorePersister } from '../storePersistence';
import { openStoreDatabase, readContent, writeChanges, type RowKey } from './storeDatabase';

function listRowKeys(store: Store): RowKey[] {
  return store.getTableIds().flatMap((tableId) => store.getRowIds(tableId).map((rowId) => ({ tableId, rowId })));
}

/**
 * Saves only the rows that changed. TinyBase's SQLite persister is not used because it rewrites the whole store as one
 * JSON row, reports a failed save as a success, and skips a save that is requested during a load.
 */
async function openPersister(store: Store, storeName: string): Promise<StorePersister> {
  const database = await openStoreDatabase(storeName);

  // False until a load or a save succeeds, and after a failed one. The next save then rewrites every row.
  let isDatabaseContentKnown = false;
  const changedRowKeys = new Map<string, RowKey>();
  const listenerId = store.addRowListener(null, null, (_store, tableId, rowId) =>
    changedRowKeys.set(JSON.stringify([tableId, rowId]), { tableId, rowId }),
  );

  // One connection holds one transaction at a time.
  let lastOperation: Promise<unknown> = Promise.resolve();
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function loadContent(): Promise<void> {
    isDatabaseContentKnown = false;
    const content = await readContent(database);
    if (!content) return;
    const [tables, values] = content;
    // `setTables` and `setValues` ignore an empty object instead of clearing the store.
    store.transaction(() => store.delTables().delValues().setTables(tables).setValues(values));
    changedRowKeys.clear();
    isDatabaseContentKnown = true;
  }

  async function saveChanges(): Promise<void> {
    const replacesAllRows = !isDatabaseContentKnown;
    const rowKeys = replacesAllRows ? listRowKeys(store) : [...changedRowKeys.values()];
    const rows = rowKeys.map(({ tableId, rowId }) => ({
      tableId,
      rowId,
      row: store.hasRow(tableId, rowId) ? store.getRow(tableId, rowId) : null,
    }));
    changedRowKeys.clear();

    isDatabaseContentKnown = false;
    await writeChanges(database, { replacesAllRows, rows, values: store.getValues() });
    isDatabaseContentKnown = true;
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
