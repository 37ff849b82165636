import { getErrorMessage } from '../../api/apiError';
import { blockUser } from '../../services/people/blocks';
import type { UserReference } from '../../services/people/peopleQueries';
import { useAccount, useAdapters } from '../../services/ServicesContext';
import { useToast } from '../../ui/Toast';

/** Returns the function that asks for confirmation, blocks `user` and resolves to whether they are now blocked. */
export function useBlockUser(): (user: UserReference) => Promise<boolean> {
  const account = useAccount();
  const { dialogs } = useAdapters();
  const showToast = useToast();

  return async function requestBlock(user) {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Block @${user.handle}?`,
      message:
        'You won’t see each other’s spots, comments or profile, and you’ll stop following each other. They aren’t told.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await blockUser(account, user.id);
      showToast(`@${user.handle} is blocked. You can undo this in Settings.`);
      return true;
    } catch (error) {
      showToast(getErrorMessage(error));
      return false;
    }
  };
}
