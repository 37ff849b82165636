import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useFollowerRemoval } from '../../components/people/useFollowerRemoval';
import type { UserReference } from '../../services/people/peopleQueries';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';

interface RemoveFollowerButtonProps {
  follower: UserReference;
  /** Shows a label instead of an icon, and fills the rest of the line. */
  isFullWidth: boolean;
}

export function RemoveFollowerButton({ follower, isFullWidth }: RemoveFollowerButtonProps) {
  const { isRemoving, requestRemoval } = useFollowerRemoval(follower);
  const accessibilityLabel = `Remove @${follower.handle}`;
  if (isFullWidth) {
    return (
      <Button
        isCompact
        variant="secondary"
        label="Remove"
        accessibilityLabel={accessibilityLabel}
        isBusy={isRemoving}
        onPress={requestRemoval}
        style={styles.fullWidthButton}
      />
    );
  }
  return (
    <IconButton
      icon={X}
      label={accessibilityLabel}
      variant="plain"
      color="textSecondary"
      diameter={34}
      isDisabled={isRemoving}
      onPress={requestRemoval}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  fullWidthButton: { flexGrow: 1 },
  button: { marginLeft: -8, marginRight: -10 },
});
