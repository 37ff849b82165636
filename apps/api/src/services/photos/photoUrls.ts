export const RENDITION_NAMES = ['full', 'thumbnail', 'pin'] as const;
export type RenditionName = (typeof RENDITION_NAMES)[number];

export interface PhotoReference {
  spotId: string;
  photoId: string;
  renditionKey: string;
}

export function buildRenditionUrl(publicUrl: string, photo: PhotoReference, renditionName: RenditionName): string {
  return `${publicUrl}/v1/photos/${photo.spotId}/${photo.photoId}/${photo.renditionKey}/${renditionName}.jpg`;
}

export function buildOriginalUrl(publicUrl: string, spotId: string, photoId: string): string {
  return `${publicUrl}/v1/photos/${spotId}/${photoId}/original.jpg`;
}

export function buildAvatarUrl(publicUrl: string, userId: string, avatarKey: string | null): string | null {
  return avatarKey === null ? null : `${publicUrl}/v1/avatars/${userId}/${avatarKey}.jpg`;
}
