import type { Insertable } from 'kysely';
import type { DatabaseTransaction } from '../../database/database';
import type { PhotoTable } from '../../database/tables/spotTables';
import { ApiError } from '../../http/errors';
import { cancelMediaDeletion, enqueueMediaDeletion, enqueueOriginalDeletion } from './mediaDeletion';
import { buildRenditionKeyPrefix, buildSpotKeyPrefix } from './mediaKeys';
import { createPhotosMissingError, type PreparedPhoto } from './photoPreparation';

interface StoredPhoto {
  id: string;
  renditionKey: string;
}

function buildPhotoKeyPrefix(spotId: string, { id, renditionKey }: StoredPhoto): string {
  return buildRenditionKeyPrefix({ spotId, photoId: id, renditionKey });
}

function buildPhotoRow(preparedPhoto: PreparedPhoto, sortIndex: number): Insertable<PhotoTable> {
  const { hasNewRenditions, ...photo } = preparedPhoto;
  return {
    ...photo,
    sortIndex,
    crop: photo.crop && JSON.stringify(photo.crop),
    focusBox: photo.focusBox && JSON.stringify(photo.focusBox),
    detectedBox: photo.detectedBox && JSON.stringify(photo.detectedBox),
    plateMasks: JSON.stringify(photo.plateMasks),
  };
}

/** Keeps the files of `photo`. Throws when a simultaneous edit or the cleanup has already released them. */
async function retainRenditions(
  transaction: DatabaseTransaction,
  photo: PreparedPhoto,
  previousPhotos: StoredPhoto[],
): Promise<void> {
  const isRetained = photo.hasNewRenditions
    ? await cancelMediaDeletion(transaction, buildPhotoKeyPrefix(photo.spotId, photo))
    : previousPhotos.some(({ renditionKey }) => renditionKey === photo.renditionKey);
  if (!isRetained) throw new ApiError(409, 'edit_conflict', 'The photos changed while saving. Please try again.');
}

/**
 * Makes `preparedPhotos` the spot's photos, in that order, and enqueues the deletion of the files that it no longer
 * has. `transaction` must hold the spot's claim lock, and the spot row must exist.
 */
export async function replaceSpotPhotos(
  transaction: DatabaseTransaction,
  spotId: string,
  preparedPhotos: PreparedPhoto[],
): Promise<void> {
  const photoIds = preparedPhotos.map(({ id }) => id);
  const previousPhotos = await transaction
    .deleteFrom('photo')
    .where('spotId', '=', spotId)
    .returning(['id', 'renditionKey'])
    .execute();
  const consumedUploads = await transaction
    .deleteFrom('upload')
    .where('spotId', '=', spotId)
    .where('photoId', 'in', photoIds)
    .returning('photoId as id')
    .execute();

  const availableIds = new Set([...previousPhotos, ...consumedUploads].map(({ id }) => id));
  const missingPhotoIds = photoIds.filter((id) => !availableIds.has(id));
  if (missingPhotoIds.length > 0) throw createPhotosMissingError(missingPhotoIds);

  for (const photo of preparedPhotos) await retainRenditions(transaction, photo, previousPhotos);
  await transaction.insertInto('photo').values(preparedPhotos.map(buildPhotoRow)).execute();

  for (const previousPhoto of previousPhotos) {
    const photo = preparedPhotos.find(({ id }) => id === previousPhoto.id);
    if (!photo) await enqueueOriginalDeletion(transaction, spotId, previousPhoto.id);
    if (photo?.renditionKey !== previousPhoto.renditionKey) {
      await enqueueMediaDeletion(transaction, buildPhotoKeyPrefix(spotId, previousPhoto));
    }
  }
}

/** Deletes the spot's uploads and, by a job, all its files. `transaction` must also mark its claim as deleted. */
export async function enqueueSpotFileDeletion(transaction: DatabaseTransaction, spotId: string): Promise<void> {
  await transaction.deleteFrom('upload').where('spotId', '=', spotId).execute();
  await enqueueMediaDeletion(transaction, buildSpotKeyPrefix(spotId));
}
