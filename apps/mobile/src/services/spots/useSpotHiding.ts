import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/apiError';
import { useToast } from '../../ui/Toast';
import { useAccount } from '../ServicesContext';
import { patchSpot } from './ownSpots';

export const HIDDEN_SPOTS_QUERY_KEY = ['hiddenSpots'] as const;

interface SpotHiding {
  isPending: boolean;
  setHidden: (hidden: boolean) => void;
}

/** Hides or unhides the viewer's published spot, and reports the outcome in a toast. Needs a connection. */
export function useSpotHiding(spotId: string): SpotHiding {
  const account = useAccount();
  const showToast = useToast();
  const change = useMutation({
    async mutationFn(variables: { spotId: string; hidden: boolean }) {
      await patchSpot(account, variables.spotId, { hidden: variables.hidden });
      await account.queryClient.invalidateQueries({ queryKey: HIDDEN_SPOTS_QUERY_KEY });
    },
    onSuccess: (_result, { hidden }) => showToast(hidden ? 'Spot hidden' : 'Spot is visible again'),
    onError: (error, { hidden }) =>
      showToast(`Couldn’t ${hidden ? 'hide' : 'unhide'} this spot. ${getErrorMessage(error)}`),
  });
  return {
    // A list recycles the caller for other spots.
    isPending: change.isPending && change.variables.spotId === spotId,
    setHidden: (hidden) => change.mutate({ spotId, hidden }),
  };
}
