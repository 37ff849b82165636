import type { CacheStore } from '../../storage/cacheStore';
import type { DurableStore } from '../../storage/durableStore';
import { createObservable, type Observable } from '../../storage/observable';
import type { RequestQueue } from '../requestQueue';

const TABLE_ID = 'readMarks';
const READ_KEY_PREFIX = 'read:';
const MAX_ROW_COUNT = 1000;

/** Its value is the ids of the spots marked read on this phone, which a cached response can still list as unread. */
export interface ReadMarks extends Observable<ReadonlySet<string>> {
  /** Queues the read mark or its removal. Rejects when that cannot be saved. */
  setRead(spotId: string, isRead: boolean): Promise<void>;
}

function parseSpotId(requestKey: string): string | null {
  return requestKey.startsWith(READ_KEY_PREFIX) ? requestKey.slice(READ_KEY_PREFIX.length) : null;
}

export function createReadMarks(cache: CacheStore, { queuedRequests }: DurableStore, queue: RequestQueue): ReadMarks {
  const { store } = cache;

  function collectReadSpotIds(): ReadonlySet<string> {
    const spotIds = new Set(store.getRowIds(TABLE_ID));
    for (const { key, method } of queuedRequests.getValue()) {
      const spotId = parseSpotId(key);
      if (spotId && method === 'PUT') spotIds.add(spotId);
      if (spotId && method === 'DELETE') spotIds.delete(spotId);
    }
    return spotIds;
  }

  const readSpotIds = createObservable(collectReadSpotIds());

  queuedRequests.subscribe(() => {
    const previousIds = readSpotIds.getValue();
    const currentIds = collectReadSpotIds();
    const isUnchanged = currentIds.size === previousIds.size && [...currentIds].every((id) => previousIds.has(id));
    if (!isUnchanged) readSpotIds.setValue(currentIds);
  });

  // A refused mark is stored too: its spot is invisible, and must not return to the stack.
  queue.subscribeToSettlements(({ key, method }) => {
    const spotId = parseSpotId(key);
    if (!spotId) return;
    if (method === 'PUT') store.setRow(TABLE_ID, spotId, { isRead: true });
    else store.delRow(TABLE_ID, spotId);
    for (const oldSpotId of store.getRowIds(TABLE_ID).slice(0, -MAX_ROW_COUNT)) store.delRow(TABLE_ID, oldSpotId);
    void cache.save();
  });

  return {
    getValue: readSpotIds.getValue,
    subscribe: readSpotIds.subscribe,
    setRead: (spotId, isRead) =>
      queue.enqueueRequest({
        key: `${READ_KEY_PREFIX}${spotId}`,
        method: isRead ? 'PUT' : 'DELETE',
        path: `/v1/spots/${spotId}/read`,
      }),
  };
}
