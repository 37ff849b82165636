import { PUSH_GROUP_LABELS, type PushGroup } from '@carspotting/domain/notifications/pushGroups';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { getData } from '../../api/apiClient';
import { getErrorMessage } from '../../api/apiError';
import { notificationQueryKeys } from '../../services/notifications/notificationQueries';
import { useApi } from '../../services/ServicesContext';
import { SwitchRow } from '../../ui/SwitchRow';
import { useToast } from '../../ui/Toast';

const ROWS_BY_GROUP: Record<PushGroup, { icon: LucideIcon; subtitle: string }> = {
  likes: { icon: Heart, subtitle: 'Someone likes your spot' },
  comments: { icon: MessageCircle, subtitle: 'Someone comments on your spot' },
  follows: { icon: UsersRound, subtitle: 'Someone starts following you' },
  followRequests: { icon: UserRoundPlus, subtitle: 'New and accepted requests' },
  carOfDay: { icon: Trophy, subtitle: 'Your spot wins the vote' },
  corrections: { icon: PencilLine, subtitle: 'Suggestions and their outcome' },
  account: { icon: ShieldAlert, subtitle: 'Decisions by moderators' },
  moderation: { icon: Shield, subtitle: 'New work to review' },
};

/** Moves at once, and back again if the change cannot be saved. */
export function PushGroupSwitch({ group, isEnabled }: { group: PushGroup; isEnabled: boolean }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const queryKey = notificationQueryKeys.pushPreferences;
  const change = useMutation({
    // One scope sends the changes of all switches in order.
    scope: { id: 'pushPreferences' },
    mutationFn: (newValue: boolean) => getData(api.PATCH('/v1/me/push-preferences', { body: { [group]: newValue } })),
    async onSuccess(preferences) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, preferences);
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });

  return (
    <SwitchRow
      {...ROWS_BY_GROUP[group]}
      title={PUSH_GROUP_LABELS[group]}
      value={change.isPending ? change.variables : isEnabled}
      onChange={(newValue) => change.mutate(newValue)}
    />
  );
}
