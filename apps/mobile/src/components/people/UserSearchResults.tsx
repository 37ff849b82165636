import Share from 'lucide-react-native/icons/share';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getData } from '../../api/apiClient';
import { peopleQueryKeys, type ListedUser } from '../../services/people/peopleQueries';
import { useApi } from '../../services/ServicesContext';
import { usePagedQuery } from '../../services/usePagedQuery';
import { EmptyState } from '../../ui/EmptyState';
import { spacing } from '../../ui/theme';
import { PagedList } from '../PagedList';
import { RetryState } from '../RetryState';
import { FollowButton } from './FollowButton';
import { UserListSkeleton } from './UserListSkeleton';
import { UserRow } from './UserRow';
import { useShareProfile } from './useShareProfile';

function renderUser(user: ListedUser): ReactElement {
  return (
    <UserRow user={user}>
      <FollowButton user={user} followStatus={user.followStatus} />
    </UserRow>
  );
}

/** Aligns `children` to the top, where the open keyboard does not cover them. */
function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/** The users whose handle matches `searchText`, as `SearchBox` reports it. It fills the rest of the screen. */
export function UserSearchResults({ searchText }: { searchText: string }) {
  const api = useApi();
  const shareProfile = useShareProfile();
  const query = searchText.replace(/^@/, '').toLowerCase();
  const users = usePagedQuery(
    peopleQueryKeys.userSearch(query),
    () => getData(api.GET('/v1/users', { params: { query: { query } } })),
    { enabled: query !== '' },
  );
  const inviteAction = { label: 'Invite a friend', icon: Share, onPress: () => shareProfile() };

  if (query === '') {
    return (
      <AboveKeyboard>
        <EmptyState
          icon={UsersRound}
          title="Spot with friends"
          message="Search by handle, or send them a link to your profile."
          action={inviteAction}
        />
      </AboveKeyboard>
    );
  }
  if (!users.items && users.error) {
    return (
      <AboveKeyboard>
        <RetryState error={users.error} onRetry={users.refresh} />
      </AboveKeyboard>
    );
  }

  // The wrapper keeps it at the top, above the keyboard.
  const emptyState = (
    <View>
      <EmptyState
        icon={UserRoundSearch}
        title="Nobody by that handle"
        message="Check the spelling, or invite them to join."
        action={inviteAction}
      />
    </View>
  );
  return <PagedList query={users} renderItem={renderUser} skeleton={<UserListSkeleton />} emptyState={emptyState} />;
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.screenMargin } });
