import { moveBox } from '@carspotting/domain/cropGeometry';
import { FULL_BOX, MAX_PLATE_MASKS, type Box } from '@carspotting/domain/photoEdits';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Trash from 'lucide-react-native/icons/trash';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import type { EditablePhoto } from './editablePhoto';
import { MaskBox } from './MaskBox';
import { PhotoStage } from './PhotoStage';
import { ToolButton } from './ToolButton';
import type { PlateSearch } from './usePlateSearch';

/** Fractions of the crop. */
const NEW_MASK_WIDTH = 0.22;
const NEW_MASK_OFFSET = 0.04;
const NEW_MASK_ASPECT_RATIO = 3;

interface CoverPlateModeProps {
  photo: EditablePhoto;
  crop: Box | null;
  masks: Box[];
  search: PlateSearch;
  onChange: (updater: (masks: Box[]) => Box[]) => void;
}

/** Starts near the centre of `bounds`, offset by `maskCount` so that it hides no earlier new mask. */
function createMask(photo: EditablePhoto, bounds: Box, maskCount: number): Box {
  const w = bounds.w * NEW_MASK_WIDTH;
  const h = Math.min(bounds.h, (w * photo.width) / photo.height / NEW_MASK_ASPECT_RATIO);
  const centredBox = { x: bounds.x + (bounds.w - w) / 2, y: bounds.y + (bounds.h - h) / 2, w, h };
  const offset = maskCount * NEW_MASK_OFFSET;
  return moveBox(centredBox, offset * bounds.w, offset * bounds.h, bounds);
}

function describeState(status: PlateSearch['status'], maskCount: number): string {
  if (status === 'searching') return 'Looking for plates…';
  if (status === 'notFound') return 'No plate found. Add a cover by hand.';
  if (status === 'failed') return 'That didn’t work. Try again, or cover by hand.';
  if (maskCount === 0) return 'Nobody else will see what you cover.';
  return 'Drag to move. Pull the corner to resize.';
}

export function CoverPlateMode({ photo, crop, masks, search, onChange }: CoverPlateModeProps) {
  const bounds = crop ?? FULL_BOX;
  const cropBox = useSharedValue(bounds);
  const [chosenIndex, setChosenIndex] = useState(0);
  const selectedIndex = Math.min(chosenIndex, masks.length - 1);

  function addMask(): void {
    onChange((current) => [...current, createMask(photo, bounds, current.length)].slice(0, MAX_PLATE_MASKS));
    setChosenIndex(masks.length);
    search.resetStatus();
  }

  function replaceMask(maskIndex: number, mask: Box): void {
    onChange((current) => current.map((box, index) => (index === maskIndex ? mask : box)));
  }

  return (
    <>
      <PhotoStage photo={photo} highlightedBox={cropBox}>
        {(displaySize) =>
          masks.map((mask, index) => (
            <MaskBox
              key={index}
              label={`Plate cover ${index + 1}`}
              mask={mask}
              displaySize={displaySize}
              isSelected={index === selectedIndex}
              onSelect={() => setChosenIndex(index)}
              onChange={(changedMask) => replaceMask(index, changedMask)}
            />
          ))
        }
      </PhotoStage>
      <View aria-live="polite" style={styles.status}>
        <Text
          variant="caption"
          color={search.status === 'failed' ? 'dangerText' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {describeState(search.status, masks.length)}
        </Text>
      </View>
      <View style={styles.tools}>
        <ToolButton
          label="Auto cover"
          icon={WandSparkles}
          color="accentText"
          isBusy={search.status === 'searching'}
          onPress={search.coverPlates}
        />
        <ToolButton
          label="Add cover"
          icon={SquarePlus}
          isDisabled={masks.length >= MAX_PLATE_MASKS}
          onPress={addMask}
        />
        <ToolButton
          label="Remove"
          icon={Trash}
          isDisabled={masks.length === 0}
          onPress={() => onChange((current) => current.filter((_mask, index) => index !== selectedIndex))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 44, paddingHorizontal: spacing.screenMargin, justifyContent: 'center' },
  tools: { paddingHorizontal: spacing.screenMargin, flexDirection: 'row' },
});
