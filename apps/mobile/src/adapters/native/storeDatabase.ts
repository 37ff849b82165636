import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Content, Row, Tables, Values } from 'tinybase/store';

const SCHEMA_SQL = `
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS store_row (
    table_id TEXT NOT NULL,
    row_id TEXT NOT NULL,
    cells_json TEXT NOT NULL,
    PRIMARY KEY (table_id, row_id)
  );
  CREATE TABLE IF NOT EXISTS store_values (id INTEGER PRIMARY KEY, values_json TEXT NOT NULL);
`;
const UPSERT_ROW_SQL = `
  INSERT INTO store_row (table_id, row_id, cells_json) VALUES (?, ?, ?)
  ON CONFLICT (table_id, row_id) DO UPDATE SET cells_json = excluded.cells_json
`;

export interface RowKey {
  tableId: string;
  rowId: string;
}

export interface StoreChanges {
  replacesAllRows: boolean;
  /** A null `row` is deleted. */
  rows: (RowKey & { row: Row | null })[];
  values: Values;
}

export async function openStoreDatabase(storeName: string): Promise<SQLiteDatabase> {
  // A shared connection would nest the transactions of a persister that is closing and of its successor.
  const database = await openDatabaseAsync(`${storeName}.db`, { useNewConnection: true });
  await database.execAsync(SCHEMA_SQL);
  return database;
}

/** Resolves to null when nothing has been written yet. */
export async function readContent(database: SQLiteDatabase): Promise<Content | null> {
  const savedValues = await database.getFirstAsync<{ values_json: string }>('SELECT values_json FROM store_values');
  if (!savedValues) return null;

  const savedRows = await database.getAllAsync<{ table_id: string; row_id: string; cells_json: string }>(
    'SELECT table_id, row_id, cells_json FROM store_row ORDER BY rowid',
  );
  const tables: Tables = {};
  for (const savedRow of savedRows) {
    const table = (tables[savedRow.table_id] ??= {});
    table[savedRow.row_id] = JSON.parse(savedRow.cells_json);
  }
  return [tables, JSON.parse(savedValues.values_json)];
}

/** Writes everything or nothing. */
export function writeChanges(database: SQLiteDatabase, { replacesAllRows, rows, values }: StoreChanges): Promise<void> {
  return database.withTransactionAsync(async () => {
    if (replacesAllRows) await database.runAsync('DELETE FROM store_row');
    for (const { tableId, rowId, row } of rows) {
      if (row) await database.runAsync(UPSERT_ROW_SQL, tableId, rowId, JSON.stringify(row));
      else await database.runAsync('DELETE FROM store_row WHERE table_id = ? AND row_id = ?', tableId, rowId);
    }
    await database.runAsync('REPLACE INTO store_values (id, values_json) VALUES (1, ?)', JSON.stringify(values));
  });
}
