import { joinSegments } from '@carspotting/domain/notifications/notificationText';
import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { FollowRequestButtons } from '../../components/people/FollowRequestButtons';
import { RemoteImage } from '../../components/RemoteImage';
import type { Notification } from '../../services/notifications/notificationQueries';
import { formatRelativeTime } from '../../ui/formatting';
import { Text } from '../../ui/Text';
import { createStylesHook, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { NotificationIcon } from './NotificationIcon';

interface NotificationRowProps {
  notification: Notification;
  isHighlighted: boolean;
  onPress: () => void;
}

export function NotificationRow({ notification, isHighlighted, onPress }: NotificationRowProps) {
  const styles = useStyles();
  const { type, segments, actor, spot, createdAt } = notification;
  const time = formatRelativeTime(parseISO(createdAt));
  return (
    <View style={[styles.row, isHighlighted && styles.highlightedRow]}>
      {isHighlighted && <View style={styles.unreadDot} />}
      <Touchable
        aria-label={`${isHighlighted ? 'New: ' : ''}${joinSegments(segments)} ${time}`}
        onPress={onPress}
        style={styles.content}
      >
        <NotificationIcon notification={notification} />
        <Text style={styles.text}>
          {segments.map(({ text, isStrong }, index) => (
            <Text key={index} variant={isStrong ? 'bodyStrong' : 'body'}>
              {text}
            </Text>
          ))}{' '}
          <Text variant="caption" color="textSecondary">
            {time.replace(/ /g, '\u00A0')}
          </Text>
        </Text>
        {spot && <RemoteImage url={spot.thumbnailUrl} thumbHash={spot.thumbHash} style={styles.thumbnail} />}
      </Touchable>
      {type === 'followRequest' && actor && <FollowRequestButtons key={actor.id} user={actor} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingHorizontal: spacing.screenMargin, flexDirection: 'row', alignItems: 'center', gap: 8 },
  highlightedRow: { backgroundColor: colors.surface },
  unreadDot: {
    position: 'absolute',
    left: 5,
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.accentText,
  },
  content: { flex: 1, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  thumbnail: {
    width: sizes.touchTarget * THUMBNAIL_ASPECT_RATIO,
    height: sizes.touchTarget,
    borderRadius: 8,
    backgroundColor: colors.surfaceRaised,
  },
}));
