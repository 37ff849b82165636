import { useState } from 'react';
import { getErrorMessage } from '../../api/apiError';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAccount, useAdapters } from '../../services/ServicesContext';
import { deleteSpot } from '../../services/spots/ownSpots';
import { useToast } from '../../ui/Toast';
import type { SpotDetail } from './useSpotDetail';

const DELETE_CONFIRMATION = {
  title: 'Delete this spot?',
  message: 'Its photos, likes, comments and HP go with it. This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

const DISCARD_CONFIRMATION = {
  title: 'Discard this spot?',
  message: 'Its upload stops and the spot is deleted. This can’t be undone.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

interface SpotDeletion {
  /** The content from before the deletion, which stays on screen until the screen has left. */
  deletedDetail: SpotDetail | null;
  requestDeletion: () => Promise<void>;
}

/** Deletes a published spot or discards a queued one, after a confirmation, and then goes back. */
export function useSpotDeletion(spotId: string, detail: SpotDetail): SpotDeletion {
  const navigation = useAppNavigation();
  const { dialogs } = useAdapters();
  const account = useAccount();
  const showToast = useToast();
  const [deletedDetail, setDeletedDetail] = useState<SpotDetail | null>(null);

  async function requestDeletion(): Promise<void> {
    const isQueued = detail.queuedSpot !== undefined;
    const isPublished = detail.queuedSpot?.isPublished ?? true;
    if (!(await dialogs.requestConfirmation(isPublished ? DELETE_CONFIRMATION : DISCARD_CONFIRMATION))) return;
    setDeletedDetail(detail);
    try {
      await (isQueued ? account.uploadQueue.discardSpot(spotId) : deleteSpot(account, spotId));
      showToast(isPublished ? 'Spot deleted' : 'Spot discarded');
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setDeletedDetail(null);
      showToast(`Couldn’t delete this spot. ${getErrorMessage(error)}`);
    }
  }

  return { deletedDetail, requestDeletion };
}
