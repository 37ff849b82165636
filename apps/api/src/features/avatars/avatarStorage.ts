import { calculateCoverBox } from '@carspotting/domain/thumbnailFrame';
import type { Box } from '@carspotting/domain/photoEdits';
import { runTransaction, type Database, type DatabaseTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import { AccountSuspendedError, UnauthenticatedError } from '../../http/errors';
import type { ContentReader } from '../../services/photos/imageBody';
import { convertToRegion } from '../../services/photos/imageProcessing';
import {
  cancelMediaDeletion,
  createVersionKey,
  enqueueMediaDeletion,
  scheduleMediaDeletion,
} from '../../services/photos/mediaDeletion';
import { buildAvatarFileKey } from '../../services/photos/mediaKeys';
import { convertUploadedImage } from '../../services/photos/uploadedImage';
import { buildUserVisibilityFilter } from '../../services/visibility';

const AVATAR_EDGE = 384;

/** Throws for a suspended or deleted account. Locks the row when `db` is a transaction. */
async function getActiveUser(db: Database, userId: string): Promise<{ avatarKey: string | null }> {
  const user = await db
    .selectFrom('user')
    .select(['avatarKey', 'suspendedAt'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw new UnauthenticatedError();
  if (user.suspendedAt) throw new AccountSuspendedError();
  return user;
}

/** Sets the user's `avatarKey` and enqueues the deletion of the previous file. */
async function replaceAvatarKey(
  transaction: DatabaseTransaction,
  userId: string,
  avatarKey: string | null,
): Promise<void> {
  const user = await getActiveUser(transaction, userId);
  await transaction.updateTable('user').set({ avatarKey }).where('id', '=', userId).execute();
  if (user.avatarKey) await enqueueMediaDeletion(transaction, buildAvatarFileKey(userId, user.avatarKey));
}

/** Stores the central square of `crop` in the file of `readContent`, and resolves to the new `avatarKey`. */
export async function saveAvatar(
  { db, mediaStore }: ApiDependencies,
  userId: string,
  readContent: ContentReader,
  crop: Box | null,
): Promise<string> {
  await getActiveUser(db, userId);
  const avatar = await convertUploadedImage(readContent, (image, photoSize) =>
    image
      .extract(convertToRegion(calculateCoverBox({ photoSize, crop, focusBox: null }, 1), photoSize))
      .resize(AVATAR_EDGE, AVATAR_EDGE)
      .jpeg({ quality: 80 }),
  );

  const avatarKey = createVersionKey();
  const fileKey = buildAvatarFileKey(userId, avatarKey);
  await scheduleMediaDeletion(db, fileKey);
  await mediaStore.writeFile(fileKey, avatar.content);
  await runTransaction(db, async (transaction) => {
    if (!(await cancelMediaDeletion(transaction, fileKey))) throw new Error('The avatar expired before its commit');
    await replaceAvatarKey(transaction, userId, avatarKey);
  });
  return avatarKey;
}

export async function deleteAvatar({ db }: ApiDependencies, userId: string): Promise<void> {
  await runTransaction(db, (transaction) => replaceAvatarKey(transaction, userId, null));
}

/** Resolves to null unless `avatarKey` is the current avatar of a user whom `viewerId` may see. */
export async function readAvatar(
  { db, mediaStore }: ApiDependencies,
  viewerId: string,
  { userId, avatarKey }: { userId: string; avatarKey: string },
): Promise<Buffer | null> {
  const user = await db
    .selectFrom('user')
    .select('id')
    .where('id', '=', userId)
    .where('avatarKey', '=', avatarKey)
    .where(buildUserVisibilityFilter(viewerId))
    .executeTakeFirst();
  return user ? mediaStore.readFile(buildAvatarFileKey(userId, avatarKey)) : null;
}
