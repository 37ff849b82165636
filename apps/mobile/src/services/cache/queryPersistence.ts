import type { Query, QueryCacheNotifyEvent, QueryClient, QueryKey } from '@tanstack/react-query';
import type { CacheStore } from '../../storage/cacheStore';
import { keepFirstPages } from './infiniteData';

const TABLE_ID = 'queries';
export const MAX_CACHED_CHARACTERS = 1_500_000;
export const MAX_CACHED_QUERIES = 300;

interface SavedQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

export interface QueryPersistence {
  /** Writes the pending changes now. */
  flush(): Promise<void>;
  stop(): void;
}

interface QueryPersistenceOptions {
  saveDelayMs: number;
  /** Hashes of the queries that are never evicted. They grow with the garage, so the size limit excludes them. */
  pinnedQueryHashes: string[];
}

/** Fills `queryClient` from `cache`, then keeps both within the limits by evicting the least recently used queries. */
export function persistQueries(
  queryClient: QueryClient,
  cache: CacheStore,
  { saveDelayMs, pinnedQueryHashes }: QueryPersistenceOptions,
): QueryPersistence {
  const { store } = cache;
  const queryCache = queryClient.getQueryCache();
  const changedQueryHashes = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const getJson = (queryHash: string) => String(store.getCell(TABLE_ID, queryHash, 'json') ?? '');
  const getUseTime = (query: Query) => Number(store.getCell(TABLE_ID, query.queryHash, 'usedAt') ?? 0);
  const isEvictable = (query: Query) =>
    query.getObserversCount() === 0 &&
    query.state.fetchStatus === 'idle' &&
    !pinnedQueryHashes.includes(query.queryHash);

  function restoreQueries(): void {
    for (const queryHash of store.getRowIds(TABLE_ID)) {
      const { queryKey, data, updatedAt } = JSON.parse(getJson(queryHash)) as SavedQuery;
      queryClient.setQueryData(queryKey, data, { updatedAt });
    }
    void queryClient.invalidateQueries({ refetchType: 'none' });
  }

  function writeRow(queryHash: string): void {
    const query = queryCache.get(queryHash);
    if (query?.state.data === undefined) {
      store.delRow(TABLE_ID, queryHash);
      return;
    }
    const { data, dataUpdatedAt } = query.state;
    const savedQuery: SavedQuery = { queryKey: query.queryKey, data: keepFirstPages(data), updatedAt: dataUpdatedAt };
    store.setRow(TABLE_ID, queryHash, { json: JSON.stringify(savedQuery), usedAt: Date.now() });
  }

  function evictQueries(): void {
    const queries = queryCache.getAll();
    let queryCount = queries.length;
    let characterCount = queries
      .filter((query) => !pinnedQueryHashes.includes(query.queryHash))
      .reduce((sum, query) => sum + getJson(query.queryHash).length, 0);
    for (const query of queries.filter(isEvictable).sort((first, second) => getUseTime(first) - getUseTime(second))) {
      if (queryCount <= MAX_CACHED_QUERIES && characterCount <= MAX_CACHED_CHARACTERS) return;
      queryCount -= 1;
      characterCount -= getJson(query.queryHash).length;
      queryCache.remove(query);
      store.delRow(TABLE_ID, query.queryHash);
    }
  }

  async function flushChanges(): Promise<void> {
    if (changedQueryHashes.size === 0) return;
    for (const queryHash of changedQueryHashes) writeRow(queryHash);
    evictQueries();
    changedQueryHashes.clear();
    clearTimeout(timer);
    timer = undefined;
    await cache.save();
  }

  function handleCacheEvent(event: QueryCacheNotifyEvent): void {
    const hasNewData = event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
    if (!hasNewData && !['removed', 'observerAdded', 'observerRemoved'].includes(event.type)) return;
    changedQueryHashes.add(event.query.queryHash);
    timer ??= setTimeout(flushChanges, saveDelayMs);
  }

  restoreQueries();
  const unsubscribe = queryCache.subscribe(handleCacheEvent);

  return {
    flush: flushChanges,
    stop() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
