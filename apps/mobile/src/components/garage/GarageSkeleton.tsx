import { StyleSheet, View } from 'react-native';
import { SkeletonBlock } from '../../ui/Skeleton';
import { radii } from '../../ui/theme';
import { TileGridSkeleton } from '../tiles/TileGridSkeleton';

export function LevelPanelBlock() {
  return <SkeletonBlock height={102} radius={radii.panel} />;
}

export function GarageSkeleton({ hasLevelPanel }: { hasLevelPanel: boolean }) {
  const header = (
    <View style={styles.header}>
      {hasLevelPanel && <LevelPanelBlock />}
      <SkeletonBlock width={140} height={22} />
    </View>
  );
  return <TileGridSkeleton rowCount={3} header={header} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: 14, gap: 20 } });
