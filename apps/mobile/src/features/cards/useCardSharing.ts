import { formatModelName } from '@carspotting/domain/spotFields';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/apiError';
import { useShareConfirmation } from '../../components/useShareConfirmation';
import type { Card } from '../../services/cards/cardQueries';
import { useAdapters } from '../../services/ServicesContext';
import { useAuthHeaders } from '../../services/session/sessionHooks';
import { useToast } from '../../ui/Toast';
import { renderCardImage } from './image/cardImage';
import { loadCardResources } from './image/cardResources';

interface CardSharing {
  isSharing: boolean;
  shareCard: (card: Card) => void;
}

/** Shares a card as an image with its link. */
export function useCardSharing(): CardSharing {
  const { network, sharing } = useAdapters();
  const authHeaders = useAuthHeaders();
  const confirmShare = useShareConfirmation();
  const showToast = useToast();
  const showError = (error: unknown) => showToast(getErrorMessage(error));

  async function shareCard(card: Card): Promise<void> {
    if (!(await confirmShare(card))) return;
    const png = renderCardImage(card, await loadCardResources(card, network, authHeaders));
    const message = `${card.brandName} ${formatModelName(card)}, spotted by @${card.ownerHandle}`;
    const fileName = `${card.brandId}-card-${card.serialNumber}.png`;
    // Not awaited: the promise can stay pending on iOS, and the button would stay busy.
    sharing.shareImage(png, fileName, { message, url: card.deepLink }).catch(showError);
  }

  const { isPending, mutate } = useMutation({ mutationFn: shareCard, onError: showError });
  return { isSharing: isPending, shareCard: mutate };
}
