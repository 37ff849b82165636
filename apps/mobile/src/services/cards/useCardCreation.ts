import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { getData } from '../../api/apiClient';
import type { Spot } from '../../api/types';
import { queryKeys } from '../cache/sharedQueries';
import { cardQueryKeys, type Card } from './cardQueries';
import { peopleQueryKeys } from '../people/peopleQueries';
import { useApi } from '../ServicesContext';

/** Makes the card of the spot whose id `mutate` receives. */
export function useCardCreation(): UseMutationResult<Card, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (spotId) => getData(api.POST('/v1/spots/{spotId}/card', { params: { path: { spotId } } })),
    onSuccess(card) {
      const { spotId, ownerId } = card;
      queryClient.setQueryData(cardQueryKeys.card(spotId), card);
      queryClient.setQueryData<Spot>(queryKeys.spot(spotId), (spot) => spot && { ...spot, hasCard: true });
      const staleKeys = [
        cardQueryKeys.collection(ownerId),
        queryKeys.garage(ownerId),
        peopleQueryKeys.profile(ownerId),
      ];
      for (const queryKey of staleKeys) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
