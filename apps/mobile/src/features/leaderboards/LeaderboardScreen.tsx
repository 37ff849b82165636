import Trophy from 'lucide-react-native/icons/trophy';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AddSpotEmptyState } from '../../components/AddSpotEmptyState';
import { BackHeader } from '../../components/BackHeader';
import { RetryState } from '../../components/RetryState';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useViewerId } from '../../services/session/sessionHooks';
import { useRefresh } from '../../services/useRefresh';
import { Button } from '../../ui/Button';
import { RefreshControl } from '../../ui/RefreshControl';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useTextScaledWidth } from '../../ui/useTextScaledWidth';
import { LeaderboardFilters } from './LeaderboardFilters';
import { LeaderboardSkeleton } from './LeaderboardSkeleton';
import { formatEntryLabel, formatWeekEnd } from './leaderboardText';
import { Podium, PODIUM_STEPS } from './Podium';
import { RankRow } from './RankRow';
import { useLeaderboard, type LeaderboardEntry, type LeaderboardSelection } from './useLeaderboard';
import { ViewerRankBar } from './ViewerRankBar';

/** Below this text-scaled width, the HP beside a handle would cut it off. */
const MIN_INLINE_HP_WIDTH = 360;

export function LeaderboardScreen({ navigation }: RootScreenProps<'Leaderboard'>) {
  const viewerId = useViewerId();
  const [selection, setSelection] = useState<LeaderboardSelection>({ period: 'week', scope: 'world' });
  const { data: leaderboard, error, refetch } = useLeaderboard(selection);
  const { refresh, isRefreshing } = useRefresh(refetch);
  const hasStackedRows = useTextScaledWidth() < MIN_INLINE_HP_WIDTH;
  const isWeekly = selection.period === 'week';
  const findFriendsAction =
    selection.scope === 'friends'
      ? { label: 'Find friends', icon: UserRoundSearch, onPress: () => navigation.navigate('FindPeople') }
      : undefined;

  function renderEntry(entry: LeaderboardEntry): ReactElement {
    const { user } = entry;
    return (
      <Touchable
        key={user.id}
        aria-label={formatEntryLabel(entry)}
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
      >
        <RankRow
          {...entry}
          title={`@${user.handle}`}
          subtitle={user.level === null ? 'Private account' : `Level ${user.level}`}
          isViewer={user.id === viewerId}
          isStacked={hasStackedRows}
        />
      </Touchable>
    );
  }

  function renderContent(): ReactNode {
    if (!leaderboard) return error ? <RetryState error={error} onRetry={refetch} /> : <LeaderboardSkeleton />;
    if (leaderboard.items.length === 0) {
      return (
        <AddSpotEmptyState
          icon={Trophy}
          title="Pole position is open"
          message={`Nobody here has earned HP ${isWeekly ? 'this week' : 'yet'}. One spot puts you in the lead.`}
          secondaryAction={findFriendsAction}
        />
      );
    }
    return (
      <>
        <Text variant="label" color="textSecondary" align="center" maxFontSizeMultiplier={1.4} style={styles.period}>
          {isWeekly ? formatWeekEnd(leaderboard.weekEndsAt) : 'Total HP'}
        </Text>
        <Podium entries={leaderboard.items} />
        {leaderboard.items.slice(PODIUM_STEPS.length).map(renderEntry)}
        {findFriendsAction && <Button {...findFriendsAction} variant="secondary" style={styles.findFriends} />}
      </>
    );
  }

  return (
    <Screen>
      <BackHeader title="Leaderboard" />
      <LeaderboardFilters selection={selection} onChange={setSelection} />
      <ScrollView
        key={`${selection.period}/${selection.scope}`}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        contentContainerStyle={styles.content}
      >
        {renderContent()}
      </ScrollView>
      {leaderboard && leaderboard.items.length > 0 && <ViewerRankBar leaderboard={leaderboard} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.screenMargin },
  period: { paddingVertical: 8 },
  findFriends: { marginTop: 12 },
});
