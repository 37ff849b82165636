import { queryOptions } from '@tanstack/react-query';
import { getData, type ApiClient } from '../../api/apiClient';

export const queryKeys = {
  me: ['me'] as const,
  garage: (userId: string) => ['garage', userId] as const,
  garageMap: ['garageMap'] as const,
  spot: (spotId: string) => ['spot', spotId] as const,
};

export function buildMeQuery(api: ApiClient) {
  return queryOptions({ queryKey: queryKeys.me, queryFn: () => getData(api.GET('/v1/me')) });
}

export function buildGarageQuery(api: ApiClient, userId: string) {
  return queryOptions({
    queryKey: queryKeys.garage(userId),
    queryFn: () => getData(api.GET('/v1/users/{userId}/garage', { params: { path: { userId } } })),
  });
}

export function buildSpotQuery(api: ApiClient, spotId: string) {
  return queryOptions({
    queryKey: queryKeys.spot(spotId),
    queryFn: () => getData(api.GET('/v1/spots/{spotId}', { params: { path: { spotId } } })),
  });
}
