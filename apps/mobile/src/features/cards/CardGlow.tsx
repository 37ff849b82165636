import { CARD_MATERIALS } from '@carspotting/domain/cards/cardMaterials';
import { getRarityRank, type Rarity } from '@carspotting/domain/rarityTiers';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/** Fills its parent with a glow in the tier's colour, which is stronger for a higher tier. */
export function CardGlow({ rarity }: { rarity: Rarity }) {
  const gradientId = useId();
  const { accentColor } = CARD_MATERIALS[rarity];
  const opacity = 0.2 + 0.07 * getRarityRank(rarity);
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="50%" r="50%">
            <Stop offset={0} stopColor={accentColor} stopOpacity={opacity} />
            <Stop offset={0.45} stopColor={accentColor} stopOpacity={opacity * 0.45} />
            <Stop offset={0.75} stopColor={accentColor} stopOpacity={opacity * 0.12} />
            <Stop offset={1} stopColor={accentColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: '-8%', left: '-35%', width: '170%', height: '96%', pointerEvents: 'none' },
});
