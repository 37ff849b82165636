import { isTypoOf } from '@carspotting/domain/catalog/typeAhead';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { buildLexeme } from '../../services/search/searchVector';

const MAX_WORD_COUNT = 10;

/** Matches a spot with a lexeme that starts with one of `prefixes` or equals one of `lexemes`. */
export interface SearchTerm {
  prefixes: string[];
  lexemes: string[];
}

/** Splits typed text into lexemes: `#V8, Citroën` gives `v8` and `citroen`. */
export function splitSearchWords(text: string): string[] {
  const words = text.split(/[^\p{L}\p{M}\p{N}+]+/u).map(buildLexeme);
  return words.filter((word) => word !== '').slice(0, MAX_WORD_COUNT);
}

/**
 * Builds a term for each of `words`, which matches the word as a prefix, as a prefix together with the word before it
 * (`mc laren`), or one of the `knownWords` that it misspells.
 */
export function buildSearchTerms(words: string[], knownWords: string[] = []): SearchTerm[] {
  return words.map((word, index) => ({
    prefixes: index === 0 ? [word] : [word, buildLexeme(`${words[index - 1]}${word}`)],
    lexemes: knownWords.filter((knownWord) => !knownWord.startsWith(word) && isTypoOf(word, knownWord)),
  }));
}

/** Builds `tsquery` text that requires each of `terms`, with `lexemeStart` before each of their strings. */
export function formatTextQuery(terms: SearchTerm[], lexemeStart = ''): string {
  const quoteLexeme = (lexeme: string) => `'${lexemeStart}${lexeme.replace(/['\\]/g, '\\$&')}'`;
  return terms
    .map(({ prefixes, lexemes }) => [
      ...prefixes.map((prefix) => `${quoteLexeme(prefix)}:*`),
      ...lexemes.map(quoteLexeme),
    ])
    .map((alternatives) => `(${alternatives.join(' | ')})`)
    .join(' & ');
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
