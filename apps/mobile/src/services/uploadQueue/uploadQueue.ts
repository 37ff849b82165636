import { format } from 'date-fns/format';
import type { QueuedRequest } from '../../storage/durableRecords';
import type { SpotDraft } from '../../storage/spotDraft';
import { removeSpotsFromCache } from '../cache/cacheRemoval';
import { validateDraft } from '../drafts/draftConversion';
import type { RequestQueue } from '../requestQueue';
import { refreshAfterOwnSpotChange } from '../spots/spotCache';
import type { Timing } from '../timing';
import { createSpotPublisher, type PublisherContext } from './spotPublisher';
import { createUploadWorker, type UploadWorker } from './uploadWorker';

const DELETE_KEY_PREFIX = 'deleteSpot:';
const NO_FAILURE = { failureCount: 0, isFailed: false, errorMessage: null };

/** Each write resolves once it is on disk, and rejects when it cannot be saved. */
export interface UploadQueue extends Pick<UploadWorker, 'activeUpload' | 'drain' | 'stop'> {
  /**
   * Replaces the saved draft with a queued spot. For an id that is or was queued, it queues an edit. Rejects a draft
   * in which `validateDraft` finds an error.
   */
  enqueueSpot(draft: SpotDraft): Promise<void>;
  retrySpot(spotId: string): Promise<void>;
  /** Removes the spot from the phone and queues its deletion, since the API may have received it. */
  discardSpot(spotId: string): Promise<void>;
}

interface UploadQueueOptions extends PublisherContext {
  requestQueue: RequestQueue;
  canSend: () => boolean;
  timing: Timing;
}

function buildDeleteRequest(spotId: string): QueuedRequest {
  return { key: `${DELETE_KEY_PREFIX}${spotId}`, method: 'DELETE', path: `/v1/spots/${spotId}` };
}

export function createUploadQueue(options: UploadQueueOptions): UploadQueue {
  const { store, requestQueue, photoFileCleaner } = options;
  const { drafts, queuedSpots } = store;
  const worker = createUploadWorker({ ...options, publishSpot: createSpotPublisher(options) });

  const listStoredPhotos = (spotId: string) =>
    [drafts.getRow(spotId), queuedSpots.getRow(spotId)?.draft].flatMap((draft) => draft?.photos ?? []);

  function startUpload(spotId: string): void {
    worker.clearBackoff(spotId);
    void worker.drain();
  }

  async function enqueueSpot(draft: SpotDraft): Promise<void> {
    const invalidFields = Object.keys(validateDraft(draft));
    if (invalidFields.length > 0) throw new Error(`spotId=${draft.id} has invalidFields=${invalidFields.join()}`);
    const previousPhotos = listStoredPhotos(draft.id);
    await store.write(() => {
      const previousRecord = queuedSpots.getRow(draft.id);
      const savedAt = draft.savedAt ?? previousRecord?.draft.savedAt ?? format(new Date(), "yyyy-MM-dd'T'HH:mm:ss");
      // Only this queue sets `savedAt`, so a draft that has it and is not queued has left by being published.
      const isPublished = previousRecord ? previousRecord.isPublished : draft.savedAt !== undefined;
      drafts.deleteRow(draft.id);
      queuedSpots.setRow(draft.id, {
        ...NO_FAILURE,
        draft: { ...draft, savedAt },
        isPublished,
        revision: store.takeNextRevision(),
        uploadedPhotoIds: previousRecord?.uploadedPhotoIds ?? [],
      });
    });
    // The running attempt would publish content, such as a location, that this edit may have removed.
    worker.abortUpload(draft.id);
    startUpload(draft.id);
    await photoFileCleaner.deleteUnusedFiles(previousPhotos);
  }

  async function retrySpot(spotId: string): Promise<void> {
    await store.write(() => {
      const record = queuedSpots.getRow(spotId);
      if (record) queuedSpots.setRow(spotId, { ...record, ...NO_FAILURE });
    });
    startUpload(spotId);
  }

  async function discardSpot(spotId: string): Promise<void> {
    const photos = listStoredPhotos(spotId);
    const deleteRequest = buildDeleteRequest(spotId);
    await store.write(() => {
      drafts.deleteRow(spotId);
      queuedSpots.deleteRow(spotId);
      store.queuedRequests.setRow(deleteRequest.key, deleteRequest);
    });
    worker.abortUpload(spotId);
    removeSpotsFromCache(options.queryClient, [spotId]);
    void requestQueue.drain();
    await photoFileCleaner.deleteUnusedFiles(photos);
  }

  requestQueue.subscribeToSettlements(({ key }) => {
    if (key.startsWith(DELETE_KEY_PREFIX)) refreshAfterOwnSpotChange(options).catch(() => undefined);
  });

  const { activeUpload, drain, stop } = worker;
  return { activeUpload, drain, stop, enqueueSpot, retrySpot, discardSpot };
}
