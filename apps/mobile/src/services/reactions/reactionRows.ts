import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import type { SpotSummary } from '../../api/types';
import type { CacheStore } from '../../storage/cacheStore';
import { listSpotSummaries } from '../cache/cachedObjects';

const TABLE_ID = 'reactions';
const MAX_ROW_COUNT = 3000;

export type ReactionState = Pick<SpotSummary, 'isLiked' | 'likeCount' | 'isSaved'>;

/** One row per spot, with the newest like and save state that the API has confirmed. Cached pages are never patched. */
export interface ReactionRows {
  getRow(spotId: string): ReactionState | undefined;
  /** Stores the result of a write. Reads that started earlier cannot replace it. */
  setRow(spotId: string, state: ReactionState): void;
  subscribeToRow(spotId: string, listener: () => void): () => void;
}

/** After `fetchNextPage`, only the last page is new. */
function getFetchedData({ state }: Query): unknown {
  return state.fetchMeta?.fetchMore ? (state.data as InfiniteData<unknown>).pages.at(-1) : state.data;
}

export function createReactionRows(queryClient: QueryClient, cache: CacheStore): ReactionRows {
  const { store } = cache;
  // Sequence numbers order the starts of reads and the ends of writes.
  let lastSequence = 0;
  const fetchSequences = new WeakMap<Query, number>();
  const rowSequences = new Map<string, number>();

  function writeRow(spotId: string, { isLiked, likeCount, isSaved }: ReactionState, sequence: number): void {
    if (sequence < (rowSequences.get(spotId) ?? 0)) return;
    rowSequences.set(spotId, sequence);
    // Deleting first moves the row to the end, which is evicted last.
    store.delRow(TABLE_ID, spotId).setRow(TABLE_ID, spotId, { isLiked, likeCount, isSaved });
  }

  function writeFetchedRows(query: Query): void {
    const sequence = fetchSequences.get(query) ?? 0;
    for (const summary of listSpotSummaries(getFetchedData(query))) writeRow(summary.id, summary, sequence);
    for (const spotId of store.getRowIds(TABLE_ID).slice(0, -MAX_ROW_COUNT)) {
      store.delRow(TABLE_ID, spotId);
      rowSequences.delete(spotId);
    }
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { query, action } = event;
    if (action.type === 'fetch') fetchSequences.set(query, ++lastSequence);
    if (action.type === 'success' && !action.manual) store.transaction(() => writeFetchedRows(query));
  });

  return {
    getRow: (spotId) =>
      store.hasRow(TABLE_ID, spotId) ? (store.getRow(TABLE_ID, spotId) as ReactionState) : undefined,
    setRow(spotId, state) {
      store.transaction(() => writeRow(spotId, state, ++lastSequence));
      void cache.save();
    },
    subscribeToRow(spotId, listener) {
      const listenerId = store.addRowListener(TABLE_ID, spotId, listener);
      return () => void store.delListener(listenerId);
    },
  };
}
