import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Spot } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { CommentListSkeleton, CommentRow } from '../../../components/comments/CommentRow';
import { useCommentMenu } from '../../../components/comments/useCommentMenu';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useComments } from '../../../services/comments/useComments';
import { useMe } from '../../../services/session/sessionHooks';
import { formatCount, formatNumber } from '../../../ui/formatting';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { createStylesHook, radii, sizes } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const PREVIEW_COUNT = 2;
const PREVIEW_LINE_COUNT = 3;

/** The newest comments of `spot`. `children` is the control beside the heading. */
export function CommentsPreview({ spot, children }: { spot: Spot; children?: ReactNode }) {
  const { id: spotId, commentCount } = spot;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const me = useMe().data;
  const comments = useComments(spotId, { enabled: commentCount > 0 });
  const { openMenu, menuSheets } = useCommentMenu();
  const previewComments = comments.items?.slice(0, Math.min(commentCount, PREVIEW_COUNT)) ?? [];
  const isLoading = commentCount > 0 && !comments.items && !comments.error;

  return (
    <View style={styles.section}>
      <View style={styles.headingRow}>
        <Text role="heading" variant="bodyStrong" style={styles.heading}>
          {commentCount > 0 ? formatCount(commentCount, 'comment') : 'No comments yet'}
        </Text>
        {children}
      </View>
      <View style={commentCount > 0 && styles.list}>
        {isLoading && <CommentListSkeleton rowCount={Math.min(commentCount, PREVIEW_COUNT)} />}
        {previewComments.map((comment) => (
          <CommentRow key={comment.id} comment={comment} maxLineCount={PREVIEW_LINE_COUNT} onOpenMenu={openMenu} />
        ))}
      </View>
      {!isLoading && commentCount > previewComments.length && (
        <View style={styles.showAll}>
          <TextButton
            label={commentCount > 1 ? `View all ${formatNumber(commentCount)} comments` : 'View comment'}
            variant="captionStrong"
            onPress={() => navigation.navigate('Comments', { spotId })}
          />
        </View>
      )}
      <Touchable
        aria-label="Add a comment"
        onPress={() => navigation.navigate('Comments', { spotId, shouldFocusComposer: true })}
        style={styles.prompt}
      >
        {me && <Avatar user={me} size={32} />}
        <Text color="textSecondary" maxFontSizeMultiplier={1.6}>
          Add a comment…
        </Text>
      </Touchable>
      {menuSheets}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  section: { paddingTop: 2, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  headingRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  heading: { paddingVertical: 8 },
  list: { marginTop: -4, marginBottom: 10 },
  showAll: { marginTop: -10, alignItems: 'flex-start' },
  prompt: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
