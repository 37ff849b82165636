import Share from 'lucide-react-native/icons/share';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useShareProfile } from '../../components/people/useShareProfile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../../ui/EmptyState';

export function FollowListEmptyState({ listName, isOwn }: { listName: 'followers' | 'following'; isOwn: boolean }) {
  const navigation = useAppNavigation();
  const shareProfile = useShareProfile();

  if (listName === 'followers') {
    return (
      <EmptyState
        icon={UsersRound}
        title="No followers yet"
        message={isOwn ? 'Send your friends a link to your garage.' : 'People who follow them will show up here.'}
        action={isOwn ? { label: 'Invite a friend', icon: Share, onPress: shareProfile } : undefined}
      />
    );
  }
  const findAction = { label: 'Find people', icon: UserRoundSearch, onPress: () => navigation.navigate('FindPeople') };
  return (
    <EmptyState
      icon={UsersRound}
      title="Not following anyone"
      message={isOwn ? 'Follow other spotters to see what they find.' : 'People they follow will show up here.'}
      action={isOwn ? findAction : undefined}
    />
  );
}
