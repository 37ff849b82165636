import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii, spacing } from '../../ui/theme';
import { StackCardBlocks } from './newSpots/StackCardBlocks';

export function DiscoverSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={130} height={22} />
      <StackCardBlocks />
      <View style={styles.heading}>
        <SkeletonBlock width={90} height={22} />
      </View>
      <View style={styles.row}>
        <SkeletonBlock width="78%" aspectRatio={THUMBNAIL_ASPECT_RATIO} radius={radii.panel} />
        <SkeletonBlock width="78%" aspectRatio={THUMBNAIL_ASPECT_RATIO} radius={radii.panel} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: 11, gap: 13 },
  heading: { marginTop: 36 },
  row: { marginRight: -spacing.screenMargin, flexDirection: 'row', gap: spacing.gridGap, overflow: 'hidden' },
});
