import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Spot } from '../../api/types';
import { buildSpotQuery } from '../cache/sharedQueries';
import { useApi } from '../ServicesContext';
import { useQueuedSpot } from '../uploadQueue/useQueuedSpots';

/** Sends no request while the spot is in the upload queue, which stores the published spot here. */
export function useSpot(spotId: string, { enabled = true } = {}): UseQueryResult<Spot> {
  const isQueued = useQueuedSpot(spotId) !== undefined;
  return useQuery({ ...buildSpotQuery(useApi(), spotId), enabled: enabled && !isQueued });
}
