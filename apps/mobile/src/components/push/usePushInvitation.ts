import { usePushPermission } from '../../services/notifications/usePushPermission';
import { useOneTimePrompt } from '../../services/useOneTimePrompt';
import { useToast } from '../../ui/Toast';

/** Returns the function that offers push notifications with `message`: once, and only before the system has asked. */
export function usePushInvitation(): (message: string) => void {
  const showToast = useToast();
  const { permission, requestPermission } = usePushPermission();
  const { isDismissed, dismissPrompt } = useOneTimePrompt('pushInvitation');

  return function invitePush(message) {
    if (permission !== 'undetermined' || isDismissed) return;
    dismissPrompt();
    showToast(message, { label: 'Turn on', onPress: () => void requestPermission() });
  };
}
