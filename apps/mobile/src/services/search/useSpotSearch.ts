import { getData } from '../../api/apiClient';
import type { SpotSummary } from '../../api/types';
import { useApi } from '../ServicesContext';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

/** Each pause in typing caches a response. These expire, so that they do not fill the offline cache. */
const TEXT_SEARCH_GC_TIME_MS = 5 * 60 * 1000;

export interface SearchFilters {
  query?: string;
  brandId?: string;
  modelName?: string;
  countryCode?: string;
}

/** The spots that match `filters`. After a change of `filters`, the earlier items stay until the new ones arrive. */
export function useSpotSearch(filters: SearchFilters, options: { staleTime?: number } = {}): PagedQuery<SpotSummary> {
  const api = useApi();
  return usePagedQuery(
    ['search', filters],
    (cursor) => getData(api.GET('/v1/search', { params: { query: { ...filters, cursor } } })),
    { ...options, keepsPreviousItems: true, gcTime: filters.query ? TEXT_SEARCH_GC_TIME_MS : Infinity },
  );
}
