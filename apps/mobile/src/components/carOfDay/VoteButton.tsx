import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import { getErrorMessage, isPermanentRefusal } from '../../api/apiError';
import type { SpotSummary } from '../../api/types';
import { setCarOfDayVote } from '../../services/carOfDay/votes';
import { useAccount, useAdapters } from '../../services/ServicesContext';
import { useViewerId } from '../../services/session/sessionHooks';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/Toast';
import { formatCarName } from '../formatCarName';

/** Sends the votes of all buttons in the order of their presses. */
const MUTATION_SCOPE = { id: 'carOfDayVote' };

/** Casts the viewer's Car of the Day vote, or withdraws it from `spot`. A toast says why a vote failed. */
export function VoteButton({ spot, isVoted }: { spot: SpotSummary; isVoted: boolean }) {
  const account = useAccount();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const isOwner = useViewerId() === spot.ownerId;
  const vote = useMutation({
    scope: MUTATION_SCOPE,
    mutationFn: (variables: { spot: SpotSummary; isVoted: boolean }) =>
      setCarOfDayVote(account, variables.isVoted ? variables.spot : null),
    onSuccess: (_result, variables) => haptics.playFeedback(variables.isVoted ? 'success' : 'selection'),
    onError(error) {
      showToast(`Couldn’t save your vote. ${getErrorMessage(error)}`);
      // The cached ballot is out of date.
      if (isPermanentRefusal(error)) void account.queryClient.invalidateQueries();
    },
  });

  if (isOwner) return <Button isCompact isDisabled label="Your spot" onPress={() => undefined} />;
  const carName = formatCarName(spot);
  return (
    <Button
      isCompact
      label={isVoted ? 'Voted' : 'Vote'}
      accessibilityLabel={isVoted ? `Voted for ${carName}, remove your vote` : `Vote for ${carName}`}
      icon={isVoted ? Check : Trophy}
      variant={isVoted ? 'primary' : 'secondary'}
      // A list recycles the button for other spots.
      isBusy={vote.isPending && vote.variables.spot.id === spot.id}
      onPress={() => vote.mutate({ spot, isVoted: !isVoted })}
    />
  );
}
