import { calculatePhotoLayout } from '@carspotting/domain/cropGeometry';
import type { Box, Size } from '@carspotting/domain/photoEdits';
import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';

/** Shows the part `box` of a photo at `size`, which has the shape of that part. */
export function PhotoRegion({ source, box, size }: { source: ImageSource; box: Box; size: Size }) {
  return (
    <View style={[styles.region, size]}>
      <Image source={source} contentFit="fill" style={[styles.photo, calculatePhotoLayout(box, size)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  region: { overflow: 'hidden', pointerEvents: 'none' },
  photo: { position: 'absolute' },
});
