import { useMutation, useQuery } from '@tanstack/react-query';
import { getData } from '../../../api/apiClient';
import { ApiRequestError, isNotFoundError } from '../../../api/apiError';
import type { Schemas } from '../../../api/types';
import { useAccount, useAdapters } from '../../../services/ServicesContext';
import { commitSectionUpdate } from '../discoverQuery';
import { useCountdown } from '../useCountdown';

export type Poll = Schemas['Poll'];
export type PollChoice = NonNullable<Poll['choice']>;

interface PollState {
  status: 'open' | 'closed' | 'withdrawn';
  timeLabel: string;
  /** Changes at once, and changes back when the vote fails. */
  choice: PollChoice | null;
  results: Poll['results'];
  voteError: Error | null;
  castVote: (choice: PollChoice) => void;
}

export function usePoll(poll: Poll): PollState {
  const { api, queryClient } = useAccount();
  const { haptics } = useAdapters();
  const countdown = useCountdown(poll.activeTo);
  const params = { path: { pollId: poll.id } };

  const vote = useMutation({
    // Sends a quick change of mind after the first vote.
    scope: { id: `poll:${poll.id}` },
    mutationFn: (choice: PollChoice) => getData(api.PUT('/v1/polls/{pollId}/vote', { params, body: { choice } })),
    onSuccess: (votedPoll) =>
      commitSectionUpdate(queryClient, (section) =>
        section.type === 'poll'
          ? { ...section, polls: section.polls.map((item) => (item.id === votedPoll.id ? votedPoll : item)) }
          : section,
      ),
  });

  const isClosed = countdown.hasEnded || (vote.error instanceof ApiRequestError && vote.error.code === 'poll_closed');
  const closedPoll = useQuery({
    queryKey: ['closedPoll', poll.id],
    queryFn: () => getData(api.GET('/v1/polls/{pollId}', { params })),
    enabled: isClosed,
  });
  const currentPoll = (isClosed && closedPoll.data) || poll;
  const choice = vote.isPending ? vote.variables : currentPoll.choice;
  const isWithdrawn = isNotFoundError(vote.error) || isNotFoundError(closedPoll.error);
  const availableStatus = isClosed ? 'closed' : 'open';

  return {
    status: isWithdrawn ? 'withdrawn' : availableStatus,
    timeLabel: isClosed ? 'Closed' : countdown.label,
    choice,
    results: currentPoll.results,
    voteError: vote.error,
    castVote(newChoice) {
      if (newChoice === choice) return;
      haptics.playFeedback('impact');
      vote.mutate(newChoice);
    },
  };
}
