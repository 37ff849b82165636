import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getData } from '../../../api/apiClient';
import { savedQueryKeys } from '../../../services/reactions/savedSpots';
import { useApi } from '../../../services/ServicesContext';
import { useRefresh, type Refresh } from '../../../services/useRefresh';
import { buildSavedRows, type SavedRow } from './savedRows';

export interface SavedGarage extends Refresh {
  isLoaded: boolean;
  error: Error | null;
  rows: SavedRow[];
  /** The first letters of the saved brands, in the order of `rows`. */
  letters: string[];
}

export function useSavedGarage({ enabled }: { enabled: boolean }): SavedGarage {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data, error } = useQuery({
    enabled,
    queryKey: savedQueryKeys.brands,
    queryFn: () => getData(api.GET('/v1/me/saved/brands')),
  });
  const refresh = useRefresh(() => queryClient.invalidateQueries({ queryKey: savedQueryKeys.all }));
  const rows = useMemo(() => buildSavedRows(data?.items ?? []), [data]);
  const letters = [...new Set(data?.items.map(({ letter }) => letter))];
  return { ...refresh, isLoaded: data !== undefined, error, rows, letters };
}
