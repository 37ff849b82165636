import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useViewerId } from '../../services/session/sessionHooks';
import { ProfileMenu } from './ProfileMenu';
import { ProfileScrollView } from './ProfileScrollView';
import { useProfile } from './useProfile';

export function UserProfileScreen({ route }: RootScreenProps<'UserProfile'>) {
  const { userId } = route.params;
  const isOwn = useViewerId() === userId;
  const profile = useProfile(userId);
  return (
    <Screen>
      <BackHeader title={profile.data ? `@${profile.data.handle}` : ''}>
        {profile.data && !isOwn && <ProfileMenu profile={profile.data} />}
      </BackHeader>
      <ProfileScrollView query={profile} />
    </Screen>
  );
}
