import type { QueryClient } from '@tanstack/react-query';
import { getData } from '../../api/apiClient';
import type { Schemas, SpotSummary } from '../../api/types';
import { updateCachedObjects } from '../cache/cacheUpdates';
import { useApi } from '../ServicesContext';
import { usePagedQuery, type PagedQuery, type PagedQueryOptions } from '../usePagedQuery';

export type Correction = Schemas['Correction'];

/** The start of the key of every list of corrections. */
const CORRECTIONS_QUERY_KEY = 'corrections';

export function useVotableCorrections(options?: PagedQueryOptions): PagedQuery<Correction> {
  const api = useApi();
  return usePagedQuery(
    [CORRECTIONS_QUERY_KEY, 'votable'],
    (cursor) => getData(api.GET('/v1/corrections', { params: { query: { cursor } } })),
    options,
  );
}

export function useOwnCorrections(): PagedQuery<Correction> {
  const api = useApi();
  return usePagedQuery(
    [CORRECTIONS_QUERY_KEY, 'own'],
    (cursor) => getData(api.GET('/v1/me/corrections', { params: { query: { cursor } } })),
    { staleTime: 0 },
  );
}

export function useSpotCorrections(spotId: string): PagedQuery<Correction> {
  const api = useApi();
  return usePagedQuery(
    [CORRECTIONS_QUERY_KEY, 'spot', spotId],
    () => getData(api.GET('/v1/spots/{spotId}/corrections', { params: { path: { spotId } } })),
    { staleTime: 0 },
  );
}

export function useSpotsWithoutModel(): PagedQuery<SpotSummary> {
  const api = useApi();
  return usePagedQuery([CORRECTIONS_QUERY_KEY, 'needsModel'], (cursor) =>
    getData(api.GET('/v1/corrections/needs-model', { params: { query: { cursor } } })),
  );
}

export function refetchCorrections(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [CORRECTIONS_QUERY_KEY] });
}

/** Shows the answer to a write in every list. A running refetch is restarted, since its answer could be older. */
export function storeCorrection(queryClient: QueryClient, correction: Correction): void {
  updateCachedObjects(queryClient, (object) => (object.id === correction.id ? correction : object));
  void queryClient.invalidateQueries({ queryKey: [CORRECTIONS_QUERY_KEY], fetchStatus: 'fetching' });
  void queryClient.invalidateQueries({ queryKey: [CORRECTIONS_QUERY_KEY], refetchType: 'none' });
}
