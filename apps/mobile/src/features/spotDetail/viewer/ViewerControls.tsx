import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { fixedColors, radii, spacing } from '../../../ui/theme';

interface ViewerControlsProps {
  photoIndex: number;
  photoCount: number;
  isZoomed: boolean;
  onPhotoIndexChange: (photoIndex: number) => void;
  onToggleZoom: () => void;
  onClose: () => void;
}

/** A button for each of the viewer's gestures. */
export function ViewerControls(props: ViewerControlsProps) {
  const { photoIndex, photoCount, isZoomed, onPhotoIndexChange, onToggleZoom, onClose } = props;
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.controls, { paddingTop: insets.top + 4, paddingBottom: insets.bottom + 12 }]}>
      <View style={styles.topRow}>
        <IconButton icon={X} label="Close photo" variant="onPhoto" onPress={onClose} />
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          variant="onPhoto"
          onPress={onToggleZoom}
        />
      </View>
      {photoCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            variant="plain"
            color="onPhoto"
            isDisabled={photoIndex === 0}
            onPress={() => onPhotoIndexChange(photoIndex - 1)}
          />
          <Text aria-live="polite" variant="captionStrong" color="onPhoto">
            {photoIndex + 1} of {photoCount}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            variant="plain"
            color="onPhoto"
            isDisabled={photoIndex === photoCount - 1}
            onPress={() => onPhotoIndexChange(photoIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    paddingHorizontal: spacing.screenMargin - 2,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  topRow: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  pager: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.photoScrim,
  },
});
