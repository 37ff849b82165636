import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Icon } from './Icon';
import { useTheme } from './theme';

const WIDTH = 280;
const HEIGHT = 108;
const ICON_SIZE = 42;

/** Three parking bays in perspective, with `icon` in the lit middle one. */
export function ParkingBayIllustration({ icon, scale }: { icon: LucideIcon; scale: number }) {
  const { colors } = useTheme();
  const size = { width: WIDTH * scale, height: HEIGHT * scale };
  return (
    <View aria-hidden style={[styles.frame, size]}>
      <Svg {...size} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="bayLight" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.3} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Path d="M2 106 28 2h224l26 104" fill="none" stroke={colors.border} strokeWidth={2.5} strokeLinejoin="round" />
        <Path
          d="M94 106 103 2h74l9 104"
          fill="url(#bayLight)"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View>
        <Icon icon={icon} size={ICON_SIZE * scale} color="accentText" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
