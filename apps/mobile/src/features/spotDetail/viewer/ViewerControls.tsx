import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { fixedColors, radii, spacing } from '../../../ui/theme';

interface ViewerControlsProps {
  photoIndex: number;
  photoCount: number;
  isZoomed: boolean;
  fadeStyle: AnimatedStyle<ViewStyle>;
  onPhotoIndexChange: (photoIndex: number) => void;
  onToggleZoom: () => void;
  onClose: () => void;
}

/** A button for each of the viewer's gestures. */
export function ViewerControls(props: ViewerControlsProps) {
  const { photoIndex, photoCount, isZoomed, fadeStyle, onPhotoIndexChange, onToggleZoom, onClose } = props;
  const insets = useSafeAreaInsets();
  return (
    <>
      <Animated.View style={[styles.topRow, { top: insets.top + 4 }, fadeStyle]}>
        <IconButton icon={X} label="Close photo" variant="onPhoto" onPress={onClose} />
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          variant="onPhoto"
          onPress={onToggleZoom}
        />
      </Animated.View>
      {photoCount > 1 && (
        <Animated.View style={[styles.pager, { bottom: insets.bottom + 12 }, fadeStyle]}>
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
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topRow: {
    position: 'absolute',
    width: '100%',
    paddingHorizontal: spacing.screenMargin - 2,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.photoScrim,
  },
});
