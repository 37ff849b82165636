import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useFollowerRemoval } from '../../components/people/useFollowerRemoval';
import type { UserReference } from '../../services/people/peopleQueries';
import { IconButton } from '../../ui/IconButton';

export function RemoveFollowerButton({ follower }: { follower: UserReference }) {
  const { isRemoving, requestRemoval } = useFollowerRemoval(follower);
  return (
    <IconButton
      icon={X}
      label={`Remove @${follower.handle}`}
      variant="plain"
      color="textSecondary"
      diameter={34}
      isDisabled={isRemoving}
      onPress={requestRemoval}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginLeft: -8, marginRight: -10 } });
