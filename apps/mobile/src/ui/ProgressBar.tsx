import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, radii } from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative bar; the text beside it carries the value. */
export function ProgressBar({ fraction, style }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
