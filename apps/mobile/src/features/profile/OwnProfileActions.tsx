import Share from 'lucide-react-native/icons/share';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { useShareProfile } from '../../components/people/useShareProfile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { sizes } from '../../ui/theme';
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
          label="Leaderboard"
          icon={Trophy}
          onPress={() => navigation.navigate('Leaderboard')}
          style={styles.button}
        />
        <View style={styles.lastButtons}>
          <Button
            isCompact
            variant="secondary"
            label="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
            style={styles.button}
          />
          <IconButton
            icon={Share}
            label="Invite a friend"
            variant="raised"
            diameter={sizes.touchTarget}
            onPress={shareProfile}
          />
        </View>
      </View>
      {isPrivate && <FollowRequestsLink />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // With large text these two wrap together, so that the icon is never alone on a line.
  lastButtons: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 12 },
});
