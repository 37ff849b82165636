import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/apiError';
import { TILE_MAX_FONT_SCALE } from '../../components/tiles/PhotoTile';
import { Icon } from '../../ui/Icon';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { radii, spacing } from '../../ui/theme';
import { PANEL_TILE_WIDTH } from './MapPanel';

const SKELETON_TILE_COUNT = 3;

interface PanelPlaceholderProps {
  isLoading?: boolean;
  error?: unknown;
  onRetry?: () => void;
  emptyMessage: string;
  emptyAction?: { label: string; onPress: () => void };
}

/** The loading, error and empty states of `MapPanel`. */
export function PanelPlaceholder({ isLoading, error, onRetry, emptyMessage, emptyAction }: PanelPlaceholderProps) {
  if (isLoading && !error) {
    return (
      <Skeleton style={styles.skeleton}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <View key={index} style={styles.tile}>
            <SkeletonBlock aspectRatio={THUMBNAIL_ASPECT_RATIO} radius={radii.tile} />
            <SkeletonBlock width="35%" height={10} />
            <SkeletonBlock width="60%" height={14} />
          </View>
        ))}
      </Skeleton>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.message}>
      {error ? (
        <Text variant="bodyStrong" align="center" maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}>
          Couldn’t load these spots
        </Text>
      ) : (
        <Icon icon={MapPinned} size={28} color="textSecondary" />
      )}
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}>
        {error ? getErrorMessage(error) : emptyMessage}
      </Text>
      {!!error && onRetry && <TextButton label="Retry" icon={RotateCw} onPress={onRetry} />}
      {!error && emptyAction && <TextButton {...emptyAction} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingLeft: spacing.screenMargin, flexDirection: 'row', gap: spacing.gridGap, overflow: 'hidden' },
  tile: { width: PANEL_TILE_WIDTH, gap: 8 },
  message: {
    flexGrow: 1,
    paddingHorizontal: 32,
    paddingBottom: 32,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
