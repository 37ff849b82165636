import { fitSize } from '@carspotting/domain/cropGeometry';
import type { Box, Size } from '@carspotting/domain/photoEdits';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { fixedColors } from '../../ui/theme';
import { HANDLE_RADIUS } from './DraggableBox';
import type { EditablePhoto } from './editablePhoto';

/** Keeps the handles out of the system's edge gestures. */
const STAGE_MARGIN = 28;

interface PhotoStageProps {
  photo: EditablePhoto;
  /** The photo is dimmed outside this box. */
  highlightedBox: SharedValue<Box>;
  /** Renders the `DraggableBox`es for the photo's size on screen. */
  children: (displaySize: Size) => ReactNode;
}

/** Shows the whole photo as large as the free space allows. */
export function PhotoStage({ photo, highlightedBox, children }: PhotoStageProps) {
  const [area, setArea] = useState<Size | null>(null);
  const displaySize =
    area && fitSize(photo, { width: area.width - 2 * STAGE_MARGIN, height: area.height - 2 * STAGE_MARGIN });

  return (
    <View testID="photo-stage" style={styles.stage} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      {displaySize && (
        <View>
          <View style={[styles.photo, displaySize]}>
            <Image source={{ uri: photo.uri }} contentFit="fill" style={StyleSheet.absoluteFill} />
            <OutsideScrim box={highlightedBox} displaySize={displaySize} />
          </View>
          {children(displaySize)}
        </View>
      )}
    </View>
  );
}

function OutsideScrim({ box, displaySize: { width, height } }: { box: SharedValue<Box>; displaySize: Size }) {
  const borderStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = box.get();
    return {
      borderLeftWidth: x * width,
      borderTopWidth: y * height,
      borderRightWidth: Math.max(0, 1 - x - w) * width,
      borderBottomWidth: Math.max(0, 1 - y - h) * height,
    };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, borderStyle]} />;
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  photo: { margin: HANDLE_RADIUS },
  scrim: { borderColor: fixedColors.black, opacity: 0.6 },
});
