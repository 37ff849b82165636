import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/apiError';
import { setSpotSaved } from '../../services/reactions/savedSpots';
import type { ReactionSpot } from '../../services/reactions/spotReactions';
import { useSpotReactions } from '../../services/reactions/useSpotReactions';
import { useAccount, useAdapters } from '../../services/ServicesContext';
import { useToast } from '../../ui/Toast';

interface SaveToggle {
  isSaved: boolean;
  /** Does nothing while the previous request is pending. */
  toggleSaved: () => void;
}

/** `isSaved` changes at once. When the request fails it changes back, and a toast says why. */
export function useSaveToggle(spot: ReactionSpot): SaveToggle {
  const account = useAccount();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const confirmedState = useSpotReactions(spot);
  const change = useMutation({
    mutationFn: (variables: { spot: ReactionSpot; isSaved: boolean }) =>
      setSpotSaved(account, variables.spot, variables.isSaved),
    onError(error, { isSaved }) {
      const failure = isSaved ? 'Couldn’t save this spot.' : 'Couldn’t remove this spot from Saved.';
      showToast(`${failure} ${getErrorMessage(error)}`);
    },
  });
  // A list recycles the caller for other spots.
  const isChanging = change.isPending && change.variables.spot.id === spot.id;

  return {
    isSaved: isChanging ? change.variables.isSaved : confirmedState.isSaved,
    toggleSaved() {
      if (isChanging) return;
      haptics.playFeedback('selection');
      change.mutate({ spot, isSaved: !confirmedState.isSaved });
    },
  };
}
