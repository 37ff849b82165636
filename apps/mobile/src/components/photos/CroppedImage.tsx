import type { Box } from '@carspotting/domain/photoEdits';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { buildBoxStyle } from './boxStyle';
import { PlateMasks } from './PlateMasks';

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
        <PlateMasks masks={plateMasks} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
