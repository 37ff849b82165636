import { CARD_BODY_BOX, CARD_BODY_RADIUS, CARD_RADIUS, CARD_SIZE } from '@carspotting/domain/cards/cardGeometry';
import { CARD_HATCH, CARD_MATERIALS } from '@carspotting/domain/cards/cardMaterials';
import { isSpecialRarity, type Rarity } from '@carspotting/domain/rarityTiers';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildCardBoxStyle } from './cardStyles';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** The bottom layer of a card: its frame and body, drawn without a shader. */
export function CardSurface({ rarity, width }: { rarity: Rarity; width: number }) {
  const { frameColors, bodyColors, accentColor } = CARD_MATERIALS[rarity];
  const scale = width / CARD_SIZE.width;
  const { w, h } = CARD_BODY_BOX;
  return (
    <LinearGradient
      {...DIAGONAL}
      colors={frameColors}
      style={[StyleSheet.absoluteFill, { borderRadius: CARD_RADIUS * scale }]}
    >
      <LinearGradient
        {...DIAGONAL}
        colors={bodyColors}
        style={[
          buildCardBoxStyle(CARD_BODY_BOX, scale),
          { borderRadius: CARD_BODY_RADIUS * scale, overflow: 'hidden' },
        ]}
      >
        {isSpecialRarity(rarity) && (
          <Svg width={w * scale} height={h * scale} viewBox={`0 0 ${w} ${h}`}>
            <Path
              d={CARD_HATCH.path}
              stroke={accentColor}
              strokeWidth={CARD_HATCH.strokeWidth}
              strokeOpacity={CARD_HATCH.opacity}
            />
          </Svg>
        )}
      </LinearGradient>
    </LinearGradient>
  );
}
