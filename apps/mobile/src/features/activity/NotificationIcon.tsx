import type { NotificationType } from '@carspotting/domain/notifications/notificationTypes';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import type { Notification } from '../../services/notifications/notificationQueries';
import { Icon } from '../../ui/Icon';
import { createStylesHook, radii, useTheme, type ColorName } from '../../ui/theme';

export const NOTIFICATION_ICON_SIZE = 40;
const BADGE_SIZE = 22;

interface TypeIcon {
  icon: LucideIcon;
  color: ColorName;
  isFilled?: boolean;
}

const DEFAULT_ICON: TypeIcon = { icon: Bell, color: 'textSecondary' };
const ICONS_BY_TYPE: Partial<Record<NotificationType, TypeIcon>> = {
  like: { icon: Heart, color: 'like', isFilled: true },
  comment: { icon: MessageCircle, color: 'text' },
  follow: { icon: UserRoundPlus, color: 'text' },
  followRequest: { icon: UserRoundPlus, color: 'accentText' },
  followAccepted: { icon: UserRoundCheck, color: 'successText' },
  correctionProposed: { icon: PencilLine, color: 'accentText' },
  codWin: { icon: Trophy, color: 'accentText' },
  correctionApplied: { icon: BadgeCheck, color: 'successText' },
  correctionClosed: { icon: PencilOff, color: 'textSecondary' },
  contentRemoved: { icon: ShieldAlert, color: 'dangerText' },
  contentRestored: { icon: ShieldCheck, color: 'successText' },
  accountSuspended: { icon: ShieldAlert, color: 'dangerText' },
  accountReinstated: { icon: ShieldCheck, color: 'successText' },
  moderationWork: { icon: Shield, color: 'accentText' },
};

/** The actor's avatar with the type's icon as a badge, or that icon alone when no user caused the notification. */
export function NotificationIcon({ notification: { actor, type } }: { notification: Notification }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const typeIcon = ICONS_BY_TYPE[type] ?? DEFAULT_ICON;
  if (actor) {
    return (
      <View>
        <Avatar user={actor} size={NOTIFICATION_ICON_SIZE} />
        <View style={styles.badge}>
          <Icon {...typeIcon} size={11} />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.disc}>
      <View style={[styles.tint, { backgroundColor: colors[typeIcon.color] }]} />
      <Icon {...typeIcon} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  disc: {
    width: NOTIFICATION_ICON_SIZE,
    height: NOTIFICATION_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tint: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.16 },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -5,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surfaceRaised,
  },
}));
