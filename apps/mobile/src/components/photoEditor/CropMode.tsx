import { applyCropAspect, buildCrop, getBoxRatio } from '@carspotting/domain/cropGeometry';
import { FULL_BOX, type Box, type Crop, type CropAspect } from '@carspotting/domain/photoEdits';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { TextButton } from '../../ui/TextButton';
import { fixedColors } from '../../ui/theme';
import { AspectSelector } from './AspectSelector';
import { describeBox } from './boxActions';
import { DraggableBox } from './DraggableBox';
import type { EditablePhoto } from './editablePhoto';
import { PhotoStage } from './PhotoStage';

interface CropModeProps {
  photo: EditablePhoto;
  crop: Crop | null;
  plateMasks: Box[];
  onChange: (crop: Crop | null) => void;
}

export function CropMode({ photo, crop, plateMasks, onChange }: CropModeProps) {
  const box = useSharedValue<Box>(crop ?? FULL_BOX);
  const aspect = crop?.aspect ?? 'free';

  function setCrop(nextBox: Box, nextAspect: CropAspect): void {
    box.set(nextBox);
    onChange(buildCrop(nextBox, nextAspect));
  }

  return (
    <>
      <PhotoStage photo={photo} plateMasks={plateMasks} highlightedBox={box}>
        {(displaySize) => (
          <DraggableBox
            label="Crop area"
            valueText={describeBox(crop ?? FULL_BOX)}
            box={box}
            displaySize={displaySize}
            ratio={getBoxRatio(aspect, photo)}
            onChange={(draggedBox) => onChange(buildCrop(draggedBox, aspect))}
          >
            <View style={[styles.third, styles.middleColumn]} />
            <View style={[styles.third, styles.middleRow]} />
          </DraggableBox>
        )}
      </PhotoStage>
      <TextButton
        label="Reset"
        accessibilityLabel="Reset crop"
        icon={RotateCcw}
        variant="captionStrong"
        isDisabled={crop === null}
        onPress={() => setCrop(FULL_BOX, 'free')}
      />
      <AspectSelector
        value={aspect}
        onChange={(nextAspect) => setCrop(applyCropAspect(crop ?? FULL_BOX, nextAspect, photo), nextAspect)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  third: { position: 'absolute', borderColor: fixedColors.onPhoto, opacity: 0.45 },
  middleColumn: { top: 0, bottom: 0, left: '33.3%', right: '33.3%', borderLeftWidth: 1, borderRightWidth: 1 },
  middleRow: { left: 0, right: 0, top: '33.3%', bottom: '33.3%', borderTopWidth: 1, borderBottomWidth: 1 },
});
