import Settings from 'lucide-react-native/icons/settings';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useMe, useViewerId } from '../../services/session/sessionHooks';
import { HeaderBar } from '../../ui/HeaderBar';
import { IconButton } from '../../ui/IconButton';
import { ProfileScrollView } from './ProfileScrollView';
import { useProfile } from './useProfile';

export function OwnProfileScreen() {
  const navigation = useAppNavigation();
  const me = useMe().data;
  const profile = useProfile(useViewerId());
  return (
    <Screen>
      <HeaderBar
        title={me ? `@${me.handle}` : ''}
        leading={
          <IconButton icon={UserRoundSearch} label="Find people" onPress={() => navigation.navigate('FindPeople')} />
        }
        trailing={<IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />}
      />
      <ProfileScrollView query={profile} />
    </Screen>
  );
}
