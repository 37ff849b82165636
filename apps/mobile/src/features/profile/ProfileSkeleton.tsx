import { StyleSheet, View } from 'react-native';
import { TileGridSkeleton } from '../../components/tiles/TileGridSkeleton';
import { SkeletonBlock } from '../../ui/Skeleton';
import { radii, sizes } from '../../ui/theme';
import { LEVEL_RING_SIZE } from './LevelRing';

export function ProfileSkeleton() {
  const header = (
    <View style={styles.header}>
      <View style={styles.identity}>
        <SkeletonBlock width={LEVEL_RING_SIZE} height={LEVEL_RING_SIZE} radius={radii.pill} />
        <View style={styles.texts}>
          <SkeletonBlock width="40%" height={24} />
          <SkeletonBlock width="70%" height={14} />
        </View>
      </View>
      <SkeletonBlock height={72} radius={radii.panel} />
      <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} />
      <SkeletonBlock width="36%" height={22} />
    </View>
  );
  return <TileGridSkeleton rowCount={2} header={header} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: 14, gap: 14 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  texts: { flex: 1, gap: 10 },
});
