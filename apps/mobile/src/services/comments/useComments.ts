import { getData } from '../../api/apiClient';
import { useApi } from '../ServicesContext';
import { usePagedQuery, type PagedQuery, type PagedQueryOptions } from '../usePagedQuery';
import { buildCommentsQueryKey, type Comment } from './comments';

/** Lists the comments of `spotId`, newest first. */
export function useComments(spotId: string, options?: PagedQueryOptions): PagedQuery<Comment> {
  const api = useApi();
  return usePagedQuery(
    buildCommentsQueryKey(spotId),
    (cursor) => getData(api.GET('/v1/spots/{spotId}/comments', { params: { path: { spotId }, query: { cursor } } })),
    options,
  );
}
