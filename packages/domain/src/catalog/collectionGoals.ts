import { getRarityRank } from '../rarityTiers';
import { findBrand, findModel, type CatalogModel } from './catalog';

export interface CollectionGoal {
  collectedCount: number;
  totalCount: number;
  /** Lowest tier first, and alphabetical within a tier. */
  missingModels: CatalogModel[];
}

/** Compares `modelNames` with the catalog of `brandId`. Returns null for a brand without catalog models. */
export function calculateCollectionGoal(brandId: string, modelNames: (string | null)[]): CollectionGoal | null {
  const models = findBrand(brandId)?.models ?? [];
  if (models.length === 0) return null;

  const collectedModels = new Set(modelNames.map((modelName) => findModel(brandId, modelName ?? '')));
  const missingModels = models
    .filter((model) => !collectedModels.has(model))
    .sort((first, second) => getRarityRank(first.tier) - getRarityRank(second.tier));
  return { collectedCount: models.length - missingModels.length, totalCount: models.length, missingModels };
}
