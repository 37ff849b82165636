import { listPushGroups } from '@carspotting/domain/notifications/pushGroups';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getData } from '../../api/apiClient';
import { BackHeader } from '../../components/BackHeader';
import { UserListSkeleton } from '../../components/people/UserListSkeleton';
import { PushPermissionNotice } from '../../components/push/PushPermissionNotice';
import { RetryState } from '../../components/RetryState';
import { Screen } from '../../components/Screen';
import { notificationQueryKeys } from '../../services/notifications/notificationQueries';
import { useApi } from '../../services/ServicesContext';
import { useMe } from '../../services/session/sessionHooks';
import { Panel, RowPanel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { PushGroupSwitch } from './PushGroupSwitch';

export function NotificationSettingsScreen() {
  const api = useApi();
  const insets = useSafeAreaInsets();
  const isModerator = useMe().data?.role === 'moderator';
  const {
    data: preferences,
    error,
    refetch,
  } = useQuery({
    queryKey: notificationQueryKeys.pushPreferences,
    queryFn: () => getData(api.GET('/v1/me/push-preferences')),
  });

  function renderPlaceholder(): ReactNode {
    if (error) return <RetryState title="Couldn’t load your settings" error={error} onRetry={refetch} />;
    return (
      <Panel>
        <UserListSkeleton />
      </Panel>
    );
  }

  return (
    <Screen>
      <BackHeader title="Notifications" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.screenMargin }]}>
        <PushPermissionNotice />
        {preferences ? (
          <>
            <RowPanel>
              {listPushGroups(isModerator).map((group) => (
                <PushGroupSwitch key={group} group={group} isEnabled={preferences[group]} />
              ))}
            </RowPanel>
            <Text variant="caption" color="textSecondary">
              These choose what is pushed to your phone. Activity always shows everything.
            </Text>
          </>
        ) : (
          renderPlaceholder()
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin, paddingTop: 4, gap: 12 },
});
