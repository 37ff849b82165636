import { CARD_MATERIALS } from '@carspotting/domain/cards/cardMaterials';
import type { Rarity } from '@carspotting/domain/rarityTiers';
import CarFront from 'lucide-react-native/icons/car-front';
import { StyleSheet, View } from 'react-native';
import { RarityDiamonds } from '../RarityDiamonds';
import { calculateCardSize } from './cardStyles';
import { CardSurface } from './CardSurface';

/** The back of a card, which shows only its tier. */
export function CardBack({ rarity, width }: { rarity: Rarity; width: number }) {
  return (
    <View aria-hidden style={calculateCardSize(width)}>
      <CardSurface rarity={rarity} width={width} />
      <View style={[styles.emblem, { gap: width * 0.06 }]}>
        <CarFront size={width * 0.42} strokeWidth={1.5} color={CARD_MATERIALS[rarity].accentColor} />
        <RarityDiamonds rarity={rarity} size={width * 0.09} isOnPhoto />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
