import { scaleBox } from '@carspotting/domain/cropGeometry';
import { FULL_BOX, THUMBNAIL_ASPECT_RATIO, type Box } from '@carspotting/domain/photoEdits';
import { calculateCoverBox, intersectBoxes } from '@carspotting/domain/thumbnailFrame';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { fixedColors, spacing } from '../../ui/theme';
import { describeBox } from './boxActions';
import { DraggableBox } from './DraggableBox';
import type { EditablePhoto } from './editablePhoto';
import { PhotoStage } from './PhotoStage';
import { ThumbnailPreview } from './ThumbnailPreview';

const DEFAULT_BOX_SCALE = 0.75;

interface FocusModeProps {
  photo: EditablePhoto;
  crop: Box | null;
  focusBox: Box | null;
  plateMasks: Box[];
  onChange: (focusBox: Box | null) => void;
}

export function FocusMode({ photo, crop, focusBox, plateMasks, onChange }: FocusModeProps) {
  const bounds = crop ?? FULL_BOX;
  const coverBox = calculateCoverBox({ photoSize: photo, crop, focusBox: null }, THUMBNAIL_ASPECT_RATIO);
  const defaultBox = scaleBox(coverBox, DEFAULT_BOX_SCALE, { bounds, minW: 0, minH: 0, ratio: null });
  const shownBox = (focusBox && intersectBoxes(focusBox, bounds)) ?? defaultBox;
  const box = useSharedValue(shownBox);
  const cropBox = useSharedValue(bounds);

  function resetFocusBox(): void {
    box.set(defaultBox);
    onChange(null);
  }

  return (
    <>
      <PhotoStage photo={photo} plateMasks={plateMasks} highlightedBox={cropBox}>
        {(displaySize) => (
          <DraggableBox
            label="Preview frame area"
            valueText={describeBox(shownBox)}
            box={box}
            bounds={bounds}
            displaySize={displaySize}
            color={fixedColors.accent}
            onChange={onChange}
          />
        )}
      </PhotoStage>
      <View style={styles.row}>
        <ThumbnailPreview photo={photo} crop={crop} focusBox={box} plateMasks={plateMasks} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
            {focusBox ? 'Preview' : 'Automatic'}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {focusBox
              ? 'The box stays in view.'
              : 'We’ll find the car when you save. Drag the box to frame it yourself.'}
          </Text>
          {focusBox && (
            <TextButton label="Use automatic" icon={RotateCcw} variant="captionStrong" onPress={resetFocusBox} />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 110, paddingHorizontal: spacing.screenMargin, flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, alignItems: 'flex-start' },
});
