import { buildMatchKey, foldText } from '../text';

/** The plus sign distinguishes models (Ka and Ka+), so it is the one symbol that a key keeps. */
function spellOutPlusSign(text: string): string {
  return text.replace(/\+/g, ' plus ');
}

/** Builds the key under which spellings of one brand, model or trim name are equal. */
export function buildNameKey(text: string): string {
  return buildMatchKey(spellOutPlusSign(text));
}

/** Builds the id form of a name: `Alfa Romeo` becomes `alfa-romeo`. */
export function buildSlug(name: string): string {
  return (foldText(spellOutPlusSign(name)).match(/[a-z0-9]+/g) ?? []).join('-');
}

/** Splits `text` into lower-case runs of letters and runs of digits: `GT3 RS` becomes `gt`, `3`, `rs`. */
export function splitTokens(text: string): string[] {
  return foldText(spellOutPlusSign(text)).match(/\p{L}+|\p{N}+/gu) ?? [];
}

/** Returns true when consecutive tokens of `text` spell `name`: `GT3 RS Weissach` contains `gt3rs`, but not `S`. */
export function containsName(text: string, name: string): boolean {
  const nameKey = buildNameKey(name);
  const tokens = splitTokens(text);
  return tokens.some((_token, startIndex) => {
    let key = '';
    for (const token of tokens.slice(startIndex)) {
      key += token;
      if (key.length >= nameKey.length) break;
    }
    return key === nameKey;
  });
}
