import Share from 'lucide-react-native/icons/share';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { BackHeader } from '../../components/BackHeader';
import { PagedList } from '../../components/PagedList';
import { FollowRequestButtons } from '../../components/people/FollowRequestButtons';
import { UserListSkeleton } from '../../components/people/UserListSkeleton';
import { UserRow, useShouldStackControlPair } from '../../components/people/UserRow';
import { useShareProfile } from '../../components/people/useShareProfile';
import { Screen } from '../../components/Screen';
import type { ListedUser } from '../../services/people/peopleQueries';
import { useFollowRequests } from '../../services/people/useFollowRequests';
import { EmptyState } from '../../ui/EmptyState';

function RequestRow({ user }: { user: ListedUser }) {
  const isStacked = useShouldStackControlPair();
  return (
    <UserRow hasTwoControls user={user}>
      <FollowRequestButtons key={user.id} isFullWidth={isStacked} user={user} />
    </UserRow>
  );
}

export function FollowRequestsScreen() {
  const requests = useFollowRequests();
  const shareProfile = useShareProfile();
  const emptyState = (
    <EmptyState
      icon={UserRoundCheck}
      title="No requests waiting"
      message="People who ask to follow you will show up here."
      action={{ label: 'Invite a friend', icon: Share, onPress: () => shareProfile() }}
    />
  );
  return (
    <Screen>
      <BackHeader title="Follow requests" />
      <PagedList
        query={requests}
        renderItem={(user) => <RequestRow user={user} />}
        skeleton={<UserListSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
