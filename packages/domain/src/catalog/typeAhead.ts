import { distance } from 'fastest-levenshtein';
import { findBrand, findModel, listBrands, type CatalogBrand, type CatalogModel, type CatalogTrim } from './catalog';
import { buildNameKey } from './nameKeys';

/** The brands that a picker offers before the user types. */
export const POPULAR_BRAND_IDS: readonly string[] = [
  'porsche',
  'ferrari',
  'lamborghini',
  'bmw',
  'mercedes-benz',
  'audi',
  'mclaren',
  'aston-martin',
  'volkswagen',
  'ford',
  'toyota',
  'alfa-romeo',
];

/** Lower ranks are listed first. */
const MATCH_RANKS = { exact: 0, prefix: 1, wordPrefix: 2, substring: 3, typo: 4, none: 5 };
const MIN_TYPO_QUERY_LENGTH = 4;
const MIN_TWO_TYPO_QUERY_LENGTH = 7;

type NamedItem = Pick<CatalogBrand, 'name' | 'aliases'>;

/** Digits are never treated as typos: 2008 and 3008 are different models. */
export function isTypoOf(queryKey: string, nameKey: string): boolean {
  if (queryKey.length < MIN_TYPO_QUERY_LENGTH || /\d/.test(queryKey)) return false;
  const maxDistance = queryKey.length < MIN_TWO_TYPO_QUERY_LENGTH ? 1 : 2;
  return distance(queryKey, nameKey) <= maxDistance || distance(queryKey, nameKey.slice(0, queryKey.length)) <= 1;
}

function rankName(name: string, queryKey: string): number {
  const nameKey = buildNameKey(name);
  if (nameKey === queryKey) return MATCH_RANKS.exact;
  if (nameKey.startsWith(queryKey)) return MATCH_RANKS.prefix;
  if (name.split(/[\s-]/).some((word) => buildNameKey(word).startsWith(queryKey))) return MATCH_RANKS.wordPrefix;
  if (nameKey.includes(queryKey)) return MATCH_RANKS.substring;
  return isTypoOf(queryKey, nameKey) ? MATCH_RANKS.typo : MATCH_RANKS.none;
}

/** Aliases are not shown, so a match in the middle of one would look like an error. */
function rankItem({ name, aliases }: NamedItem, queryKey: string): number {
  const aliasRanks = aliases.map((alias) => rankName(alias, queryKey)).filter((rank) => rank !== MATCH_RANKS.substring);
  return Math.min(rankName(name, queryKey), ...aliasRanks);
}

function searchByName<Item extends NamedItem>(items: Item[], query: string): Item[] {
  const queryKey = buildNameKey(query);
  if (!queryKey) return [...items];

  const matches = items
    .map((item) => ({ item, rank: rankItem(item, queryKey) }))
    .filter(({ rank }) => rank !== MATCH_RANKS.none)
    .sort((first, second) => first.rank - second.rank);

  // A query that matches as typed has no typo.
  const literalMatches = matches.filter(({ rank }) => rank !== MATCH_RANKS.typo);
  return (literalMatches.length > 0 ? literalMatches : matches).map(({ item }) => item);
}

/** Lists the brands that match `query`, best first. An empty `query` matches every brand. */
export function searchBrands(query: string): CatalogBrand[] {
  return searchByName(listBrands(), query);
}

/** Lists the models of `brandId` that match `query`, best first. An empty `query` matches every model. */
export function searchModels(brandId: string, query: string): CatalogModel[] {
  return searchByName(findBrand(brandId)?.models ?? [], query);
}

/** Lists the trims of a catalog model, lowest tier first. Free text and an unknown model have none. */
export function listTrims(brandId: string, modelText: string | null): CatalogTrim[] {
  return findModel(brandId, modelText ?? '')?.trims ?? [];
}
