import type { FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isNotFoundError } from '../../api/apiError';
import { BackHeader } from '../../components/BackHeader';
import { CommentListSkeleton, CommentRow } from '../../components/comments/CommentRow';
import { useCommentMenu } from '../../components/comments/useCommentMenu';
import { NotAvailableState } from '../../components/NotAvailableState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SpotRow } from '../../components/SpotRow';
import { isSpotBelow } from '../../navigation/isSpotBelow';
import type { RootScreenProps } from '../../navigation/routes';
import type { Comment } from '../../services/comments/comments';
import { useComments } from '../../services/comments/useComments';
import { useSpot } from '../../services/spots/useSpot';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/formatting';
import { createStylesHook } from '../../ui/theme';
import { CommentComposer } from './CommentComposer';

export function CommentsScreen({ route, navigation }: RootScreenProps<'Comments'>) {
  const { spotId, shouldFocusComposer = false } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const spot = useSpot(spotId).data;
  const comments = useComments(spotId, { staleTime: 0 });
  const { openMenu, menuSheets } = useCommentMenu();
  const listRef = useRef<FlashListRef<Comment>>(null);

  function openSpot(): void {
    if (isSpotBelow(navigation.getState(), spotId)) navigation.goBack();
    else navigation.navigate('SpotDetail', { spotId });
  }

  const header = spot && (
    <View style={styles.header}>
      <SpotRow spot={spot} caption={`@${spot.ownerHandle}`} onPress={openSpot} />
    </View>
  );

  return (
    <Screen>
      <BackHeader title={spot?.commentCount ? formatCount(spot.commentCount, 'comment') : 'Comments'} />
      {isNotFoundError(comments.error) ? (
        <NotAvailableState />
      ) : (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.content}>
          <PagedList
            isAboveBottomBar
            listRef={listRef}
            query={comments}
            header={header}
            renderItem={(comment) => <CommentRow comment={comment} onOpenMenu={openMenu} />}
            skeleton={<CommentListSkeleton rowCount={6} />}
            emptyState={
              <EmptyState icon={MessageCircle} title="No comments yet" message="Be the first to say something." />
            }
          />
          <CommentComposer
            spotId={spotId}
            shouldFocus={shouldFocusComposer}
            onPosted={() => listRef.current?.scrollToTop({ animated: true })}
          />
        </KeyboardAvoidingView>
      )}
      {menuSheets}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flex: 1 },
  header: {
    marginBottom: 2,
    paddingBottom: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
