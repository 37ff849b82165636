import Share from 'lucide-react-native/icons/share';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { useShareProfile } from '../../components/people/useShareProfile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowPanel } from '../../ui/Panel';
import { spacing } from '../../ui/theme';
import { FollowRequestsLink } from './FollowRequestsLink';

export function OwnProfileActions({ isPrivate }: { isPrivate: boolean }) {
  const navigation = useAppNavigation();
  const shareProfile = useShareProfile();
  return (
    <>
      <View style={styles.row}>
        <Button
          isCompact
          variant="secondary"
          label="Edit profile"
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          label="Invite a friend"
          icon={Share}
          onPress={shareProfile}
          style={styles.button}
        />
      </View>
      <RowPanel>
        <ListRow icon={Trophy} title="Leaderboard" onPress={() => navigation.navigate('Leaderboard')} />
      </RowPanel>
      {isPrivate && <FollowRequestsLink />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gridGap },
  button: { flexGrow: 1, minWidth: '40%' },
});
