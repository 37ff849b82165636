import { useMutation, useQueryClient } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { getData } from '../../api/apiClient';
import { getErrorMessage } from '../../api/apiError';
import { queryKeys } from '../../services/cache/sharedQueries';
import { useApi } from '../../services/ServicesContext';
import { SwitchRow } from '../../ui/SwitchRow';
import { useToast } from '../../ui/Toast';

/** Moves at once, and back again when the change cannot be saved. */
export function PlateCoverSwitch({ isEnabled }: { isEnabled: boolean }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();

  const change = useMutation({
    async mutationFn(isPlateCoverEnabled: boolean) {
      const savedMe = await getData(api.PATCH('/v1/me', { body: { isPlateCoverEnabled } }));
      await queryClient.cancelQueries({ queryKey: queryKeys.me });
      queryClient.setQueryData(queryKeys.me, savedMe);
    },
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
