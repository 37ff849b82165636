import { spotFieldSchemas } from '@carspotting/domain/spotFields';
import { useQuery } from '@tanstack/react-query';
import { getData } from '../../api/apiClient';
import type { Page, SpotSummary } from '../../api/types';
import { useApi } from '../ServicesContext';

/** Returns the first page of the viewer's spots with `plateText` that precede `spotId`. A failure leaves it undefined. */
export function useEarlierSpots(spotId: string, plateText: string): Page<SpotSummary> | undefined {
  const api = useApi();
  const plate = spotFieldSchemas.plate.safeParse(plateText).data ?? '';
  return useQuery({
    queryKey: ['seenBefore', spotId, plate],
    queryFn: () => getData(api.GET('/v1/me/seen-before', { params: { query: { plate, beforeSpotId: spotId } } })),
    enabled: plate !== '',
  }).data;
}
