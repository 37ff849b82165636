import { isNotFoundError } from '../../api/apiError';
import { buildSpotQuery } from '../cache/sharedQueries';
import type { SpotCacheContext } from './spotCache';

/** Captures the prefix that all renditions of one photo share, and the spot id in it. */
const RENDITION_URL_PATTERN = /^(.+\/v1\/photos\/([^/]+)\/[^/]+\/[^/]+\/)[^/]+$/;

/**
 * Brings the cache up to date after the image at `url` has failed to load. An image view reports no HTTP status, so
 * this refetches the spot: a 404 removes it from every list, and responses with an obsolete URL are invalidated.
 */
export async function revalidateFailedPhoto({ api, queryClient }: SpotCacheContext, url: string): Promise<void> {
  const [, urlPrefix, spotId] = RENDITION_URL_PATTERN.exec(url) ?? [];
  if (!urlPrefix || !spotId) return;

  const isUrlObsolete = await queryClient.fetchQuery({ ...buildSpotQuery(api, spotId), staleTime: 0 }).then(
    (spot) => !spot.photos.some((photo) => photo.url.startsWith(urlPrefix)),
    (error: unknown) => isNotFoundError(error),
  );
  if (!isUrlObsolete) return;
  await queryClient.invalidateQueries({
    predicate: ({ state }) => JSON.stringify(state.data ?? null).includes(urlPrefix),
  });
}
