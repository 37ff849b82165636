import type { Rarity } from '@carspotting/domain/rarityTiers';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { RarityDiamonds } from './RarityDiamonds';

export function RarityLabel({ rarity }: { rarity: Rarity }) {
  const { rarityColors } = useTheme();
  return (
    <View style={styles.row}>
      <RarityDiamonds rarity={rarity} />
      <Text variant="label" maxFontSizeMultiplier={1.5} style={{ color: rarityColors[rarity] }}>
        {rarity}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
