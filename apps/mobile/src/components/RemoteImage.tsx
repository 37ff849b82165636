import { Image, type ImageErrorEventData, type ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { useServices } from '../services/ServicesContext';
import { useAuthHeaders } from '../services/session/sessionHooks';
import { revalidateFailedPhoto } from '../services/spots/failedPhotos';
import { useLoadFailure } from '../services/useLoadFailure';

const FADE_DURATION_MS = 160;

interface RemoteImageProps extends Omit<ImageProps, 'source' | 'placeholder'> {
  /** A photo or avatar URL from the API. */
  url: string;
  thumbHash?: string;
}

/** Loads an image with the session's token, caches it on disk, and fades to it from its ThumbHash. */
export function RemoteImage({ url, thumbHash, contentFit = 'cover', onError, ...props }: RemoteImageProps) {
  const { session, connection } = useServices();
  const headers = useAuthHeaders();
  const { retryCount, reportFailure } = useLoadFailure(url);
  const source = useMemo(() => ({ uri: url, headers }), [url, headers]);
  const placeholder = useMemo(() => (thumbHash ? { thumbhash: thumbHash } : undefined), [thumbHash]);

  function handleError(event: ImageErrorEventData): void {
    reportFailure();
    onError?.(event);
    const { account } = session.getValue();
    if (account && connection.isHealthy.getValue()) void revalidateFailedPhoto(account, url);
  }

  return (
    <Image
      key={retryCount}
      accessibilityLabel=""
      source={source}
      placeholder={placeholder}
      placeholderContentFit="cover"
      contentFit={contentFit}
      cachePolicy="memory-disk"
      recyclingKey={url}
      transition={FADE_DURATION_MS}
      onError={handleError}
      {...props}
    />
  );
}
