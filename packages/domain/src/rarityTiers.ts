/** Ordered from the lowest tier to the highest. */
export const RARITY_TIERS = ['common', 'uncommon', 'rare', 'epic', 'legendary'] as const;
export type Rarity = (typeof RARITY_TIERS)[number];

/** Returns 1 for common up to 5 for legendary. */
export function getRarityRank(rarity: Rarity): number {
  return RARITY_TIERS.indexOf(rarity) + 1;
}

/** Spots of these tiers get foil and a prompt to make a card. */
export function isSpecialRarity(rarity: Rarity): boolean {
  return getRarityRank(rarity) >= getRarityRank('rare');
}
