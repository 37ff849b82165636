import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import { DAY_MS } from '../../services/durations';
import { enqueueOriginalDeletion } from '../../services/photos/mediaDeletion';

const UPLOAD_RETENTION_MS = DAY_MS;

/** Deletes the uploads that no spot has published in time. The phone sends such a photo again when it needs it. */
export async function deleteAbandonedUploads({ db, clock }: ApiDependencies): Promise<void> {
  const cutoffTime = new Date(clock.getCurrentTime().getTime() - UPLOAD_RETENTION_MS);
  await runTransaction(db, async (transaction) => {
    const uploads = await transaction
      .deleteFrom('upload')
      .where('createdAt', '<', cutoffTime)
      .returning(['spotId', 'photoId'])
      .execute();
    for (const { spotId, photoId } of uploads) await enqueueOriginalDeletion(transaction, spotId, photoId);
  });
}
