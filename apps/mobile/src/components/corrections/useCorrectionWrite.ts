import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { getErrorMessage, isPermanentRefusal } from '../../api/apiError';
import { refetchCorrections, storeCorrection, type Correction } from '../../services/corrections/correctionQueries';
import { useToast } from '../../ui/Toast';

/** Sends a write to one correction. A refusal means that the correction has changed, so the lists are refetched. */
export function useCorrectionWrite<Input = void>(
  sendWrite: (input: Input) => Promise<Correction>,
): UseMutationResult<Correction, Error, Input> {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: sendWrite,
    onSuccess: (correction) => storeCorrection(queryClient, correction),
    onError(error) {
      showToast(getErrorMessage(error));
      if (isPermanentRefusal(error)) refetchCorrections(queryClient);
    },
  });
}
