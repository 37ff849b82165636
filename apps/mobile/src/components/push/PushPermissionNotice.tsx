import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { usePushPermission } from '../../services/notifications/usePushPermission';
import { useAdapters } from '../../services/ServicesContext';
import { Notice } from '../../ui/Notice';
import { TextButton } from '../../ui/TextButton';

/** Offers the system's prompt or, after a refusal, the system settings. Renders nothing once push is allowed. */
export function PushPermissionNotice({ onDismiss }: { onDismiss?: () => void }) {
  const { device } = useAdapters();
  const { permission, requestPermission } = usePushPermission();
  const dismissButton = onDismiss && <TextButton label="Not now" color="textSecondary" onPress={onDismiss} />;

  if (permission === 'undetermined') {
    return (
      <Notice
        icon={BellRing}
        title="Hear it first"
        message="Get a notification when someone likes your spot, comments or follows you."
      >
        <TextButton
          label="Turn on"
          accessibilityLabel="Turn on notifications"
          onPress={() => void requestPermission()}
        />
        {dismissButton}
      </Notice>
    );
  }
  if (permission === 'denied') {
    return (
      <Notice
        icon={BellOff}
        title="Notifications are off"
        message="Allow them in your phone’s settings. Until then, everything still shows up in Activity."
      >
        <TextButton label="Open Settings" onPress={() => void device.openSettings()} />
        {dismissButton}
      </Notice>
    );
  }
  return null;
}
