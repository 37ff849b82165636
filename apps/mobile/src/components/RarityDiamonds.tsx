import { getRarityRank, type Rarity } from '@carspotting/domain/rarityTiers';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { darkTheme, useTheme } from '../ui/theme';

interface RarityDiamondsProps {
  rarity: Rarity;
  /** Uses the dark theme's colours, which are readable on a scrim. */
  isOnPhoto?: boolean;
  size?: number;
}

/** One diamond per rank, in the tier's colour. */
export function RarityDiamonds({ rarity, isOnPhoto = false, size = 9 }: RarityDiamondsProps) {
  const theme = useTheme();
  const { rarityColors } = isOnPhoto ? darkTheme : theme;
  const rank = getRarityRank(rarity);
  const path = Array.from({ length: rank }, (_, index) => `M${index * 10 + 5} 0l4.8 5-4.8 5-4.8-5z`).join('');
  return (
    <View aria-hidden>
      <Svg width={size * rank} height={size} viewBox={`0 0 ${rank * 10} 10`}>
        <Path d={path} fill={rarityColors[rarity]} />
      </Svg>
    </View>
  );
}
