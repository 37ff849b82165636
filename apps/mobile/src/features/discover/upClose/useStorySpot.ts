import { useQueryClient } from '@tanstack/react-query';
import { isNotFoundError } from '../../../api/apiError';
import type { Spot, SpotSummary } from '../../../api/types';
import { listSpotSummaries } from '../../../services/cache/cachedObjects';
import { useSpot } from '../../../services/spots/useSpot';
import { DISCOVER_QUERY_KEY } from '../discoverQuery';

interface StorySpot {
  spot: Spot | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function hasPhotos(summary: SpotSummary): summary is Spot {
  return 'photos' in summary;
}

/** Returns the copy from a cached Up close list until the spot's own request has succeeded. */
export function useStorySpot(spotId: string): StorySpot {
  const queryClient = useQueryClient();
  const { data, error, refetch } = useSpot(spotId);

  function findListedSpot(): Spot | undefined {
    const responses = queryClient.getQueriesData({ queryKey: DISCOVER_QUERY_KEY }).map(([, response]) => response);
    return listSpotSummaries(responses)
      .filter(hasPhotos)
      .find(({ id }) => id === spotId);
  }

  return { spot: isNotFoundError(error) ? undefined : (data ?? findListedSpot()), error, refetch };
}
