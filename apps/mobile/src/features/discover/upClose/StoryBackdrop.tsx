import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** A photo's colours, blurred. Over a black parent it is dark enough for white text, also for a white photo. */
export function StoryBackdrop({ thumbHash }: { thumbHash: string }) {
  return <Image accessibilityLabel="" source={{ thumbhash: thumbHash }} style={styles.backdrop} />;
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute', inset: 0, opacity: 0.38 } });
