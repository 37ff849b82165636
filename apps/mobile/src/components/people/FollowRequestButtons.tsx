import { useMutation } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/apiError';
import { answerFollowRequest } from '../../services/people/follows';
import type { UserReference } from '../../services/people/peopleQueries';
import { useAccount } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useToast } from '../../ui/Toast';

interface FollowRequestButtonsProps {
  user: UserReference;
  /** Set when the buttons have a line to themselves: they fill it, and Decline shows its label. */
  isFullWidth?: boolean;
}

/** Answers the follow request of `user`. In a recycling list, set `key` to the user's id. */
export function FollowRequestButtons({ user, isFullWidth }: FollowRequestButtonsProps) {
  const account = useAccount();
  const showToast = useToast();
  const answer = useMutation({
    mutationFn: (isAccepted: boolean) => answerFollowRequest(account, user.id, isAccepted),
    onSuccess: (_result, isAccepted) => showToast(isAccepted ? `@${user.handle} now follows you` : 'Request declined'),
    onError: (error) => showToast(getErrorMessage(error)),
  });

  const declineLabel = `Decline @${user.handle}`;
  const declineButton = isFullWidth ? (
    <Button
      isCompact
      variant="secondary"
      label="Decline"
      accessibilityLabel={declineLabel}
      isBusy={answer.isPending && !answer.variables}
      isDisabled={answer.isPending && answer.variables}
      onPress={() => answer.mutate(false)}
      style={styles.growingButton}
    />
  ) : (
    <IconButton
      icon={X}
      label={declineLabel}
      variant="plain"
      color="textSecondary"
      diameter={34}
      isDisabled={answer.isPending}
      onPress={() => answer.mutate(false)}
    />
  );

  return (
    <View style={isFullWidth ? styles.fullWidthButtons : styles.buttons}>
      <Button
        isCompact
        label="Accept"
        accessibilityLabel={`Accept @${user.handle}`}
        isBusy={answer.isPending && answer.variables}
        isDisabled={answer.isPending && !answer.variables}
        onPress={() => answer.mutate(true)}
        style={isFullWidth && styles.growingButton}
      />
      {declineButton}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { marginRight: -10, flexDirection: 'row', alignItems: 'center' },
  fullWidthButtons: { flexGrow: 1, flexDirection: 'row', gap: 8 },
  growingButton: { flexGrow: 1 },
});
