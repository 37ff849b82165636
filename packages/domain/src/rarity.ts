import { findBrand, getBrandName } from './catalog/catalog';
import { findLeadingModel, findModelByTrim, findTrim } from './catalog/nameMatching';
import { getRarityRank, type Rarity } from './rarityTiers';

const CLASSIC_AGE_YEARS = 30;
const UNKNOWN_MODEL_MAX_RARITY: Rarity = 'uncommon';

/** Age never makes a car legendary, so epic has no entry. */
const CLASSIC_RARITIES: Partial<Record<Rarity, Rarity>> = { common: 'uncommon', uncommon: 'rare', rare: 'epic' };

export interface RarityInput {
  brandId: string;
  modelName?: string | null;
  trim?: string | null;
  year?: number | null;
}

/** One step of the classification. `tier` is the tier after that step. */
export type RarityReason =
  | { type: 'brand'; tier: Rarity; brandName: string }
  | { type: 'model'; tier: Rarity; modelName: string }
  | { type: 'trim'; tier: Rarity; modelName: string; trimName: string }
  | { type: 'age'; tier: Rarity; ageYears: number }
  | { type: 'unknownModel'; tier: Rarity };

export interface RarityClassification {
  rarity: Rarity;
  /** The catalog match, then each rule that changed its tier. */
  reasons: RarityReason[];
}

function findMostSpecificMatch({ brandId, modelName, trim }: RarityInput): RarityReason {
  const modelText = modelName ?? '';
  const model = findLeadingModel(brandId, modelText)?.model ?? findModelByTrim(brandId, modelText);
  if (!model) return { type: 'brand', tier: findBrand(brandId)?.tier ?? 'common', brandName: getBrandName(brandId) };

  const catalogTrim = findTrim(model, `${modelText} ${trim ?? ''}`);
  if (!catalogTrim) return { type: 'model', tier: model.tier, modelName: model.name };
  return { type: 'trim', tier: catalogTrim.tier, modelName: model.name, trimName: catalogTrim.name };
}

/** Classifies a car by its most specific catalog match, its age in `currentYear` and whether its model is known. */
export function classifyRarity(car: RarityInput, currentYear: number): RarityClassification {
  const match = findMostSpecificMatch(car);
  const reasons = [match];
  let rarity = match.tier;

  const ageYears = currentYear - (car.year ?? currentYear);
  const classicRarity = CLASSIC_RARITIES[rarity];
  if (ageYears >= CLASSIC_AGE_YEARS && classicRarity) {
    rarity = classicRarity;
    reasons.push({ type: 'age', tier: rarity, ageYears });
  }

  const isModelUnknown = !car.modelName?.trim();
  if (isModelUnknown && getRarityRank(rarity) > getRarityRank(UNKNOWN_MODEL_MAX_RARITY)) {
    rarity = UNKNOWN_MODEL_MAX_RARITY;
    reasons.push({ type: 'unknownModel', tier: rarity });
  }

  return { rarity, reasons };
}
