import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { getData } from '../../api/apiClient';
import type { Schemas } from '../../api/types';
import { BackHeader } from '../../components/BackHeader';
import { PagedList } from '../../components/PagedList';
import { UserListSkeleton } from '../../components/people/UserListSkeleton';
import { UserRow } from '../../components/people/UserRow';
import { Screen } from '../../components/Screen';
import { useApi } from '../../services/ServicesContext';
import { usePagedQuery } from '../../services/usePagedQuery';
import { EmptyState } from '../../ui/EmptyState';
import { formatDate } from '../../ui/formatting';
import { UnblockButton } from './UnblockButton';

function renderBlockedUser(user: Schemas['BlockedUser']): ReactElement {
  return (
    <UserRow
      user={{ ...user, avatarUrl: null }}
      subtitle={`Blocked ${formatDate(new Date(user.blockedAt))}`}
      onPress={null}
    >
      <UnblockButton key={user.id} user={user} />
    </UserRow>
  );
}

export function BlockedUsersScreen() {
  const api = useApi();
  const blockedUsers = usePagedQuery(
    ['blockedUsers'],
    (cursor) => getData(api.GET('/v1/me/blocked', { params: { query: { cursor } } })),
    { staleTime: 0 },
  );
  const emptyState = (
    <EmptyState
      icon={Ban}
      title="Nobody blocked"
      message="You can block someone from the menu on their profile, spot or comment."
    />
  );
  return (
    <Screen>
      <BackHeader title="Blocked accounts" />
      <PagedList
        query={blockedUsers}
        renderItem={renderBlockedUser}
        skeleton={<UserListSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
