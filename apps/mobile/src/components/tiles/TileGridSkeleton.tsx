import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii } from '../../ui/theme';
import { TileRow } from './TileRow';

export function TileSkeleton() {
  return (
    <View style={styles.tile}>
      <SkeletonBlock aspectRatio={THUMBNAIL_ASPECT_RATIO} radius={radii.tile} />
      <SkeletonBlock width="60%" height={14} />
      <SkeletonBlock width="35%" height={10} />
    </View>
  );
}

/** `header` holds the `SkeletonBlock`s above the rows. */
export function TileGridSkeleton({ rowCount = 4, header }: { rowCount?: number; header?: ReactNode }) {
  return (
    <Skeleton>
      {header}
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <TileRow key={rowIndex}>
          <TileSkeleton />
          <TileSkeleton />
        </TileRow>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ tile: { gap: 8 } });
