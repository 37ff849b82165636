import { getErrorMessage } from '../../api/apiError';
import type { Spot } from '../../api/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCardCreation } from '../../services/cards/useCardCreation';
import { useToast } from '../../ui/Toast';

interface CardAction {
  isBusy: boolean;
  /** Opens the spot's card, after making it if there is none. */
  openCard: () => void;
}

export function useCardAction({ id: spotId, hasCard }: Spot): CardAction {
  const navigation = useAppNavigation();
  const creation = useCardCreation();
  const showToast = useToast();

  function openCard(): void {
    if (hasCard) return navigation.navigate('Card', { spotId });
    creation.mutate(spotId, {
      onSuccess: () => navigation.navigate('Card', { spotId, shouldReveal: true }),
      onError: (error) => showToast(getErrorMessage(error)),
    });
  }

  return { isBusy: creation.isPending, openCard };
}
