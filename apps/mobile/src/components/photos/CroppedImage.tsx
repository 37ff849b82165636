import type { Box } from '@carspotting/domain/photoEdits';
import { Image } from 'expo-image';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { fixedColors } from '../../ui/theme';

/** Positions a view at `box`, in fractions of its parent. */
export function buildBoxStyle({ x, y, w, h }: Box): ViewStyle {
  return { position: 'absolute', left: `${x * 100}%`, top: `${y * 100}%`, width: `${w * 100}%`, height: `${h * 100}%` };
}

interface CroppedImageProps {
  uri: string;
  box: Box;
  plateMasks?: Box[];
  blurRadius?: number;
}

/** Fills its parent with the area `box` of a local file. The parent has the aspect ratio of that area. */
export function CroppedImage({ uri, box, plateMasks = [], blurRadius }: CroppedImageProps) {
  const imageBox = { x: -box.x / box.w, y: -box.y / box.h, w: 1 / box.w, h: 1 / box.h };
  return (
    <View aria-hidden style={styles.frame}>
      <View style={buildBoxStyle(imageBox)}>
        <Image source={{ uri }} contentFit="fill" blurRadius={blurRadius} style={StyleSheet.absoluteFill} />
        {plateMasks.map((mask, index) => (
          <View key={index} style={[buildBoxStyle(mask), styles.mask]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  mask: { backgroundColor: fixedColors.black },
});
