import { useMutation, useQueryClient } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { getErrorMessage } from '../../api/apiError';
import { useApi } from '../../services/ServicesContext';
import { SwitchRow } from '../../ui/SwitchRow';
import { useToast } from '../../ui/Toast';
import { saveSettings } from './saveSettings';

/** Moves at once, and back again when the change cannot be saved. */
export function PlateCoverSwitch({ isEnabled }: { isEnabled: boolean }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();

  const change = useMutation({
    mutationFn: (isPlateCoverEnabled: boolean) => saveSettings(api, queryClient, { isPlateCoverEnabled }),
    onError: (error) => showToast(getErrorMessage(error)),
  });

  return (
    <SwitchRow
      icon={ShieldCheck}
      title="Cover plates"
      subtitle="Covers the plates we find in each new photo"
      value={change.isPending ? change.variables : isEnabled}
      isDisabled={change.isPending}
      onChange={(newIsEnabled) => change.mutate(newIsEnabled)}
    />
  );
}
