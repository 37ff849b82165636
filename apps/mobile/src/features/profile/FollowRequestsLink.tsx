import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useFollowRequests } from '../../services/people/useFollowRequests';
import { ListRow } from '../../ui/ListRow';
import { RowPanel } from '../../ui/Panel';

/** Renders nothing while no request is waiting. */
export function FollowRequestsLink() {
  const navigation = useAppNavigation();
  const { items = [], hasNextPage } = useFollowRequests();
  if (items.length === 0) return null;
  return (
    <RowPanel>
      <ListRow
        icon={UserRoundPlus}
        title="Follow requests"
        subtitle={`${items.length}${hasNextPage ? '+' : ''} waiting for your answer`}
        onPress={() => navigation.navigate('FollowRequests')}
      />
    </RowPanel>
  );
}
