import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { createStylesHook, radii } from '../../ui/theme';

const CARD_COUNT = 2;

export function FeedSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
        <View key={cardIndex} style={styles.card}>
          <View style={styles.owner}>
            <SkeletonBlock width={34} height={34} radius={radii.pill} />
            <SkeletonBlock width="35%" height={12} />
          </View>
          <SkeletonBlock aspectRatio={THUMBNAIL_ASPECT_RATIO} radius={0} />
          <View style={styles.texts}>
            <SkeletonBlock width="25%" height={10} />
            <SkeletonBlock width="55%" height={20} />
            <SkeletonBlock width="80%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { marginVertical: 7, borderRadius: radii.panel, backgroundColor: colors.surface },
  owner: { paddingHorizontal: 14, paddingVertical: 11, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { padding: 14, paddingBottom: 24, gap: 10 },
}));
