import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getData } from '../../api/apiClient';
import { BackHeader } from '../../components/BackHeader';
import { PagedList } from '../../components/PagedList';
import { FollowButton } from '../../components/people/FollowButton';
import { UserListSkeleton } from '../../components/people/UserListSkeleton';
import { UserRow, useShouldStackControlPair } from '../../components/people/UserRow';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { peopleQueryKeys, type ListedUser } from '../../services/people/peopleQueries';
import { useApi } from '../../services/ServicesContext';
import { useViewerId } from '../../services/session/sessionHooks';
import { usePagedQuery } from '../../services/usePagedQuery';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';
import { FollowListEmptyState } from './FollowListEmptyState';
import { RemoveFollowerButton } from './RemoveFollowerButton';

const SEGMENTS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;

export function FollowListScreen({ route, navigation }: RootScreenProps<'FollowList'>) {
  const { userId, handle, listName } = route.params;
  const api = useApi();
  const isOwn = useViewerId() === userId;
  const canRemove = isOwn && listName === 'followers';
  const isPairStacked = useShouldStackControlPair() && canRemove;
  const users = usePagedQuery(
    peopleQueryKeys.followList(userId, listName),
    (cursor) => getData(api.GET(`/v1/users/{userId}/${listName}`, { params: { path: { userId }, query: { cursor } } })),
    { staleTime: 0 },
  );

  function renderUser(user: ListedUser): ReactElement {
    return (
      <UserRow user={user} hasTwoControls={canRemove}>
        <FollowButton user={user} followStatus={user.followStatus} style={isPairStacked && styles.stackedButton} />
        {canRemove && <RemoveFollowerButton key={user.id} isFullWidth={isPairStacked} follower={user} />}
      </UserRow>
    );
  }

  return (
    <Screen>
      <BackHeader title={`@${handle}`} />
      <View style={styles.segments}>
        <SegmentedControl
          segments={SEGMENTS}
          value={listName}
          onChange={(name) => navigation.setParams({ listName: name })}
        />
      </View>
      <PagedList
        key={listName}
        query={users}
        renderItem={renderUser}
        skeleton={<UserListSkeleton />}
        emptyState={<FollowListEmptyState listName={listName} isOwn={isOwn} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stackedButton: { flexGrow: 1 },
  segments: { paddingHorizontal: spacing.screenMargin, paddingBottom: 8 },
});
