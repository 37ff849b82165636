import { useMutation, useQueryClient } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ConfirmationOptions } from '../../adapters/dialogs';
import { getErrorMessage } from '../../api/apiError';
import { useAdapters, useApi } from '../../services/ServicesContext';
import { SwitchRow } from '../../ui/SwitchRow';
import { useToast } from '../../ui/Toast';
import { saveSettings } from './saveSettings';

const PRIVATE_CONFIRMATION: ConfirmationOptions = {
  title: 'Make your account private?',
  message:
    'Only your followers will see your spots, and new followers need your approval. Your current followers stay. Your spots won’t be featured in Discover or earn first appearances.',
  confirmLabel: 'Make private',
};

const PUBLIC_CONFIRMATION: ConfirmationOptions = {
  title: 'Make your account public?',
  message: 'Anyone will see your public spots and can follow you. Follow requests that are waiting will be accepted.',
  confirmLabel: 'Make public',
};

/** Moves while the confirmation is open, and back again when it is declined or the change cannot be saved. */
export function PrivateAccountSwitch({ isPrivate }: { isPrivate: boolean }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { dialogs } = useAdapters();
  const showToast = useToast();

  const change = useMutation({
    async mutationFn(newIsPrivate: boolean) {
      if (!(await dialogs.requestConfirmation(newIsPrivate ? PRIVATE_CONFIRMATION : PUBLIC_CONFIRMATION))) return;
      await saveSettings(api, queryClient, { isPrivate: newIsPrivate });
      void queryClient.invalidateQueries();
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });

  return (
    <SwitchRow
      icon={Lock}
      title="Private account"
      subtitle="Only followers see your spots"
      value={change.isPending ? change.variables : isPrivate}
      isDisabled={change.isPending}
      onChange={(newIsPrivate) => change.mutate(newIsPrivate)}
    />
  );
}
