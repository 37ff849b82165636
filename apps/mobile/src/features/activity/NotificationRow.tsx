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
import { useTextScaledWidth } from '../../ui/useTextScaledWidth';
import { NotificationIcon } from './NotificationIcon';

/** Below this text-scaled width, the buttons of a follow request move under the text. */
const MIN_INLINE_WIDTH = 375;

interface NotificationRowProps {
  notification: Notification;
  isHighlighted: boolean;
  onPress: () => void;
}

export function NotificationRow({ notification, isHighlighted, onPress }: NotificationRowProps) {
  const styles = useStyles();
  const { type, segments, actor, spot, createdAt } = notification;
  const requester = type === 'followRequest' ? actor : null;
  const isStacked = useTextScaledWidth() < MIN_INLINE_WIDTH && requester !== null;
  const time = formatRelativeTime(parseISO(createdAt));
  return (
    <View style={[styles.row, isStacked && styles.stackedRow, isHighlighted && styles.highlightedRow]}>
      <Touchable
        aria-label={`${isHighlighted ? 'New: ' : ''}${joinSegments(segments)} ${time}`}
        onPress={onPress}
        style={[styles.content, isStacked && styles.stackedContent]}
      >
        <View>
          <NotificationIcon notification={notification} />
          {isHighlighted && <View style={styles.unreadDot} />}
        </View>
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
      {requester && <FollowRequestButtons key={requester.id} user={requester} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingHorizontal: spacing.screenMargin, flexDirection: 'row', alignItems: 'center', gap: 8 },
  stackedRow: { paddingBottom: 10, flexWrap: 'wrap', justifyContent: 'flex-end', gap: 0 },
  highlightedRow: { backgroundColor: colors.surface },
  unreadDot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  stackedContent: { flexBasis: '100%' },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1, minWidth: 0 },
  thumbnail: {
    width: sizes.touchTarget * THUMBNAIL_ASPECT_RATIO,
    height: sizes.touchTarget,
    borderRadius: 8,
    backgroundColor: colors.surfaceRaised,
  },
}));
