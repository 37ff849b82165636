import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/apiError';
import { removeFollower } from '../../services/people/follows';
import type { UserReference } from '../../services/people/peopleQueries';
import { useAccount, useAdapters } from '../../services/ServicesContext';
import { useToast } from '../../ui/Toast';

export interface FollowerRemoval {
  isRemoving: boolean;
  /** Asks for confirmation first. */
  requestRemoval: () => void;
}

export function useFollowerRemoval(follower: UserReference): FollowerRemoval {
  const account = useAccount();
  const { dialogs } = useAdapters();
  const showToast = useToast();
  const removal = useMutation({
    mutationFn: () => removeFollower(account, follower.id),
    onError: (error) => showToast(getErrorMessage(error)),
  });

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Remove @${follower.handle}?`,
      message: 'They’ll stop following you, and they aren’t told.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return { isRemoving: removal.isPending, requestRemoval: () => void confirmAndRemove() };
}
