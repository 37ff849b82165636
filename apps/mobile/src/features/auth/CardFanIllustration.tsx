import CarFront from 'lucide-react-native/icons/car-front';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Pattern, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const CARD = { x: 110, y: 50, width: 170, height: 238, rx: 14 };
const DIAMONDS_PATH = [0, 1, 2, 3, 4].map((index) => `M${173 + index * 11} 207l5.3 5.5-5.3 5.5-5.3-5.5z`).join('');

const FAN_CARDS = [
  {
    id: 'rare',
    fill: '#111C2B',
    frame: ['#4DA8FF', '#A5F0FF', '#7A7BFF'],
    transform: 'translate(-44 36) rotate(-19 195 169)',
    scale: 0.9,
  },
  {
    id: 'epic',
    fill: '#211A33',
    frame: ['#FF9BD8', '#8FF5D8', '#B98CFF'],
    transform: 'translate(44 36) rotate(19 195 169)',
    scale: 0.9,
  },
  { id: 'legendary', fill: '#1C1A12', frame: ['#B9820B', '#FFF0B8', '#D99A12'], transform: '', scale: 1 },
];

/** Three foil cards in a fan, scaled to fill the parent. */
export function CardFanIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 -16 390 390">
        <Defs>
          <RadialGradient id="fanGlow">
            <Stop offset="0.3" stopColor={colors.accent} stopOpacity={0.2} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
          <Pattern id="fanEtching" width={8} height={16} patternUnits="userSpaceOnUse">
            <Path d="M0 0l8 16" stroke={colors.onPhoto} strokeOpacity={0.12} strokeWidth={0.8} />
          </Pattern>
          {FAN_CARDS.map(({ id, frame }) => (
            <LinearGradient key={id} id={`fanFrame-${id}`} x1="0" y1="0" x2="1" y2="1">
              {frame.map((color, index) => (
                <Stop key={color} offset={index / 2} stopColor={color} />
              ))}
            </LinearGradient>
          ))}
        </Defs>
        <Circle cx={195} cy={179} r={195} fill="url(#fanGlow)" />
        {FAN_CARDS.map(({ id, fill, transform, scale }) => (
          <G key={id} transform={`${transform} translate(195 169) scale(${scale}) translate(-195 -169)`}>
            <Rect {...CARD} fill={fill} />
            <Rect {...CARD} fill="url(#fanEtching)" stroke={`url(#fanFrame-${id})`} strokeWidth={4} />
          </G>
        ))}
        <G transform="translate(159 124)">
          <CarFront size={72} strokeWidth={1.3} color={colors.accent} />
        </G>
        <Path d={DIAMONDS_PATH} fill={colors.accent} />
      </Svg>
    </View>
  );
}
