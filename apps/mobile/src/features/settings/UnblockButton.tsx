import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/apiError';
import type { UserReference } from '../../services/people/peopleQueries';
import { useAdapters, useApi } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/Toast';

export function UnblockButton({ user }: { user: UserReference }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { dialogs } = useAdapters();
  const showToast = useToast();

  const unblock = useMutation({
    mutationFn: () => api.DELETE('/v1/users/{userId}/block', { params: { path: { userId: user.id } } }),
    async onSuccess() {
      showToast(`@${user.handle} is unblocked.`);
      // Any list can now contain this user again.
      await queryClient.invalidateQueries();
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });

  async function requestUnblock(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Unblock @${user.handle}?`,
      message: 'They can find you and follow you again. Earlier follows don’t come back, and they aren’t told.',
      confirmLabel: 'Unblock',
    });
    if (isConfirmed) unblock.mutate();
  }

  return (
    <Button
      isCompact
      variant="secondary"
      label="Unblock"
      accessibilityLabel={`Unblock @${user.handle}`}
      isBusy={unblock.isPending}
      onPress={() => void requestUnblock()}
    />
  );
}
