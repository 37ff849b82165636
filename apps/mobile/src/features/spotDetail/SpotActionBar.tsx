import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CommentsButton } from '../../components/comments/CommentsButton';
import { LikeButton } from '../../components/likes/LikeButton';
import type { ReactionSpot } from '../../services/reactions/spotReactions';
import { createStylesHook, spacing } from '../../ui/theme';

interface SpotActionBarProps {
  spot: ReactionSpot;
  commentCount: number | undefined;
  /** The trailing button. */
  children?: ReactNode;
}

export function SpotActionBar({ spot, commentCount, children }: SpotActionBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + 8 }]}>
      <LikeButton spot={spot} />
      <CommentsButton spotId={spot.id} commentCount={commentCount} />
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  trailing: { flex: 1, alignItems: 'flex-end' },
}));
