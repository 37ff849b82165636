import type { Rarity } from '@carspotting/domain/rarityTiers';
import CarFront from 'lucide-react-native/icons/car-front';
import { View } from 'react-native';
import { calculateCardSize } from '../../components/cards/cardStyles';
import { CardTile } from '../../components/cards/CardTile';
import { RarityDiamonds } from '../../components/RarityDiamonds';
import type { CardSummary } from '../../services/cards/cardQueries';
import { formatCount } from '../../ui/formatting';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { createStylesHook, spacing, useTheme } from '../../ui/theme';
import type { CollectionRow } from './collectionRows';

const TIER_TITLES: Record<Rarity, string> = {
  common: 'Common',
  uncommon: 'Uncommon',
  rare: 'Rare',
  epic: 'Epic',
  legendary: 'Legendary',
};

function EmptyCardSlot({ rarity, width }: { rarity: Rarity; width: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.slot, calculateCardSize(width)]}>
      <CarFront size={width * 0.3} strokeWidth={1.5} color={colors.border} />
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        Room for the next {rarity} find
      </Text>
    </View>
  );
}

/** Two cards of one tier, under the tier's heading in its first row. An empty slot completes a tier's last row. */
export function CardCollectionRow({ row, cardWidth }: { row: CollectionRow<CardSummary>; cardWidth: number }) {
  const { rarity, cards, isFirstOfTier, tierCardCount } = row;
  const styles = useStyles();
  const isTierComplete = tierCardCount !== null;
  return (
    <View style={styles.row}>
      {isFirstOfTier && (
        <SectionHeading
          title={TIER_TITLES[rarity]}
          badge={<RarityDiamonds rarity={rarity} size={11} />}
          note={isTierComplete ? formatCount(tierCardCount, 'card') : undefined}
        />
      )}
      <View style={styles.cards}>
        {cards.map((card, index) => (
          <CardTile key={index} card={card} width={cardWidth} />
        ))}
        {cards.length === 1 && isTierComplete && <EmptyCardSlot rarity={rarity} width={cardWidth} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingBottom: spacing.gridGap, gap: 2 },
  cards: { flexDirection: 'row', gap: spacing.gridGap },
  slot: {
    padding: 16,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: 12,
    borderColor: colors.border,
  },
}));
