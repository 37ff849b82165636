import type { FollowStatus } from '@carspotting/domain/follows';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { getErrorMessage } from '../../api/apiError';
import { followUser, unfollowUser } from '../../services/people/follows';
import type { UserReference } from '../../services/people/peopleQueries';
import { useAccount, useAdapters } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/Toast';
import { usePushInvitation } from '../push/usePushInvitation';

interface FollowButtonProps {
  user: UserReference & { isPrivate?: boolean };
  followStatus: FollowStatus;
  style?: StyleProp<ViewStyle>;
}

interface FollowChange {
  userId: string;
  expectedStatus: FollowStatus;
}

/** Shows the expected status at once, and the previous one if the request fails. Renders nothing for the viewer. */
export function FollowButton({ user, followStatus, style }: FollowButtonProps) {
  const account = useAccount();
  const { dialogs, haptics } = useAdapters();
  const showToast = useToast();
  const invitePush = usePushInvitation();
  const change = useMutation({
    async mutationFn({ userId, expectedStatus }: FollowChange) {
      if (expectedStatus === 'none') return unfollowUser(account, userId);
      const isRequest = (await followUser(account, userId)) === 'pending';
      invitePush(isRequest ? 'Get a notification when they accept?' : 'Get a notification when they follow back?');
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });
  if (user.id === account.userId) return null;

  // A list recycles this component for other users.
  const isChanging = change.isPending && change.variables.userId === user.id;
  const status = isChanging ? change.variables.expectedStatus : followStatus;
  const label = { none: user.isPrivate ? 'Request' : 'Follow', pending: 'Requested', active: 'Following' }[status];

  function confirmUnfollow(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: `Unfollow @${user.handle}?`,
      message: 'This account is private. You’ll have to ask again to see their spots.',
      confirmLabel: 'Unfollow',
      isDestructive: true,
    });
  }

  async function toggleFollow(): Promise<void> {
    if (isChanging) return;
    if (status === 'active' && user.isPrivate && !(await confirmUnfollow())) return;
    const followedStatus = user.isPrivate ? 'pending' : 'active';
    haptics.playFeedback('selection');
    change.mutate({ userId: user.id, expectedStatus: status === 'none' ? followedStatus : 'none' });
  }

  return (
    <Button
      isCompact
      label={label}
      accessibilityLabel={`${label} @${user.handle}`}
      variant={status === 'none' ? 'primary' : 'secondary'}
      onPress={() => void toggleFollow()}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 96 } });
