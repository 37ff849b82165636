import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RemoteImage } from '../../components/RemoteImage';
import { useTheme } from '../../ui/theme';

const SCRIM_COLORS = ['rgba(12, 13, 16, 0)', 'rgba(12, 13, 16, 0.6)', 'rgba(12, 13, 16, 0.88)'] as const;
/** The middle stop lies above the first line of text, which needs that opacity for 4.5:1 on a white car. */
const SCRIM_LOCATIONS = [0, 0.3, 1] as const;

interface ThumbnailProps {
  source: { thumbnailUrl: string; thumbHash: string };
  /** Drawn over the photo. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A thumbnail at its own 3:2 ratio, in which the server has framed the whole car. */
export function Thumbnail({ source, children, style }: ThumbnailProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceRaised }, style]}>
      <RemoteImage url={source.thumbnailUrl} thumbHash={source.thumbHash} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

/** A row along the bottom of a photo, over a scrim. */
export function PhotoFooter({ children }: { children: ReactNode }) {
  return (
    <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.footer}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: THUMBNAIL_ASPECT_RATIO, overflow: 'hidden' },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 12,
    paddingTop: 36,
    paddingBottom: 10,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 10,
  },
});
