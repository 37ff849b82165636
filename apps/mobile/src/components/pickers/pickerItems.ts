import { findBrand, findModel, OTHER_BRAND_ID, type CatalogBrand } from '@carspotting/domain/catalog/catalog';
import { POPULAR_BRAND_IDS, searchBrands, searchModels } from '@carspotting/domain/catalog/typeAhead';
import { spotFieldSchemas } from '@carspotting/domain/spotFields';

export interface HeadingItem {
  type: 'heading';
  key: string;
  title: string;
}

export type BrandItem =
  | HeadingItem
  | { type: 'any'; key: string }
  | { type: 'brand'; key: string; brand: CatalogBrand }
  | { type: 'grid'; key: string; brands: CatalogBrand[] };

export type ModelItem =
  | HeadingItem
  | { type: 'none'; key: string }
  | { type: 'model' | 'freeText'; key: string; name: string }
  | { type: 'error'; key: string; message: string };

function buildSection<Item>(title: string, items: Item[]): (HeadingItem | Item)[] {
  return items.length === 0 ? [] : [{ type: 'heading', key: `heading:${title}`, title }, ...items];
}

function findBrands(brandIds: readonly string[]): CatalogBrand[] {
  return brandIds.flatMap((brandId) => findBrand(brandId) ?? []);
}

function buildBrandItem(brand: CatalogBrand): BrandItem {
  return { type: 'brand', key: brand.id, brand };
}

function buildBrandGrid(title: string, brandIds: readonly string[]): BrandItem[] {
  const brands = findBrands(brandIds);
  return buildSection<BrandItem>(title, brands.length === 0 ? [] : [{ type: 'grid', key: title, brands }]);
}

/** Without a `query`: recent brands, popular brands, then A–Z. With one: the matches, then "Other brand". */
export function listBrandItems(query: string, recentBrandIds: string[], hasAnyOption: boolean): BrandItem[] {
  const brands = searchBrands(query);
  if (query.trim() !== '') {
    return findBrands([...new Set([...brands.map(({ id }) => id), OTHER_BRAND_ID])]).map(buildBrandItem);
  }
  const letters = [...new Set(brands.map(({ letter }) => letter))];
  return [
    ...(hasAnyOption ? [{ type: 'any' as const, key: 'any' }] : []),
    ...buildBrandGrid('Recent', recentBrandIds),
    ...buildBrandGrid('Popular', POPULAR_BRAND_IDS),
    ...letters.flatMap((letter) =>
      buildSection(letter, brands.filter((brand) => brand.letter === letter).map(buildBrandItem)),
    ),
  ];
}

function listFreeTextItems(brandId: string, query: string): ModelItem[] {
  if (findModel(brandId, query)) return [];
  const { data: name, error } = spotFieldSchemas.modelName.safeParse(query);
  if (name) return [{ type: 'freeText', key: 'freeText', name }];
  return [{ type: 'error', key: 'error', message: error?.issues[0]?.message ?? '' }];
}

/** Without a `query`: no model, recent models, then all models. With one: the matches, then the text as typed. */
export function listModelItems(brandId: string, query: string, recentNames: string[]): ModelItem[] {
  const models = searchModels(brandId, query).map(({ id, name }): ModelItem => ({ type: 'model', key: id, name }));
  if (query.trim() !== '') return [...models, ...listFreeTextItems(brandId, query)];
  const recentModels = recentNames.map((name): ModelItem => ({ type: 'model', key: `recent:${name}`, name }));
  return [
    { type: 'none', key: 'none' },
    ...buildSection('Recent', recentModels),
    ...buildSection('All models', models),
  ];
}
