import { RARITY_TIERS, type Rarity } from '@carspotting/domain/rarityTiers';
import { splitIntoTileRows } from '../../components/garage/garageRows';

export interface CollectionRow<Card> {
  id: string;
  rarity: Rarity;
  cards: Card[];
  isFirstOfTier: boolean;
  /** Null while the next page may hold more cards of the tier. */
  tierCardCount: number | null;
}

/** Splits `cards`, which the API sorts by descending rarity, into rows that each hold one tier. */
export function buildCollectionRows<Card extends { rarity: Rarity }>(
  cards: Card[],
  hasNextPage: boolean,
): CollectionRow<Card>[] {
  const incompleteTier = hasNextPage ? cards.at(-1)?.rarity : undefined;
  return [...RARITY_TIERS].reverse().flatMap((rarity) => {
    const tierCards = cards.filter((card) => card.rarity === rarity);
    return splitIntoTileRows(tierCards).map((rowCards, index) => ({
      id: `${rarity}-${index}`,
      rarity,
      cards: rowCards,
      isFirstOfTier: index === 0,
      tierCardCount: rarity === incompleteTier ? null : tierCards.length,
    }));
  });
}
