import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import type { QueryClient } from '@tanstack/react-query';
import type { Garage } from '../../api/types';
import { findCachedSpotSummary } from '../../services/spots/spotCache';
import type { DisplayedSpot } from './displayedSpot';

type SpotPreview = Omit<DisplayedSpot, 'photos'>;

/** A model group of one spot describes that spot. */
function findGarageTile(garage: Garage, spotId: string): SpotPreview | undefined {
  for (const { brandId, brandName, modelGroups } of garage.brandGroups) {
    const group = modelGroups.find(({ coverSpotId, spotCount }) => coverSpotId === spotId && spotCount === 1);
    if (!group) continue;
    const { modelName, trims, rarity, thumbnailUrl, thumbHash } = group;
    const ownerId = garage.owner.id;
    return { id: spotId, ownerId, brandId, brandName, modelName, trim: trims[0], rarity, thumbnailUrl, thumbHash };
  }
  return undefined;
}

function findCachedGarageTile(queryClient: QueryClient, spotId: string): SpotPreview | undefined {
  const garages = queryClient.getQueriesData<Garage>({
    predicate: ({ queryKey }) => queryKey[0] === 'garage' && queryKey.length === 2,
  });
  return garages.map(([, garage]) => garage && findGarageTile(garage, spotId)).find(Boolean);
}

/** Returns the spot's summary from a cached list or garage, with its thumbnail as the only photo. */
export function findSpotPreview(queryClient: QueryClient, spotId: string): DisplayedSpot | undefined {
  const preview = findCachedSpotSummary(queryClient, spotId) ?? findCachedGarageTile(queryClient, spotId);
  if (!preview) return undefined;
  const { thumbnailUrl, thumbHash } = preview;
  return { ...preview, photos: [{ aspectRatio: THUMBNAIL_ASPECT_RATIO, thumbnailUrl, thumbHash }] };
}
