import { openDatabaseAsync } from 'expo-sqlite';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { createStore } from 'tinybase/store';
import { nativeStorePersistence } from './nativeStorePersistence';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let sqlite;
let connection;

/** Implements expo-sqlite's connection on a real SQLite database in memory. */
function createConnection(database) {
  async function getAllAsync(sql) {
    const statement = database.prepare(sql);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }
  return {
    getAllAsync,
    getFirstAsync: async (sql) => (await getAllAsync(sql))[0] ?? null,
    execAsync: async (sql) => void database.exec(sql),
    runAsync: jest.fn(async (sql, ...parameters) => void database.run(sql, parameters)),
    closeAsync: jest.fn(),
    async withTransactionAsync(task) {
      try {
        database.run('BEGIN');
        await task();
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  };
}

async function openStore(store = createStore()) {
  const persister = await nativeStorePersistence.openPersister(store, 'queue');
  await persister.load();
  return { store, persister };
}

async function readSavedContent() {
  return (await openStore()).store.getContent();
}

function failWritesOfRow(rowId) {
  return connection.execAsync(`
    CREATE TRIGGER disk_full BEFORE INSERT ON store_row WHEN NEW.row_id = '${rowId}'
    BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);
}

beforeAll(async () => {
  sqlite = await initSqlJs();
});

beforeEach(() => {
  connection = createConnection(new sqlite.Database());
  openDatabaseAsync.mockResolvedValue(connection);
});

test('restores tables and values with their types', async () => {
  const { store, persister } = await openStore();
  store.setRow('spots', 'a', { caption: `'Citroën' "DS" 🚗`, year: 1971, isQueued: true }).setValue('version', 2);

  await persister.save();

  expect(await readSavedContent()).toEqual(store.getContent());
});

test('keeps and saves the content that a store had before its first load', async () => {
  const { persister } = await openStore(createStore().setRow('spots', 'a', { year: 1971 }));

  await persister.save();

  expect(await readSavedContent()).toEqual([{ spots: { a: { year: 1971 } } }, {}]);
});

test('does not restore deleted content', async () => {
  const { store, persister } = await openStore();
  store.setRow('spots', 'a', { year: 1971 }).setValue('version', 2);
  await persister.save();

  store.delTables().delValues();
  await persister.save();

  expect(await readSavedContent()).toEqual([{}, {}]);
});

test('writes only the rows that changed', async () => {
  const { store, persister } = await openStore();
  store.setTable('spots', { unchanged: { year: 1971 }, changed: { year: 1980 } });
  await persister.save();
  connection.runAsync.mockClear();

  store.setCell('spots', 'changed', 'year', 1981);
  await persister.save();

  const writtenParameters = connection.runAsync.mock.calls.flat();
  expect(writtenParameters).toContain('changed');
  expect(writtenParameters).not.toContain('unchanged');
});

test('rejects a failed save and writes none of its rows', async () => {
  const { store, persister } = await openStore();
  store.setRow('drafts', 'draft', { year: 1971 });
  await persister.save();
  await failWritesOfRow('queued');

  store.delRow('drafts', 'draft').setRow('spots', 'queued', { year: 1971 });

  await expect(persister.save()).rejects.toThrow('disk is full');
  expect(await readSavedContent()).toEqual([{ drafts: { draft: { year: 1971 } } }, {}]);
});

test('writes the rows of a failed save with the next save', async () => {
  const { store, persister } = await openStore();
  await failWritesOfRow('a');
  store.setRow('spots', 'a', { year: 1971 });
  await persister.save().catch(() => undefined);
  await connection.execAsync('DROP TRIGGER disk_full');

  await persister.save();

  expect(await readSavedContent()).toEqual(store.getContent());
});

test('saves a change that is made while another save is running', async () => {
  const { store, persister } = await openStore();
  store.setRow('spots', 'a', { year: 1971 });
  const firstSave = persister.save();
  await Promise.resolve();

  store.setRow('spots', 'a', { year: 1972 });
  await Promise.all([firstSave, persister.save()]);

  expect(await readSavedContent()).toEqual([{ spots: { a: { year: 1972 } } }, {}]);
});

test('finishes a pending save before it closes', async () => {
  const { store, persister } = await openStore();
  connection.closeAsync.mockImplementation(() => connection.runAsync.mockRejectedValue(new Error('Closed')));
  store.setRow('spots', 'a', { year: 1971 });

  await Promise.all([persister.save(), persister.close()]);

  expect(await readSavedContent()).toEqual(store.getContent());
});

test('rejects a load of unreadable content', async () => {
  const { store, persister } = await openStore();
  store.setRow('spots', 'a', { year: 1971 });
  await persister.save();

  await connection.execAsync(`UPDATE store_row SET cells_json = '{'`);

  await expect(persister.load()).rejects.toThrow('JSON');
});

test('replaces unreadable content with the next save', async () => {
  const { store, persister } = await openStore();
  await persister.save();
  await connection.execAsync(`INSERT INTO store_row VALUES ('spots', 'corrupt', '{')`);
  await persister.load().catch(() => undefined);

  store.setRow('spots', 'a', { year: 1971 });
  await persister.save();

  expect(await readSavedContent()).toEqual(store.getContent());
});
