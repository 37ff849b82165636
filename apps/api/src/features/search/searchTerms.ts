import { isTypoOf } from '@carspotting/domain/catalog/typeAhead';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { buildLexeme } from '../../services/search/searchVector';

const MAX_WORD_COUNT = 10;

/** Splits typed text into lexemes: `#V8, Citroën` gives `v8` and `citroen`. */
export function splitSearchWords(text: string): string[] {
  const words = text.split(/[^\p{L}\p{M}\p{N}+]+/u).map(buildLexeme);
  return words.filter((word) => word !== '').slice(0, MAX_WORD_COUNT);
}

/**
 * Builds `tsquery` text that requires each of `words`: as a prefix, as a prefix together with the word before it
 * (`mc laren`), or as one of the `knownWords` that it misspells.
 */
export function buildTextQuery(words: string[], knownWords: string[] = []): string {
  const terms = words.map((word, index) => {
    const prefixes = index === 0 ? [word] : [word, buildLexeme(`${words[index - 1]}${word}`)];
    const corrections = knownWords.filter((knownWord) => isTypoOf(word, knownWord));
    return `(${[...prefixes.map((prefix) => `${prefix}:*`), ...corrections].join(' | ')})`;
  });
  return terms.join(' & ');
}

/**
 * Lists the lexemes that resemble one of `words`. There is no limit, and a correction matches only a spot with
 * exactly that lexeme, so a lexeme of an invisible spot cannot change what a search returns.
 */
export async function listSimilarWords(db: Database, words: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('searchWord')
    .select('word')
    .where((eb) => eb.or(words.map((word) => sql<SqlBool>`word % ${word}`)))
    .execute();
  return rows.map((row) => row.word);
}

/** Deletes the lexemes that no spot has any longer. */
export async function deleteUnusedSearchWords(db: Database): Promise<void> {
  await sql`
    delete from "searchWord"
    where not exists (
      select from spot, unnest(tsvector_to_array(spot."searchVector")) as lexeme where lexeme = "searchWord".word
    )
  `.execute(db);
}
