import { queryOptions } from '@tanstack/react-query';
import { getData, type ApiClient } from '../../api/apiClient';
import type { Schemas } from '../../api/types';

export type Card = Schemas['Card'];
export type CardSummary = Schemas['CardSummary'];

export const cardQueryKeys = {
  card: (spotId: string) => ['card', spotId] as const,
  collection: (userId: string) => ['cardCollection', userId] as const,
};

export function buildCardQuery(api: ApiClient, spotId: string) {
  return queryOptions({
    queryKey: cardQueryKeys.card(spotId),
    queryFn: () => getData(api.GET('/v1/spots/{spotId}/card', { params: { path: { spotId } } })),
  });
}
