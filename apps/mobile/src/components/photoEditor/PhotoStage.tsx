import { fitSize } from '@carspotting/domain/cropGeometry';
import type { Box, Size } from '@carspotting/domain/photoEdits';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { darkTheme, fixedColors } from '../../ui/theme';
import { PlateMasks } from '../photos/PlateMasks';
import { HANDLE_RADIUS } from './DraggableBox';
import type { EditablePhoto } from './editablePhoto';

/** Keeps the handles out of the system's edge gestures. */
const STAGE_MARGIN = 28;
const SCRIM_SIDES = ['above', 'below', 'left', 'right'] as const;

interface PhotoStageProps {
  photo: EditablePhoto;
  plateMasks?: Box[];
  /** The photo is dimmed outside this box. */
  highlightedBox: SharedValue<Box>;
  /** Renders the `DraggableBox`es for the photo's size on screen. */
  children: (displaySize: Size) => ReactNode;
}

/** Shows the whole photo as large as the free space allows. */
export function PhotoStage({ photo, plateMasks = [], highlightedBox, children }: PhotoStageProps) {
  const [area, setArea] = useState<Size | null>(null);
  const displaySize =
    area && fitSize(photo, { width: area.width - 2 * STAGE_MARGIN, height: area.height - 2 * STAGE_MARGIN });

  return (
    <View style={styles.stage} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      {displaySize && (
        <View>
          <View style={[styles.photo, displaySize]}>
            <Image source={{ uri: photo.uri }} contentFit="fill" style={StyleSheet.absoluteFill} />
            <PlateMasks masks={plateMasks} />
            {SCRIM_SIDES.map((side) => (
              <Scrim key={side} side={side} box={highlightedBox} displaySize={displaySize} />
            ))}
          </View>
          {children(displaySize)}
        </View>
      )}
    </View>
  );
}

interface ScrimProps {
  box: SharedValue<Box>;
  side: (typeof SCRIM_SIDES)[number];
  displaySize: Size;
}

/** Dims one side of the photo outside `box`. */
function Scrim({ box, side, displaySize: { width, height } }: ScrimProps) {
  const layoutStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = box.get();
    const edges = {
      above: { left: 0, right: 0, top: 0, bottom: (1 - y) * height },
      below: { left: 0, right: 0, top: (y + h) * height, bottom: 0 },
      left: { left: 0, right: (1 - x) * width, top: y * height, bottom: (1 - y - h) * height },
      right: { left: (x + w) * width, right: 0, top: y * height, bottom: (1 - y - h) * height },
    };
    return edges[side];
  });
  return <Animated.View style={[styles.scrim, layoutStyle]} />;
}

const styles = StyleSheet.create({
  // Dark in both themes, because the white handles extend beyond the photo.
  stage: {
    flex: 1,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkTheme.colors.background,
  },
  photo: { margin: HANDLE_RADIUS, backgroundColor: fixedColors.black },
  scrim: { position: 'absolute', backgroundColor: fixedColors.backdrop },
});
