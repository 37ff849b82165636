import type { QueuedSpotRecord } from '../../storage/durableRecords';
import type { DurableStore } from '../../storage/durableStore';
import { createObservable, type Observable } from '../../storage/observable';
import { createQueueRunner, type QueueRunner } from '../queueRunner';
import type { Timing } from '../timing';
import type { SpotPublisher } from './spotPublisher';
import { classifyUploadFailure } from './uploadFailure';

export interface ActiveUpload {
  spotId: string;
  /** From 0 to 1, over all photos of the spot. */
  progress: number;
}

/** Publishes the queued spots one at a time, in order. A spot that fails does not hold up the later ones. */
export interface UploadWorker extends QueueRunner {
  activeUpload: Observable<ActiveUpload | null>;
  abortUpload(spotId: string): void;
  clearBackoff(spotId: string): void;
}

interface UploadWorkerOptions {
  store: DurableStore;
  publishSpot: SpotPublisher;
  canSend: () => boolean;
  timing: Timing;
}

export function createUploadWorker({ store, publishSpot, canSend, timing }: UploadWorkerOptions): UploadWorker {
  const { queuedSpots } = store;
  const activeUpload = createObservable<ActiveUpload | null>(null);
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let activeAttempt: { spotId: string; controller: AbortController } | null = null;

  const isDue = (record: QueuedSpotRecord) => !record.isFailed && !backoffTimers.has(record.draft.id);

  function clearBackoff(spotId: string): void {
    clearTimeout(backoffTimers.get(spotId));
    backoffTimers.delete(spotId);
  }

  function startBackoff(spotId: string, backoffMs: number): void {
    const timer = setTimeout(() => {
      backoffTimers.delete(spotId);
      void runner.drain();
    }, backoffMs);
    backoffTimers.set(spotId, timer);
  }

  async function recordFailure({ draft, revision, failureCount, errorMessage }: QueuedSpotRecord, error: unknown) {
    const { changes, backoffMs } = classifyUploadFailure(error, failureCount, timing);
    if (changes.failureCount !== failureCount || changes.errorMessage !== errorMessage) {
      await store.write(() => {
        const record = queuedSpots.getRow(draft.id);
        if (record?.revision === revision) queuedSpots.setRow(draft.id, { ...record, ...changes });
      });
    }
    if (backoffMs > 0 && canSend()) startBackoff(draft.id, backoffMs);
  }

  async function attemptUpload(record: QueuedSpotRecord): Promise<void> {
    const spotId = record.draft.id;
    const controller = new AbortController();
    activeAttempt = { spotId, controller };
    try {
      await publishSpot(record, controller.signal, (progress) => {
        if (activeAttempt?.controller === controller) activeUpload.setValue({ spotId, progress });
      });
    } catch (error) {
      if (!controller.signal.aborted) await recordFailure(record, error);
    } finally {
      activeAttempt = null;
      activeUpload.setValue(null);
    }
  }

  async function runPass(): Promise<number | null> {
    for (const { draft } of queuedSpots.getValue()) {
      if (!canSend()) return null;
      const record = queuedSpots.getRow(draft.id);
      if (record && isDue(record)) await attemptUpload(record);
    }
    return queuedSpots.getValue().some(isDue) ? timing.queueIntervalMs : null;
  }

  const runner = createQueueRunner(runPass, timing.queueIntervalMs);

  return {
    activeUpload,
    clearBackoff,
    drain: runner.drain,
    abortUpload(spotId) {
      if (activeAttempt?.spotId === spotId) activeAttempt.controller.abort();
    },
    stop() {
      runner.stop();
      activeAttempt?.controller.abort();
      for (const spotId of [...backoffTimers.keys()]) clearBackoff(spotId);
    },
  };
}
