import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from './theme';

/** The scrolling content needs this bottom padding to end clear of the fade. */
export const FOOTER_FADE_HEIGHT = 12;

/** Fades out the content that scrolls under a footer. It is the footer's child, and lies just above it. */
export function FooterFade() {
  const { background } = useTheme().colors;
  // iOS interpolates `transparent` through black, so the first stop is the background with an alpha of 0.
  return <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -FOOTER_FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FOOTER_FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
