import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii, sizes } from '../../ui/theme';

const NAME_WIDTHS = ['55%', '70%', '45%', '62%', '50%', '66%', '40%'] as const;

export function UserListSkeleton() {
  return (
    <Skeleton>
      {NAME_WIDTHS.map((nameWidth) => (
        <View key={nameWidth} style={styles.row}>
          <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.pill} />
          <View style={styles.texts}>
            <SkeletonBlock width={nameWidth} height={14} />
            <SkeletonBlock width="28%" height={10} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 8 },
});
