import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii } from '../../ui/theme';
import { PODIUM_STEPS } from './Podium';

export function LeaderboardSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.podium}>
        {PODIUM_STEPS.map(({ entryIndex, height, avatarSize }) => (
          <View key={entryIndex} style={styles.step}>
            <SkeletonBlock width={avatarSize} height={avatarSize} radius={radii.pill} />
            <SkeletonBlock width="70%" height={36} />
            <SkeletonBlock height={height} radius={radii.tile} />
          </View>
        ))}
      </View>
      {[0, 1, 2, 3].map((rowIndex) => (
        <SkeletonBlock key={rowIndex} height={44} radius={radii.tile} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: 56, gap: 14 },
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  step: { flex: 1, alignItems: 'center', gap: 12 },
});
