import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** A grapheme cluster can hold any number of combining marks, so the UTF-16 length has a limit too. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;
const LONE_SURROGATE_PATTERN = /\p{Surrogate}/u;

/** Counts grapheme clusters, which is what users see as characters. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns false for text that PostgreSQL cannot store unchanged: NUL and lone surrogates. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text);
}

/** Builds the schema of user-typed text: trimmed, NFC-normalised and at most `maxLength` grapheme clusters. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine(isStorableText, 'This text has a character that can’t be saved')
    .refine(
      (text) => text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER && countCharacters(text) <= maxLength,
      `Use at most ${maxLength.toLocaleString('en-GB')} characters`,
    );
}

/** Like `buildTextSchema`, with each run of whitespace replaced by one space. */
export function buildSingleLineSchema(maxLength: number): z.ZodString {
  return buildTextSchema(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

/** Lower-cases `text` and removes its accents: `Citroën` becomes `citroen`. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Builds a comparison key that ignores case, accents, spaces and punctuation: `GT3-RS` becomes `gt3rs`. */
export function buildMatchKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
}
