import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { buildProfileQuery, type Profile } from '../../services/people/peopleQueries';
import { useApi } from '../../services/ServicesContext';

/** Refetches each time the screen gains focus, since other users change the counts. */
export function useProfile(userId: string): UseQueryResult<Profile> {
  return useQuery({ ...buildProfileQuery(useApi(), userId), staleTime: 0, enabled: useIsFocused() });
}
