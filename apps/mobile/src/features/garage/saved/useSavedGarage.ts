import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getData, type ApiClient } from '../../../api/apiClient';
import type { SpotSummary } from '../../../api/types';
import { savedQueryKeys } from '../../../services/reactions/savedSpots';
import { useApi } from '../../../services/ServicesContext';
import { useRefresh, type Refresh } from '../../../services/useRefresh';
import { buildSavedRows, type SavedBrand, type SavedRow } from './savedRows';

export interface SavedGarage extends Refresh {
  isLoaded: boolean;
  error: Error | null;
  rows: SavedRow[];
  /** The first letters of the saved brands, in the order of `rows`. */
  letters: string[];
}

async function fetchSavedOverview(api: ApiClient): Promise<{ brands: SavedBrand[]; firstSpots: SpotSummary[] }> {
  const [brandList, firstPage] = await Promise.all([
    getData(api.GET('/v1/me/saved/brands')),
    getData(api.GET('/v1/me/saved')),
  ]);
  return { brands: brandList.items, firstSpots: firstPage.items };
}

export function useSavedGarage({ enabled }: { enabled: boolean }): SavedGarage {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data, error } = useQuery({
    enabled,
    queryKey: savedQueryKeys.overview,
    queryFn: () => fetchSavedOverview(api),
  });
  const refresh = useRefresh(() => queryClient.invalidateQueries({ queryKey: savedQueryKeys.all }));
  const rows = useMemo(() => (data ? buildSavedRows(data.brands, data.firstSpots) : []), [data]);
  const letters = [...new Set(data?.brands.map(({ letter }) => letter))];
  return { ...refresh, isLoaded: data !== undefined, error, rows, letters };
}
