import { LIMITS } from '@carspotting/domain/limits';
import type { Box } from '@carspotting/domain/photoEdits';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/database';
import { acquireTransactionLock } from '../../database/locks';
import type { ApiDependencies } from '../../dependencies';
import { LimitExceededError } from '../../http/errors';
import type { ContentReader } from '../../services/photos/imageBody';
import { enqueueOriginalDeletion, getCommitDeadline, isOriginalReferenced } from '../../services/photos/mediaDeletion';
import { buildOriginalKey } from '../../services/photos/mediaKeys';
import { createOriginal } from '../../services/photos/uploadedImage';
import { lockWritableSpot } from '../../services/spots/spotClaims';
import { createInvalidUploadUrlError, type UploadTarget } from './uploadUrls';

/** Throws when `additionalByteCount` would take the unpublished uploads of `ownerId` past the quota. */
async function assertUploadQuota(db: Database, ownerId: string, additionalByteCount: number): Promise<void> {
  const { byteCount } = await db
    .selectFrom('upload')
    .select(sql<number>`coalesce(sum("byteCount"), 0)`.as('byteCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (byteCount + additionalByteCount > LIMITS.unpublishedUploadBytesPerUser) {
    const gigabyteCount = LIMITS.unpublishedUploadBytesPerUser / 1024 ** 3;
    throw new LimitExceededError(`You can have at most ${gigabyteCount} GB of photos that are not published yet.`);
  }
}

/** An upload URL outlives the session that requested it. */
async function assertActiveAccount(transaction: DatabaseTransaction, ownerId: string): Promise<void> {
  const user = await transaction
    .selectFrom('user')
    .select('id')
    .where('id', '=', ownerId)
    .where('suspendedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!user) throw createInvalidUploadUrlError();
}

async function detectCarOrNull({ carDetector, logger }: ApiDependencies, image: Buffer): Promise<Box | null> {
  try {
    return await carDetector.detectCar(image);
  } catch (error) {
    logger.warn({ err: error }, 'Car detection failed');
    return null;
  }
}

/** Stores the file of `readContent` as the original of `target`. The first file for a photo id stays; a repeat changes nothing. */
export async function storeUpload(
  dependencies: ApiDependencies,
  target: UploadTarget,
  readContent: ContentReader,
): Promise<void> {
  const { db, mediaStore, clock } = dependencies;
  const { ownerId, spotId, photoId } = target;
  if (await isOriginalReferenced(db, spotId, photoId)) return;
  await assertUploadQuota(db, ownerId, 1);

  const original = await createOriginal(readContent);
  const detectedBox = await detectCarOrNull(dependencies, original.content);

  // Removes the file when the transaction fails after writing it.
  await enqueueOriginalDeletion(db, spotId, photoId, getCommitDeadline());
  await db.transaction().execute(async (transaction) => {
    await assertActiveAccount(transaction, ownerId);
    await lockWritableSpot(transaction, spotId, ownerId);
    if (await isOriginalReferenced(transaction, spotId, photoId)) return;
    await acquireTransactionLock(transaction, `uploadQuota:${ownerId}`);
    await assertUploadQuota(transaction, ownerId, original.content.length);

    await mediaStore.writeFile(buildOriginalKey(spotId, photoId), original.content);
    await transaction
      .insertInto('upload')
      .values({
        ...target,
        byteCount: original.content.length,
        width: original.width,
        height: original.height,
        detectedBox: detectedBox && JSON.stringify(detectedBox),
        createdAt: clock.getCurrentTime(),
      })
      .execute();
  });
}
