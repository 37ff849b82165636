import type { Store } from 'tinybase/store';

export interface StorePersister {
  /** Replaces the store's content with the saved content, if any. Rejects when it cannot be read. */
  load(): Promise<void>;
  /** Resolves once the store's content is on disk, and rejects when the write fails. */
  save(): Promise<void>;
  close(): Promise<void>;
}

export interface StorePersistence {
  /** `storeName` holds letters, digits and `-`. */
  openPersister(store: Store, storeName: string): Promise<StorePersister>;
}
