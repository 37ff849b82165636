import type { PhotoReference, RenditionName } from './photoUrls';

export function buildSpotKeyPrefix(spotId: string): string {
  return `photos/${spotId}`;
}

export function buildOriginalKey(spotId: string, photoId: string): string {
  return `${buildSpotKeyPrefix(spotId)}/${photoId}.jpg`;
}

export function buildRenditionKeyPrefix({ spotId, photoId, renditionKey }: PhotoReference): string {
  return `${buildSpotKeyPrefix(spotId)}/${photoId}.${renditionKey}`;
}

export function buildRenditionFileKey(photo: PhotoReference, renditionName: RenditionName): string {
  return `${buildRenditionKeyPrefix(photo)}/${renditionName}.jpg`;
}

export function buildAvatarKeyPrefix(userId: string): string {
  return `avatars/${userId}`;
}

export function buildAvatarFileKey(userId: string, avatarKey: string): string {
  return `${buildAvatarKeyPrefix(userId)}/${avatarKey}.jpg`;
}
