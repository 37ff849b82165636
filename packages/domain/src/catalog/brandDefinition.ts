import type { Rarity } from '../rarityTiers';

/** Comma-separated names for each tier. In a list of models, `|` separates a name from its aliases. */
export type NamesByTier = Partial<Record<Rarity, string>>;

/** A brand as the files in `data/` declare it. Ids are derived from the names, so a name must not change. */
export interface BrandDefinition {
  name: string;
  /** The tier of a model that is not listed. */
  tier: Rarity;
  aliases?: string[];
  models: NamesByTier;
  /** Trims by model name. */
  trims?: Record<string, NamesByTier>;
}
