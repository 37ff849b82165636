import { useIsFocused } from '@react-navigation/native';
import { getData } from '../../api/apiClient';
import { useApi } from '../ServicesContext';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { peopleQueryKeys, type ListedUser } from './peopleQueries';

/** Refetches each time the calling screen gains focus. */
export function useFollowRequests(): PagedQuery<ListedUser> {
  const api = useApi();
  return usePagedQuery(
    peopleQueryKeys.followRequests,
    (cursor) => getData(api.GET('/v1/me/follow-requests', { params: { query: { cursor } } })),
    { staleTime: 0, enabled: useIsFocused() },
  );
}
