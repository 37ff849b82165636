import { useCallback } from 'react';
import { getErrorMessage } from '../../api/apiError';
import { useToast } from '../../ui/Toast';
import { useAccount, useAdapters } from '../ServicesContext';
import type { ReactionSpot } from './spotReactions';

/** Returns the function that queues a like or its removal, with haptics. The caller is not re-rendered by it. */
export function useSetLiked(): (spot: ReactionSpot, isLiked: boolean) => void {
  const { reactions } = useAccount();
  const { haptics } = useAdapters();
  const showToast = useToast();
  return useCallback(
    (spot, isLiked) => {
      haptics.playFeedback(isLiked ? 'impact' : 'selection');
      reactions.setLiked(spot, isLiked).catch((error) => showToast(getErrorMessage(error)));
    },
    [reactions, haptics, showToast],
  );
}
