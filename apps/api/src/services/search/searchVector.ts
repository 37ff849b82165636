import { findBrand, findModel, OTHER_BRAND_ID } from '@carspotting/domain/catalog/catalog';
import { buildNameKey, splitTokens } from '@carspotting/domain/catalog/nameKeys';

const MAX_LEXEME_LENGTH = 40;

export interface SearchableFields {
  brandId: string;
  modelName: string | null;
  trim: string | null;
  tags: string[];
}

/** Returns only letters and digits, so that a lexeme is never `tsvector` or `tsquery` syntax. */
export function buildLexeme(text: string): string {
  return [...buildNameKey(text)].slice(0, MAX_LEXEME_LENGTH).join('');
}

/** Lists each token, alone and joined with all that follow: `GT3 RS` gives `gt`, `gt3rs`, `3`, `3rs` and `rs`. */
function listPhraseLexemes(phrase: string): string[] {
  const tokens = splitTokens(phrase);
  return tokens.flatMap((token, index) => [token, tokens.slice(index).join('')]).map(buildLexeme);
}

/** Builds the `tsvector` text of a spot. A prefix of a lexeme matches, so spacing in the query does not matter. */
export function buildSearchVector({ brandId, modelName, trim, tags }: SearchableFields): string {
  const brand = brandId === OTHER_BRAND_ID ? undefined : findBrand(brandId);
  // Longer aliases name a part of the range: `Mercedes-AMG` and `Range Rover` must not find the whole brand.
  const brandAliases = brand?.aliases.filter((alias) => !/[\s-]/.test(alias)) ?? [];
  const modelAliases = findModel(brandId, modelName ?? '')?.aliases ?? [];
  const fullName = [brand?.name, modelName, trim].join(' ');
  const phrases = [fullName, brand?.name ?? '', modelName ?? '', ...brandAliases, ...modelAliases, ...tags];
  return [...new Set(phrases.flatMap(listPhraseLexemes))].join(' ');
}
