import type { PhotoFiles } from '../../adapters/photoFiles';
import { getData } from '../../api/apiClient';
import { isConnectionError } from '../../api/apiError';
import type { PublishedSpot } from '../../api/types';
import type { QueuedSpotRecord } from '../../storage/durableRecords';
import type { DurableStore } from '../../storage/durableStore';
import { buildSpotBody } from '../drafts/draftConversion';
import type { PhotoFileCleaner } from '../drafts/photoFileCleaner';
import { sendSpotWithPhotos } from '../spots/photoUpload';
import { cacheSpot, refreshAfterOwnSpotChange, type SpotCacheContext } from '../spots/spotCache';

export interface PublisherContext extends SpotCacheContext {
  store: DurableStore;
  photoFiles: PhotoFiles;
  photoFileCleaner: PhotoFileCleaner;
}

/** Makes one attempt to publish `record`, and removes it from the queue unless it was edited meanwhile. */
export type SpotPublisher = (
  record: QueuedSpotRecord,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
) => Promise<void>;

export function createSpotPublisher(context: PublisherContext): SpotPublisher {
  const { api, store, photoFiles, queryClient } = context;
  const { queuedSpots } = store;
  const rewardedSpotIds = new Set<string>();

  function saveUploadedPhotoIds(spotId: string, uploadedPhotoIds: string[]): Promise<void> {
    return store.write(() => {
      const record = queuedSpots.getRow(spotId);
      if (record) queuedSpots.setRow(spotId, { ...record, uploadedPhotoIds });
    });
  }

  async function acknowledgePublication({ draft, revision }: QueuedSpotRecord, { reward, ...spot }: PublishedSpot) {
    const isCurrentRevision = () => queuedSpots.getRow(spot.id)?.revision === revision;
    if (!isCurrentRevision()) return;

    // The spot stays in the queue, and so on screen, until the cached garage has it.
    await cacheSpot(queryClient, spot);
    await refreshAfterOwnSpotChange(context).catch((error: unknown) => {
      if (isConnectionError(error)) throw error;
    });
    await store.write(() => {
      if (!isCurrentRevision()) return;
      queuedSpots.deleteRow(spot.id);
      if (!rewardedSpotIds.has(spot.id)) store.rewards.setRow(spot.id, { spot, reward });
      rewardedSpotIds.add(spot.id);
    });
    await context.photoFileCleaner.deleteUnusedFiles(draft.photos);
  }

  return async (record, signal, onProgress) => {
    const { draft, revision, uploadedPhotoIds } = record;
    const sendSpot = () => getData(api.POST('/v1/spots', { body: { ...buildSpotBody(draft), revision } }));
    const publishedSpot = await sendSpotWithPhotos(draft, sendSpot, {
      api,
      photoFiles,
      signal,
      onProgress,
      uploadedPhotoIds,
      onUploadedPhotoIdsChange: (photoIds) => saveUploadedPhotoIds(draft.id, photoIds),
    });
    if (!signal.aborted) await acknowledgePublication(record, publishedSpot);
  };
}
