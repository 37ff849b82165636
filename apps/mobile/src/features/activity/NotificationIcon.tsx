import type { NotificationType } from '@carspotting/domain/notifications/notificationTypes';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import type { Notification } from '../../services/notifications/notificationQueries';
import { Icon } from '../../ui/Icon';
import { radii, useTheme, type ColorName } from '../../ui/theme';

const DIAMETER = 40;

interface TypeIcon {
  icon: LucideIcon;
  color: ColorName;
}

const DEFAULT_ICON: TypeIcon = { icon: Bell, color: 'textSecondary' };
const ICONS_BY_TYPE: Partial<Record<NotificationType, TypeIcon>> = {
  codWin: { icon: Trophy, color: 'accentText' },
  correctionApplied: { icon: BadgeCheck, color: 'successText' },
  correctionClosed: { icon: PencilOff, color: 'textSecondary' },
  contentRemoved: { icon: ShieldAlert, color: 'dangerText' },
  contentRestored: { icon: ShieldCheck, color: 'successText' },
  accountSuspended: { icon: ShieldAlert, color: 'dangerText' },
  accountReinstated: { icon: ShieldCheck, color: 'successText' },
  moderationWork: { icon: Shield, color: 'accentText' },
};

/** The actor's avatar, or the type's icon when no user caused the notification. */
export function NotificationIcon({ notification: { actor, type } }: { notification: Notification }) {
  const { colors } = useTheme();
  if (actor) return <Avatar user={actor} size={DIAMETER} />;
  const { icon, color } = ICONS_BY_TYPE[type] ?? DEFAULT_ICON;
  return (
    <View style={styles.disc}>
      <View style={[styles.tint, { backgroundColor: colors[color] }]} />
      <Icon icon={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  tint: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.16 },
});
