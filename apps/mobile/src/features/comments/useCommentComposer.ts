import { commentTextSchema } from '@carspotting/domain/comments';
import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage } from '../../api/apiError';
import { usePushInvitation } from '../../components/push/usePushInvitation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { postComment } from '../../services/comments/comments';
import { useAccount, useAdapters } from '../../services/ServicesContext';

const DISCARD_CONFIRMATION = {
  title: 'Discard your comment?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep writing',
  isDestructive: true,
};

interface CommentComposerState {
  text: string;
  setText: (text: string) => void;
  errorMessage: string | null;
  canPost: boolean;
  isPosting: boolean;
  submitComment: () => void;
}

/** Holds the text of a new comment until the API has stored it, and asks before leaving the screen with it. */
export function useCommentComposer(spotId: string, onPosted: () => void): CommentComposerState {
  const navigation = useAppNavigation();
  const account = useAccount();
  const { device, dialogs, haptics } = useAdapters();
  const invitePush = usePushInvitation();
  const [text, setText] = useState('');
  const parsedText = commentTextSchema.safeParse(text);
  const hasText = text.trim() !== '';

  const post = useMutation({
    mutationFn: (body: { id: string; text: string; typedText: string }) =>
      postComment(account, spotId, { id: body.id, text: body.text }),
    onSuccess(_result, { typedText }) {
      // Text that was typed during the request stays.
      setText((currentText) => currentText.replace(typedText, ''));
      haptics.playFeedback('success');
      onPosted();
      invitePush('Get a notification when people comment on your spots?');
    },
  });

  usePreventRemove(hasText, ({ data }) => {
    void dialogs.requestConfirmation(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  function submitComment(): void {
    if (!parsedText.success || post.isPending) return;
    // The API can have stored a failed attempt, so a retry of the same text repeats its id.
    const isRetry = post.isError && post.variables.text === parsedText.data;
    post.mutate({ id: isRetry ? post.variables.id : device.createUuid(), text: parsedText.data, typedText: text });
  }

  const validationMessage = parsedText.error?.issues[0]?.message;
  const requestMessage = post.error && `Couldn’t post your comment. ${getErrorMessage(post.error)}`;
  return {
    text,
    setText,
    errorMessage: hasText ? (validationMessage ?? requestMessage) : null,
    canPost: parsedText.success,
    isPosting: post.isPending,
    submitComment,
  };
}
