import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { RemoteImage } from './RemoteImage';

interface AvatarProps {
  user: { handle: string | null; avatarUrl: string | null };
  size?: number;
}

/** The user's photo, over the first character of their handle. */
export function Avatar({ user, size = 40 }: AvatarProps) {
  const { colors } = useTheme();
  const discStyle = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.surfaceRaised };
  return (
    <View aria-hidden style={[styles.disc, discStyle]}>
      {user.handle ? (
        <Text
          variant="heading"
          color="textSecondary"
          allowFontScaling={false}
          style={{ fontSize: size / 2, lineHeight: size * 0.6 }}
        >
          {user.handle.charAt(0).toUpperCase()}
        </Text>
      ) : (
        <Icon icon={UserRound} size={size * 0.45} color="textSecondary" />
      )}
      {user.avatarUrl && <RemoteImage url={user.avatarUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
