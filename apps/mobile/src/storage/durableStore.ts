import { createStore, type Content } from 'tinybase/store';
import type { StorePersistence, StorePersister } from '../adapters/storePersistence';
import { UserFacingError } from '../api/apiError';
import { DURABLE_FORMAT_VERSION, type QueuedRequest, type QueuedSpotRecord, type RewardRecord } from './durableRecords';
import { createJsonTable, type JsonTable } from './jsonTable';
import { createSerialExecutor } from './serialExecutor';
import type { SpotDraft } from './spotDraft';

const SAVE_FAILURE_MESSAGE = 'This couldn’t be saved on your phone. Free up some space and try again.';
const LOAD_FAILURE_MESSAGE = 'Your drafts and uploads couldn’t be opened. Restart or update the app and try again.';

/** What one account must not lose. Change its tables only inside `write`. */
export interface DurableStore {
  drafts: JsonTable<SpotDraft>;
  queuedSpots: JsonTable<QueuedSpotRecord>;
  queuedRequests: JsonTable<QueuedRequest>;
  recentChoices: JsonTable<string[]>;
  rewards: JsonTable<RewardRecord>;
  /** False when the saved content could not be read, so that the tables are incomplete. */
  isLoaded(): boolean;
  /** Returns a number above every earlier one of this account. Call it inside `write`. */
  takeNextRevision(): number;
  /** Applies `change` and resolves once it is on disk. When the save fails, undoes `change` and rejects. */
  write(change: () => void): Promise<void>;
  /** Deletes every row, also from saved content that cannot be read. */
  clear(): Promise<void>;
  close(): Promise<void>;
}

/** Never rejects: after a failed load, each `write` tries to load again and saves nothing until that succeeds. */
export async function openDurableStore(persistence: StorePersistence, userId: string): Promise<DurableStore> {
  const store = createStore();
  const runSerially = createSerialExecutor();
  const storeName = `durable-${userId}`;
  let loadedPersister: StorePersister | null = null;
  let isClosed = false;

  function replaceContent(content: Content): void {
    store.transaction(() => store.delTables().delValues().setContent(content));
  }

  async function loadStore(): Promise<StorePersister> {
    let persister: StorePersister | undefined;
    try {
      persister = await persistence.openPersister(store, storeName);
      await persister.load();
      const formatVersion = store.getValue('formatVersion') ?? DURABLE_FORMAT_VERSION;
      if (formatVersion !== DURABLE_FORMAT_VERSION) throw new Error(`Unknown formatVersion=${String(formatVersion)}`);
      store.setValue('formatVersion', DURABLE_FORMAT_VERSION);
      return persister;
    } catch (cause) {
      store.delTables().delValues();
      await persister?.close();
      throw new UserFacingError(`Cannot load storeName=${storeName}`, LOAD_FAILURE_MESSAGE, { cause });
    }
  }

  async function applyAndSave(change: () => void): Promise<void> {
    if (isClosed) throw new Error(`Cannot write to the closed storeName=${storeName}`);
    loadedPersister ??= await loadStore();
    const previousContent = store.getContent();
    store.transaction(change);
    try {
      await loadedPersister.save();
    } catch (cause) {
      replaceContent(previousContent);
      throw new UserFacingError(`Cannot save storeName=${storeName}`, SAVE_FAILURE_MESSAGE, { cause });
    }
  }

  async function clearAndSave(): Promise<void> {
    loadedPersister ??= await persistence.openPersister(store, storeName);
    await applyAndSave(() => store.delTables());
  }

  loadedPersister = await loadStore().catch(() => null);

  return {
    drafts: createJsonTable(store, 'drafts'),
    queuedSpots: createJsonTable(store, 'queuedSpots'),
    queuedRequests: createJsonTable(store, 'queuedRequests'),
    recentChoices: createJsonTable(store, 'recentChoices'),
    rewards: createJsonTable(store, 'rewards'),
    isLoaded: () => loadedPersister !== null,
    takeNextRevision() {
      const revision = Number(store.getValue('lastRevision') ?? 0) + 1;
      store.setValue('lastRevision', revision);
      return revision;
    },
    write: (change) => runSerially(() => applyAndSave(change)),
    clear: () => runSerially(clearAndSave),
    close: () =>
      runSerially(async () => {
        isClosed = true;
        await loadedPersister?.close();
      }),
  };
}
