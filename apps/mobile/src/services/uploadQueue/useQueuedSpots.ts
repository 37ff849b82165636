import { useMemo, useSyncExternalStore } from 'react';
import type { QueuedSpotRecord } from '../../storage/durableRecords';
import type { SpotDraft } from '../../storage/spotDraft';
import { useAccount } from '../ServicesContext';
import { useObservable } from '../useObservable';
import type { ActiveUpload } from './uploadWorker';

export interface QueuedSpot {
  draft: SpotDraft;
  /** True for an edit of a spot that others can already see. */
  isPublished: boolean;
  status: 'waiting' | 'uploading' | 'failed';
  /** From 0 to 1, over all photos. */
  progress: number;
  /** Why the spot has failed, or which limit it is waiting for. */
  errorMessage: string | null;
}

function describeQueuedSpot(record: QueuedSpotRecord, activeUpload: ActiveUpload | null): QueuedSpot {
  const { draft, uploadedPhotoIds, isFailed, errorMessage, isPublished = false } = record;
  if (!isFailed && activeUpload?.spotId === draft.id) {
    return { draft, isPublished, status: 'uploading', progress: activeUpload.progress, errorMessage };
  }
  const uploadedCount = draft.photos.filter(({ id }) => uploadedPhotoIds.includes(id)).length;
  return {
    draft,
    isPublished,
    status: isFailed ? 'failed' : 'waiting',
    progress: uploadedCount / draft.photos.length,
    errorMessage,
  };
}

/** Returns the queued spots, the newest first. */
export function useQueuedSpots(): QueuedSpot[] {
  const { store, uploadQueue } = useAccount();
  const records = useObservable(store.queuedSpots);
  const activeUpload = useObservable(uploadQueue.activeUpload);
  return useMemo(
    () => records.map((record) => describeQueuedSpot(record, activeUpload)).reverse(),
    [records, activeUpload],
  );
}

/** Returns undefined for a spot that is not in the queue. Other spots' progress causes no render. */
export function useQueuedSpot(spotId: string): QueuedSpot | undefined {
  const { store, uploadQueue } = useAccount();
  const record = useSyncExternalStore(store.queuedSpots.subscribe, () => store.queuedSpots.getRow(spotId));
  const activeUpload = useSyncExternalStore(uploadQueue.activeUpload.subscribe, () => {
    const upload = uploadQueue.activeUpload.getValue();
    return upload?.spotId === spotId ? upload : null;
  });
  return useMemo(() => record && describeQueuedSpot(record, activeUpload), [record, activeUpload]);
}
