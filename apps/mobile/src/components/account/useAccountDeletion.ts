import { useMutation } from '@tanstack/react-query';
import { getData, type ApiClient } from '../../api/apiClient';
import { getErrorMessage, isDeletedAccountError } from '../../api/apiError';
import { useApi, useServices } from '../../services/ServicesContext';

const APPLE_ACCOUNT_URL = 'https://account.apple.com/';

interface AccountDeletion {
  /** Asks for confirmation first. */
  requestDeletion(): Promise<void>;
  isDeleting: boolean;
  errorMessage: string | null;
  clearError(): void;
}

/** Also resolves when an earlier request deleted the account and its response was lost. */
async function sendDeletionRequest(api: ApiClient): Promise<{ needsManualAppleRevocation: boolean }> {
  try {
    return await getData(api.DELETE('/v1/me'));
  } catch (error) {
    if (isDeletedAccountError(error)) return { needsManualAppleRevocation: false };
    throw error;
  }
}

export function useAccountDeletion(): AccountDeletion {
  const api = useApi();
  const { session, adapters } = useServices();
  const { dialogs, device } = adapters;

  async function explainAppleRevocation(): Promise<void> {
    const shouldOpenApple = await dialogs.requestConfirmation({
      title: 'One step left',
      message:
        'We couldn’t disconnect your Apple Account. On your iPhone, open Settings, tap your name, then Sign in with Apple, and delete this app from the list.',
      confirmLabel: 'Open Apple Account',
      cancelLabel: 'Close',
    });
    if (shouldOpenApple) await device.openUrl(APPLE_ACCOUNT_URL);
  }

  const deletion = useMutation({
    // Signing out unmounts the caller, so the result is shown by `AccountDeletionToast` and the dialog, which outlive it.
    async mutationFn() {
      const { needsManualAppleRevocation } = await sendDeletionRequest(api);
      await session.eraseAccount();
      if (needsManualAppleRevocation) await explainAppleRevocation();
    },
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete your account for good?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return {
    requestDeletion,
    isDeleting: deletion.isPending,
    errorMessage: deletion.error && getErrorMessage(deletion.error),
    clearError: deletion.reset,
  };
}
