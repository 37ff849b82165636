import { CARD_RADIUS, CARD_SIZE } from '@carspotting/domain/cards/cardGeometry';
import type { Rarity } from '@carspotting/domain/rarityTiers';
import { Canvas, Group, RoundedRect, Shader } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { calculateCardSize } from '../../../components/cards/cardStyles';
import type { Tilt } from '../tilt';
import { getFoilEffect } from './foilShader';

interface FoilCanvasProps {
  rarity: Rarity;
  width: number;
  tilt: DerivedValue<Tilt>;
}

/** The layer between a card's photo and its print. */
export function FoilCanvas({ rarity, width, tilt }: FoilCanvasProps) {
  const uniforms = useDerivedValue(() => ({ tilt: [tilt.get().x, tilt.get().y] }));
  return (
    <View style={styles.layer}>
      <Canvas style={calculateCardSize(width)}>
        <Group transform={[{ scale: width / CARD_SIZE.width }]}>
          <RoundedRect x={0} y={0} {...CARD_SIZE} r={CARD_RADIUS}>
            <Shader source={getFoilEffect(rarity)} uniforms={uniforms} />
          </RoundedRect>
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
