import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getData } from '../api/apiClient';
import type { Schemas } from '../api/types';
import { useApi } from './ServicesContext';

export type LocationPrivacy = Schemas['LocationPrivacy'];
export type PrivacyZone = Schemas['PrivacyZone'];

const QUERY_KEY = ['locationPrivacy'];

export function useLocationPrivacy(): UseQueryResult<LocationPrivacy> {
  const api = useApi();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => getData(api.GET('/v1/me/location-privacy')) });
}

/** Stores the response of `sendChange`, and invalidates the other queries: any map or list can hold the viewer's spots. */
export function useLocationPrivacyChange<Change>(
  sendChange: (change: Change) => Promise<LocationPrivacy>,
): UseMutationResult<LocationPrivacy, Error, Change> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendChange,
    async onSuccess(privacy) {
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== QUERY_KEY[0] });
      queryClient.setQueryData(QUERY_KEY, privacy);
    },
  });
}
