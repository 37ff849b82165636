import { z } from 'zod';
import type { Database } from '../../database/database';
import { prepareQuery, type QueryParameters } from '../../database/preparedQuery';
import type { ApiDependencies } from '../../dependencies';
import { idSchema } from '../../http/schemas';
import { buildSpotVisibilityFilter } from '../visibility';
import { versionKeySchema } from './mediaDeletion';
import { buildOriginalKey, buildRenditionFileKey } from './mediaKeys';
import { RENDITION_NAMES, type PhotoReference } from './photoUrls';

export const photoParamsSchema = z.object({ spotId: idSchema, photoId: idSchema });

export const renditionParamsSchema = photoParamsSchema.extend({
  renditionKey: versionKeySchema,
  renditionName: z.enum(RENDITION_NAMES),
});

export type RenditionParams = z.infer<typeof renditionParamsSchema>;

/** Selects `photo` while its `renditionKey` is current. The caller adds an access filter on `spot` and `owner`. */
export function selectCurrentPhoto(db: Database, photo: PhotoReference | QueryParameters<PhotoReference>) {
  return db
    .selectFrom('photo')
    .innerJoin('spot', 'spot.id', 'photo.spotId')
    .innerJoin('user as owner', 'owner.id', 'spot.ownerId')
    .select('photo.id')
    .where('photo.spotId', '=', photo.spotId)
    .where('photo.id', '=', photo.photoId)
    .where('photo.renditionKey', '=', photo.renditionKey);
}

const queryVisiblePhoto = prepareQuery((db, parameters: QueryParameters<RenditionParams & { viewerId: string }>) =>
  selectCurrentPhoto(db, parameters).where(buildSpotVisibilityFilter(parameters.viewerId)),
);

/** Resolves to null unless the rendition is current and `viewerId` may see its spot. */
export async function readVisibleRendition(
  { db, mediaStore }: ApiDependencies,
  params: RenditionParams,
  viewerId: string,
): Promise<Buffer | null> {
  const [photo] = await queryVisiblePhoto(db, { ...params, viewerId });
  return photo ? mediaStore.readFile(buildRenditionFileKey(params, params.renditionName)) : null;
}

/** Resolves to null unless `viewerId` owns the published photo. */
export async function readOwnOriginal(
  { db, mediaStore }: ApiDependencies,
  { spotId, photoId }: z.infer<typeof photoParamsSchema>,
  viewerId: string,
): Promise<Buffer | null> {
  const photo = await db
    .selectFrom('photo')
    .innerJoin('spot', 'spot.id', 'photo.spotId')
    .select('photo.id')
    .where('photo.spotId', '=', spotId)
    .where('photo.id', '=', photoId)
    .where('spot.ownerId', '=', viewerId)
    .executeTakeFirst();
  return photo ? mediaStore.readFile(buildOriginalKey(spotId, photoId)) : null;
}
