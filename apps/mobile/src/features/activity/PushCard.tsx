import { StyleSheet, View } from 'react-native';
import { PushPermissionNotice } from '../../components/push/PushPermissionNotice';
import { usePushPermission } from '../../services/notifications/usePushPermission';
import { useOneTimePrompt } from '../../services/useOneTimePrompt';
import { spacing } from '../../ui/theme';

/** Invites the user to allow push notifications, until they do or dismiss it. */
export function PushCard() {
  const { permission } = usePushPermission();
  const { isDismissed, dismissPrompt } = useOneTimePrompt('activityPushCard');
  if (isDismissed || permission === undefined || permission === 'granted') return null;
  return (
    <View style={styles.card}>
      <PushPermissionNotice onDismiss={dismissPrompt} />
    </View>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.screenMargin, paddingBottom: 16 } });
