import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { isPermanentRefusal } from '../../api/apiError';
import { refetchAfterDecision } from '../../services/moderation/moderationQueries';

interface WriteCallbacks<Input> {
  onSuccess: (input: Input) => void;
  onError?: (error: Error) => void;
}

/**
 * Sends a moderator's write, and stays pending until the lists show its result. A refusal means that someone else was
 * first, so it refetches too.
 */
export function useModerationWrite<Input = void>(
  sendWrite: (input: Input) => Promise<unknown>,
  { onSuccess, onError }: WriteCallbacks<Input>,
): UseMutationResult<unknown, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendWrite,
    async onSuccess(_response, input) {
      await refetchAfterDecision(queryClient);
      onSuccess(input);
    },
    onError(error) {
      if (isPermanentRefusal(error)) void refetchAfterDecision(queryClient);
      onError?.(error);
    },
  });
}
