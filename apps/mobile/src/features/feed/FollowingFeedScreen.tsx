import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { getData } from '../../api/apiClient';
import { BackHeader } from '../../components/BackHeader';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useApi } from '../../services/ServicesContext';
import { usePagedQuery } from '../../services/usePagedQuery';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { FeedCard } from './FeedCard';
import { FeedSkeleton } from './FeedSkeleton';

/** The spots of the people whom the viewer follows, newest first. */
export function FollowingFeedScreen() {
  const navigation = useAppNavigation();
  const api = useApi();
  const spots = usePagedQuery(['feed'], (cursor) => getData(api.GET('/v1/feed', { params: { query: { cursor } } })));
  const openFindPeople = () => navigation.navigate('FindPeople');

  return (
    <Screen>
      <BackHeader title="Following">
        {spots.items?.length !== 0 && <IconButton icon={UserPlus} label="Find people" onPress={openFindPeople} />}
      </BackHeader>
      <PagedList
        query={spots}
        renderItem={(spot) => <FeedCard spot={spot} />}
        skeleton={<FeedSkeleton />}
        emptyState={
          <EmptyState
            icon={Users}
            title="See what friends spot"
            message="Follow a few spotters and their newest finds will show up here."
            action={{ label: 'Find people', icon: UserPlus, onPress: openFindPeople }}
          />
        }
      />
    </Screen>
  );
}
