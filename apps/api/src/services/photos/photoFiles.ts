import type { Expression, SqlBool } from 'kysely';
import { z } from 'zod';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import type { ApiDependencies } from '../../dependencies';
import { idSchema } from '../../http/schemas';
import { versionKeySchema } from './mediaDeletion';
import { buildOriginalKey, buildRenditionFileKey } from './mediaKeys';
import { RENDITION_NAMES } from './photoUrls';

export const photoParamsSchema = z.object({ spotId: idSchema, photoId: idSchema });

export const renditionParamsSchema = photoParamsSchema.extend({
  renditionKey: versionKeySchema,
  renditionName: z.enum(RENDITION_NAMES),
});

/**
 * Reads a current rendition of a spot that matches `accessFilter`, which can refer to `photo`, `spot` and `owner`.
 * Resolves to null otherwise.
 */
export async function readRendition(
  { db, mediaStore }: ApiDependencies,
  params: z.infer<typeof renditionParamsSchema>,
  accessFilter: Expression<SqlBool>,
): Promise<Buffer | null> {
  const photo = await db
    .selectFrom('photo')
    .innerJoin('spot', 'spot.id', 'photo.spotId')
    .innerJoin('user as owner', 'owner.id', 'spot.ownerId')
    .select('photo.id')
    .where('photo.spotId', '=', params.spotId)
    .where('photo.id', '=', params.photoId)
    .where('photo.renditionKey', '=', params.renditionKey)
    .where(accessFilter)
    .modifyEnd(PREPARED_STATEMENT)
    .executeTakeFirst();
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
