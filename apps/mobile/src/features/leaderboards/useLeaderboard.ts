import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getData } from '../../api/apiClient';
import type { Schemas } from '../../api/types';
import { useApi } from '../../services/ServicesContext';

export type Leaderboard = Schemas['Leaderboard'];
export type LeaderboardEntry = Schemas['LeaderboardEntry'];

export interface LeaderboardSelection {
  period: 'week' | 'overall';
  scope: 'friends' | 'country' | 'world';
}

export function useLeaderboard(selection: LeaderboardSelection): UseQueryResult<Leaderboard> {
  const api = useApi();
  return useQuery({
    queryKey: ['leaderboard', selection],
    queryFn: () => getData(api.GET('/v1/leaderboard', { params: { query: selection } })),
    staleTime: 0,
  });
}
