import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '../../services/session/sessionHooks';
import { formatNumber } from '../../ui/formatting';
import { createStylesHook, spacing } from '../../ui/theme';
import { formatViewerGoal } from './leaderboardText';
import { RankRow } from './RankRow';
import type { Leaderboard } from './useLeaderboard';

/** Stays at the bottom of the screen, also for a viewer outside the listed ranks. */
export function ViewerRankBar({ leaderboard }: { leaderboard: Leaderboard }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const me = useMe().data;
  if (!me) return null;

  const { viewerRank, viewerHp } = leaderboard;
  const goal = formatViewerGoal(leaderboard);
  return (
    <View
      accessible
      aria-label={`Your rank: ${viewerRank ?? 'none'}, ${formatNumber(viewerHp)} HP. ${goal}`}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <RankRow isViewer rank={viewerRank} hp={viewerHp} user={me} title="You" subtitle={goal} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: 2,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
