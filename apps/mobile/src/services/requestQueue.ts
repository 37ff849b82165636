import { isConnectionError, isPermanentRefusal } from '../api/apiError';
import type { QueuedRequest } from '../storage/durableRecords';
import type { DurableStore } from '../storage/durableStore';
import { createQueueRunner, type QueueRunner } from './queueRunner';

/** Called just before `request` leaves the queue. `isAccepted` is false after a 4xx such as 404. */
export type SettlementListener = (request: QueuedRequest, isAccepted: boolean) => void;

/** Sends idempotent requests until the API accepts or permanently refuses each. */
export interface RequestQueue extends QueueRunner {
  /** Resolves once `request` is on disk, and rejects when it cannot be saved. */
  enqueueRequest(request: QueuedRequest): Promise<void>;
  /** Returns the unsubscribe function. */
  subscribeToSettlements(listener: SettlementListener): () => void;
}

interface RequestQueueOptions {
  store: DurableStore;
  sendRequest: (request: QueuedRequest) => Promise<unknown>;
  canSend: () => boolean;
  intervalMs: number;
}

export function createRequestQueue({ store, sendRequest, canSend, intervalMs }: RequestQueueOptions): RequestQueue {
  const { queuedRequests } = store;
  const listeners = new Set<SettlementListener>();

  function settleRequest(request: QueuedRequest, isAccepted: boolean): Promise<void> {
    for (const listener of listeners) listener(request, isAccepted);
    return store.write(() => {
      const isReplaced = queuedRequests.getRow(request.key) !== request;
      if (!isReplaced) queuedRequests.deleteRow(request.key);
    });
  }

  async function runPass(): Promise<number | null> {
    for (const { key } of queuedRequests.getValue()) {
      if (!canSend()) return null;
      const request = queuedRequests.getRow(key);
      if (!request) continue;
      try {
        await sendRequest(request);
        await settleRequest(request, true);
      } catch (error) {
        if (isConnectionError(error)) break;
        if (isPermanentRefusal(error)) await settleRequest(request, false);
      }
    }
    return queuedRequests.getValue().length > 0 ? intervalMs : null;
  }

  const runner = createQueueRunner(runPass, intervalMs);

  return {
    ...runner,
    async enqueueRequest(request) {
      await store.write(() => queuedRequests.setRow(request.key, request));
      void runner.drain();
    },
    subscribeToSettlements(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
