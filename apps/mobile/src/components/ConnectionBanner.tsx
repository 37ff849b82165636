import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import { View } from 'react-native';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useConnectionStatus } from '../services/useConnectionStatus';
import { useSession } from '../services/session/sessionHooks';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { createStylesHook, radii, spacing } from '../ui/theme';

const BANNERS = {
  offline: { icon: CloudOff, message: 'You’re offline. Some things may be out of date.' },
  unreachable: { icon: CloudOff, message: 'Can’t reach the server. Showing what’s saved.' },
  slow: { icon: Hourglass, message: 'The connection is slow. Showing what’s saved.' },
  expired: { icon: KeyRound, message: 'You’ve been signed out. Your spots are safe.' },
};

/** Says why the screen shows cached content. Renders nothing while the API answers. */
export function ConnectionBanner() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const connectionStatus = useConnectionStatus();
  const { isExpired } = useSession();
  const status = isExpired ? 'expired' : connectionStatus;
  if (status === 'online') return null;

  const { icon, message } = BANNERS[status];
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon icon={icon} size={18} />
      <Text variant="caption" maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </Text>
      {isExpired && (
        <TextButton label="Sign in" variant="captionStrong" onPress={() => navigation.navigate('SignIn')} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    marginHorizontal: spacing.screenMargin,
    marginVertical: 4,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: radii.tile,
    // Over a map, the fill alone has the colour of the land.
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1, paddingVertical: 9 },
}));
