import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import Bell from 'lucide-react-native/icons/bell';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useNotificationOpener } from '../../navigation/useNotificationOpener';
import type { Notification } from '../../services/notifications/notificationQueries';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { TitleHeader } from '../../ui/TitleHeader';
import { CorrectionPrompt } from './CorrectionPrompt';
import { NotificationListSkeleton, NotificationRow } from './NotificationRow';
import { PushCard } from './PushCard';
import { useActivity } from './useActivity';
import { useCorrectionPrompt } from './useCorrectionPrompt';

const MIN_ROW_COUNT_ABOVE_PROMPT = 4;

/** Returns the index of the row that the correction card follows. The card pushes no new notification down. */
function findPromptIndex(notifications: Notification[], highlightedIds: string[]): number {
  const newRowCount = notifications.filter(({ id }) => highlightedIds.includes(id)).length;
  return Math.min(notifications.length, Math.max(newRowCount, MIN_ROW_COUNT_ABOVE_PROMPT)) - 1;
}

function getSectionTitle({ createdAt }: Notification): string {
  return isToday(parseISO(createdAt)) ? 'Today' : 'Earlier';
}

export function ActivityScreen() {
  const navigation = useAppNavigation();
  const openTarget = useNotificationOpener();
  const { notifications, highlightedIds } = useActivity();
  const correction = useCorrectionPrompt();
  const prompt = correction && <CorrectionPrompt correction={correction} />;
  const promptIndex = findPromptIndex(notifications.items ?? [], highlightedIds);

  function openNotification(notification: Notification): void {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) openTarget(notification);
  }

  function renderNotification(notification: Notification, index: number): ReactElement {
    const previousNotification = notifications.items?.[index - 1];
    const title = getSectionTitle(notification);
    const isFirstOfSection = !previousNotification || getSectionTitle(previousNotification) !== title;
    return (
      <View>
        {isFirstOfSection && (
          <Text
            role="heading"
            variant="label"
            color="textSecondary"
            style={[styles.sectionTitle, index > 0 && styles.laterTitle]}
          >
            {title}
          </Text>
        )}
        <NotificationRow
          notification={notification}
          isHighlighted={highlightedIds.includes(notification.id)}
          onPress={() => openNotification(notification)}
        />
        {index === promptIndex && prompt}
      </View>
    );
  }

  const emptyState = (
    <EmptyState
      icon={Bell}
      title="All quiet for now"
      message="Likes, comments and new followers will show up here."
      action={{ label: 'Find people', icon: UserRoundSearch, onPress: () => navigation.navigate('FindPeople') }}
    />
  );

  return (
    <Screen>
      <TitleHeader title="Activity">
        <IconButton icon={PencilLine} label="Corrections" onPress={() => navigation.navigate('Corrections')} />
        <IconButton
          icon={SlidersHorizontal}
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </TitleHeader>
      <PagedList
        query={notifications}
        renderItem={renderNotification}
        header={<PushCard />}
        skeleton={<NotificationListSkeleton />}
        emptyState={
          <>
            {emptyState}
            {prompt}
          </>
        }
        hasScreenMargin={false}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: spacing.screenMargin, paddingBottom: 8 },
  laterTitle: { paddingTop: 14 },
});
