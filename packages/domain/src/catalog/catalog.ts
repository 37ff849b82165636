import { z } from 'zod';
import { RARITY_TIERS, type Rarity } from '../rarityTiers';
import type { BrandDefinition, NamesByTier } from './brandDefinition';
import { BRAND_DEFINITIONS } from './data/allBrands';
import { buildNameKey, buildSlug } from './nameKeys';

export interface CatalogTrim {
  name: string;
  tier: Rarity;
}

export interface CatalogModel {
  /** Such as `porsche/911`. Stored in the database. */
  id: string;
  brandId: string;
  name: string;
  tier: Rarity;
  /** Other spellings of the same model. */
  aliases: string[];
  trims: CatalogTrim[];
}

export interface CatalogBrand {
  /** Such as `alfa-romeo`. Stored in the database. */
  id: string;
  name: string;
  /** The section of the A–Z directory; `#` for "Other brand". */
  letter: string;
  tier: Rarity;
  aliases: string[];
  /** In alphabetical order. */
  readonly models: CatalogModel[];
}

export interface ResolvedModel {
  /** Null for an unknown model and for free text. */
  modelId: string | null;
  /** The catalog's spelling, else the free text. */
  modelName: string | null;
  /** Equal for all spellings of one model. Empty only for an unknown model. */
  modelKey: string;
}

export const OTHER_BRAND_ID = 'other';

const OTHER_BRAND: CatalogBrand = {
  id: OTHER_BRAND_ID,
  name: 'Other brand',
  letter: '#',
  tier: 'common',
  aliases: [],
  models: [],
};

function parseNames(namesByTier: NamesByTier): { name: string; aliases: string[]; tier: Rarity }[] {
  return RARITY_TIERS.flatMap((tier) =>
    (namesByTier[tier]?.split(',') ?? []).map((entry) => {
      const [name = '', ...aliases] = entry.split('|').map((spelling) => spelling.trim());
      return { name, aliases, tier };
    }),
  );
}

function compareIds(first: { id: string }, second: { id: string }): number {
  return first.id < second.id ? -1 : 1;
}

function buildModels(brandId: string, definition: BrandDefinition): CatalogModel[] {
  return parseNames(definition.models)
    .map((model) => ({
      ...model,
      id: `${brandId}/${buildSlug(model.name)}`,
      brandId,
      trims: parseNames(definition.trims?.[model.name] ?? {}).map(({ name, tier }) => ({ name, tier })),
    }))
    .sort(compareIds);
}

function buildBrand(definition: BrandDefinition): CatalogBrand {
  const id = buildSlug(definition.name);
  let models: CatalogModel[] | undefined;
  return {
    id,
    name: definition.name,
    letter: id.charAt(0).toUpperCase(),
    tier: definition.tier,
    aliases: definition.aliases ?? [],
    // Parsed on first use, so that the app does not parse every model at start-up.
    get models() {
      return (models ??= buildModels(id, definition));
    },
  };
}

function indexByNameKey<Item extends { name: string; aliases: string[] }>(items: Item[]): Map<string, Item> {
  return new Map(items.flatMap((item) => [item.name, ...item.aliases].map((name) => [buildNameKey(name), item])));
}

const brands = [...BRAND_DEFINITIONS.map(buildBrand).sort(compareIds), OTHER_BRAND];
const brandsById = new Map(brands.map((brand) => [brand.id, brand]));
const brandsByNameKey = indexByNameKey(brands);
const modelIndexesByBrandId = new Map<string, Map<string, CatalogModel>>();

/** Lists the brands in alphabetical order, with "Other brand" last. */
export function listBrands(): CatalogBrand[] {
  return [...brands];
}

export function findBrand(brandId: string): CatalogBrand | undefined {
  return brandsById.get(brandId);
}

/** Returns "Other brand" for a `brandId` that this version of the catalog lacks. */
export function getBrandName(brandId: string): string {
  return (findBrand(brandId) ?? OTHER_BRAND).name;
}

/** Finds a brand by name or alias, ignoring case, accents, spaces and punctuation. */
export function findBrandByName(text: string): CatalogBrand | undefined {
  return brandsByNameKey.get(buildNameKey(text));
}

/** Finds a model of `brandId` by name or alias, ignoring case, accents, spaces and punctuation. */
export function findModel(brandId: string, modelText: string): CatalogModel | undefined {
  const brand = findBrand(brandId);
  if (!brand) return undefined;

  const modelIndex = modelIndexesByBrandId.get(brandId) ?? indexByNameKey(brand.models);
  modelIndexesByBrandId.set(brandId, modelIndex);
  return modelIndex.get(buildNameKey(modelText));
}

/** Converts typed model text to the values that a spot stores. */
export function resolveModel(brandId: string, modelText: string | null): ResolvedModel {
  const text = modelText?.trim();
  if (!text) return { modelId: null, modelName: null, modelKey: '' };

  const model = findModel(brandId, text);
  if (model) return { modelId: model.id, modelName: model.name, modelKey: buildNameKey(model.name) };

  // Text without a letter or digit has an empty name key, which would mean an unknown model.
  return { modelId: null, modelName: text, modelKey: buildNameKey(text) || text };
}

export const brandIdSchema = z
  .string('Choose a brand')
  .refine((brandId) => brandsById.has(brandId), 'Choose a brand from the list');
