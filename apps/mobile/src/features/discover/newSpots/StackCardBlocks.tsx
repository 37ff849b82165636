import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { View } from 'react-native';
import { SkeletonBlock } from '../../../ui/Skeleton';
import { createStylesHook, radii } from '../../../ui/theme';

/** The blocks of a loading `StackCard`, for a `Skeleton`. */
export function StackCardBlocks() {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <SkeletonBlock aspectRatio={THUMBNAIL_ASPECT_RATIO} radius={0} />
      <View style={styles.texts}>
        <SkeletonBlock width="22%" height={10} />
        <SkeletonBlock width="50%" height={24} />
        <SkeletonBlock width="65%" height={12} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: radii.sheet, backgroundColor: colors.surface },
  texts: { paddingHorizontal: 14, paddingVertical: 16, gap: 9 },
}));
