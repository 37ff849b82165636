import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme, type ColorName } from './theme';

/** The scrolling content needs this bottom padding to end clear of the fade. */
export const FOOTER_FADE_HEIGHT = 12;

/** Fades out the content that scrolls under a footer. It is the footer's child, and lies just above it. */
export function FooterFade({ color = 'background' }: { color?: ColorName }) {
  const fill = useTheme().colors[color];
  // iOS interpolates `transparent` through black, so the first stop is the fill with an alpha of 0.
  return <LinearGradient colors={[`${fill}00`, fill]} style={styles.fade} />;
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
