import { parseISO } from 'date-fns/parseISO';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Comment } from '../../services/comments/comments';
import { formatRelativeTime } from '../../ui/formatting';
import { IconButton } from '../../ui/IconButton';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { radii, sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Avatar } from '../Avatar';
import { HandleText } from '../HandleText';

const AVATAR_SIZE = 34;
const AVATAR_GAP = 10;

interface CommentRowProps {
  comment: Comment;
  maxLineCount?: number;
  onOpenMenu: (comment: Comment) => void;
}

export const CommentRow = memo(function CommentRow({ comment, maxLineCount, onOpenMenu }: CommentRowProps) {
  const navigation = useAppNavigation();
  const { author } = comment;
  const time = formatRelativeTime(parseISO(comment.createdAt));
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Touchable
          aria-label={`Profile of @${author.handle}`}
          accessibilityValue={{ text: time }}
          onPress={() => navigation.navigate('UserProfile', { userId: author.id })}
          style={styles.author}
        >
          <View style={styles.avatar}>
            <Avatar user={author} size={AVATAR_SIZE} />
          </View>
          <HandleText
            handle={author.handle}
            variant="captionStrong"
            maxFontSizeMultiplier={1.3}
            style={styles.handle}
          />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {time}
          </Text>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          label={`Actions for the comment by @${author.handle}`}
          variant="plain"
          diameter={30}
          color="textSecondary"
          onPress={() => onOpenMenu(comment)}
          style={styles.menuButton}
        />
      </View>
      <View style={styles.body}>
        <Text numberOfLines={maxLineCount}>{comment.text}</Text>
      </View>
    </View>
  );
});

export function CommentListSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.skeletonRow}>
          <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
          <View style={styles.skeletonTexts}>
            <SkeletonBlock width="35%" height={10} />
            <SkeletonBlock width={rowIndex % 2 === 0 ? '85%' : '60%'} height={14} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 4 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  author: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: 13,
    paddingLeft: AVATAR_SIZE + AVATAR_GAP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  avatar: { position: 'absolute', left: 0, top: 15 },
  handle: { maxWidth: '100%' },
  menuButton: { marginLeft: 'auto', alignItems: 'flex-end' },
  body: { marginTop: -12, paddingLeft: AVATAR_SIZE + AVATAR_GAP, pointerEvents: 'none' },
  skeletonRow: { paddingTop: 15, paddingBottom: 9, flexDirection: 'row', alignItems: 'center', gap: AVATAR_GAP },
  skeletonTexts: { flex: 1, gap: 8 },
});
