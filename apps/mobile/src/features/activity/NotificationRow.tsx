import { joinSegments } from '@carspotting/domain/notifications/notificationText';
import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { FollowRequestButtons } from '../../components/people/FollowRequestButtons';
import { RemoteImage } from '../../components/RemoteImage';
import type { Notification } from '../../services/notifications/notificationQueries';
import { formatRelativeTime } from '../../ui/formatting';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { createStylesHook, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useHasLargeText, useTextScaledWidth } from '../../ui/useTextScaledWidth';
import { NOTIFICATION_ICON_SIZE, NotificationIcon } from './NotificationIcon';

/** Below this text-scaled width, the buttons of a follow request move under the text. */
const MIN_INLINE_WIDTH = 375;
const COLUMN_GAP = 12;
const UNREAD_DOT_SIZE = 6;
const THUMBNAIL_SIZE = { width: sizes.touchTarget * THUMBNAIL_ASPECT_RATIO, height: sizes.touchTarget };
const THUMBNAIL_RADIUS = 8;
const SKELETON_LINE_WIDTHS = ['60%', '35%', '70%', '45%', '55%', '30%', '65%'] as const;

interface NotificationRowProps {
  notification: Notification;
  isHighlighted: boolean;
  onPress: () => void;
}

export function NotificationRow({ notification, isHighlighted, onPress }: NotificationRowProps) {
  const styles = useStyles();
  const { type, segments, actor, spot, createdAt } = notification;
  const requester = type === 'followRequest' ? actor : null;
  const canFitButtonsInline = useTextScaledWidth() >= MIN_INLINE_WIDTH;
  const hasLargeText = useHasLargeText();
  const time = formatRelativeTime(parseISO(createdAt));

  const sentence = segments.map(({ text, isStrong }, index) => (
    <Text key={index} variant={isStrong ? 'bodyStrong' : 'body'}>
      {text}
    </Text>
  ));
  const timeText = (
    <Text variant="caption" color="textSecondary">
      {time.replace(/ /g, '\u00A0')}
    </Text>
  );

  return (
    <View style={[styles.container, isHighlighted && styles.highlightedContainer]}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${isHighlighted ? 'New: ' : ''}${joinSegments(segments)} ${time}`}
          onPress={onPress}
          style={styles.button}
        >
          <View style={styles.columns}>
            <View>
              <NotificationIcon notification={notification} />
              {isHighlighted && <View style={styles.unreadDot} />}
            </View>
            <View style={styles.textColumn}>
              {hasLargeText ? (
                timeText
              ) : (
                <Text>
                  {sentence} {timeText}
                </Text>
              )}
            </View>
            {spot && <RemoteImage url={spot.thumbnailUrl} thumbHash={spot.thumbHash} style={styles.thumbnail} />}
          </View>
          {hasLargeText && <Text>{sentence}</Text>}
        </Touchable>
        {requester && canFitButtonsInline && <FollowRequestButtons key={requester.id} user={requester} />}
      </View>
      {requester && !canFitButtonsInline && (
        <View style={[styles.requestLine, !hasLargeText && styles.indentedLine]}>
          <FollowRequestButtons key={requester.id} isFullWidth user={requester} />
        </View>
      )}
    </View>
  );
}

export function NotificationListSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={[styles.container, styles.skeleton]}>
      <SkeletonBlock width={48} height={12} />
      {SKELETON_LINE_WIDTHS.map((lineWidth) => (
        <View key={lineWidth} style={styles.columns}>
          <SkeletonBlock width={NOTIFICATION_ICON_SIZE} height={NOTIFICATION_ICON_SIZE} radius={radii.pill} />
          <View style={styles.textColumn}>
            <SkeletonBlock height={12} />
            <SkeletonBlock width={lineWidth} height={12} />
          </View>
          <SkeletonBlock {...THUMBNAIL_SIZE} radius={THUMBNAIL_RADIUS} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { paddingHorizontal: spacing.screenMargin },
  highlightedContainer: { backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  button: { flex: 1, paddingVertical: 10, gap: 4 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP },
  textColumn: { flex: 1, gap: 8 },
  unreadDot: {
    position: 'absolute',
    top: (NOTIFICATION_ICON_SIZE - UNREAD_DOT_SIZE) / 2,
    left: -(spacing.screenMargin + UNREAD_DOT_SIZE) / 2,
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accentText,
  },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: THUMBNAIL_RADIUS, backgroundColor: colors.surfaceRaised },
  requestLine: { paddingBottom: 10 },
  indentedLine: { paddingLeft: NOTIFICATION_ICON_SIZE + COLUMN_GAP },
  skeleton: { gap: 20 },
}));
