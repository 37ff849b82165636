// A moderator reads an image only when a report's snapshot names it, and only while that report is open or the
// removal or suspension that followed it is in force.
import { sql, type SqlBool } from 'kysely';
import type { ApiDependencies } from '../../dependencies';
import { buildAvatarFileKey, buildRenditionFileKey } from '../../services/photos/mediaKeys';
import { selectCurrentPhoto, type RenditionParams } from '../../services/photos/photoFiles';
import type { PhotoReference, RenditionName } from '../../services/photos/photoUrls';

export function buildReportedPhotoUrl(publicUrl: string, photo: PhotoReference, renditionName: RenditionName): string {
  return `${publicUrl}/v1/moderation/photos/${photo.spotId}/${photo.photoId}/${photo.renditionKey}/${renditionName}.jpg`;
}

export function buildReportedAvatarUrl(publicUrl: string, userId: string, avatarKey: string): string {
  return `${publicUrl}/v1/moderation/avatars/${userId}/${avatarKey}.jpg`;
}

export async function readReportedPhoto(
  { db, mediaStore }: ApiDependencies,
  params: RenditionParams,
): Promise<Buffer | null> {
  const snapshotPart = { photos: [{ photoId: params.photoId, renditionKey: params.renditionKey }] };
  const isReported = sql<SqlBool>`owner."deletedAt" is null and exists (
    select from report
    where report."targetId" = spot.id and report.snapshot @> ${JSON.stringify(snapshotPart)}::jsonb
      and (report.status = 'open' or (report.status = 'actioned' and spot."removedAt" is not null))
  )`;
  const photo = await selectCurrentPhoto(db, params).where(isReported).executeTakeFirst();
  return photo ? mediaStore.readFile(buildRenditionFileKey(params, params.renditionName)) : null;
}

export async function readReportedAvatar(
  { db, mediaStore }: ApiDependencies,
  { userId, avatarKey }: { userId: string; avatarKey: string },
): Promise<Buffer | null> {
  const report = await db
    .selectFrom('report')
    .innerJoin('user', 'user.id', 'report.targetId')
    .select('report.id')
    .where('user.id', '=', userId)
    .where('user.avatarKey', '=', avatarKey)
    .where('user.deletedAt', 'is', null)
    .where(sql<SqlBool>`report.snapshot ->> 'avatarKey' = ${avatarKey}`)
    .where(sql<SqlBool>`(report.status = 'open' or (report.status = 'actioned' and "user"."suspendedAt" is not null))`)
    .executeTakeFirst();
  return report ? mediaStore.readFile(buildAvatarFileKey(userId, avatarKey)) : null;
}
