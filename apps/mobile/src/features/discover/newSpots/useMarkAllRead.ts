import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../../api/apiError';
import { useAccount, useAdapters } from '../../../services/ServicesContext';
import { useToast } from '../../../ui/Toast';
import { getServerTime } from '../discoverQuery';
import { markAllSpotsRead } from './newSpotsRequests';

interface MarkAllRead {
  isPending: boolean;
  /** Asks for confirmation. A spot that is published while the dialog is open stays unread. */
  markAllRead: () => void;
}

export function useMarkAllRead(): MarkAllRead {
  const account = useAccount();
  const { dialogs, haptics } = useAdapters();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (readUntil: Date) => markAllSpotsRead(account, readUntil),
    onSuccess: () => haptics.playFeedback('success'),
    onError: (error) => showToast(`Couldn’t mark them as read. ${getErrorMessage(error)}`),
  });

  async function markAllRead(): Promise<void> {
    const readUntil = getServerTime(account.queryClient);
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Mark all as read?',
      message: 'This empties your stack and can’t be undone. You can still find every spot in Search.',
      confirmLabel: 'Mark all read',
    });
    if (isConfirmed) mutate(readUntil);
  }

  return { isPending, markAllRead };
}
