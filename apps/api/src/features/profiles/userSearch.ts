import { foldText } from '@carspotting/domain/text';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { PAGE_SIZE } from '../../http/pagination';
import { buildListedUser, selectListedUsers, type ListedUser } from '../../services/users/listedUsers';
import type { Viewer } from '../../services/viewer';

/** A shorter term has no trigram to look up. */
const MIN_SUBSTRING_TERM_LENGTH = 3;
/** A shorter term has so few trigrams that the index returns thousands of false candidates. */
const MIN_FUZZY_TERM_LENGTH = 4;

/** Keeps only what a handle can hold: `@Apex Hunter` becomes `apex_hunter`. */
function normalizeTerm(query: string): string {
  return foldText(query)
    .replace(/[^a-z0-9_\s.-]/g, '')
    .trim()
    .replace(/[\s.-]+/g, '_');
}

/** Returns the best matches: handles that start with the term, shortest first, then those that contain or resemble it. */
export async function searchUsers(db: Database, { viewerId, publicUrl }: Viewer, query: string): Promise<ListedUser[]> {
  const term = normalizeTerm(query);
  if (term === '') return [];

  const users = selectListedUsers(db, viewerId);
  const escapedTerm = term.replaceAll('_', '\\_');
  const rows = await users
    .where('user.handle', 'like', `${escapedTerm}%`)
    .orderBy(sql`length(handle)`)
    .orderBy('user.handle')
    .limit(PAGE_SIZE)
    .execute();

  // Ranking by similarity is slow for a term that thousands of handles contain, so it only fills up the page.
  if (rows.length < PAGE_SIZE && term.length >= MIN_SUBSTRING_TERM_LENGTH) {
    const isSubstringMatch = sql<SqlBool>`handle like ${`%${escapedTerm}%`}`;
    const isFuzzyMatch = sql<SqlBool>`(${isSubstringMatch} or handle % ${term} or ${term} <% handle)`;
    const similarRows = await users
      .where(term.length < MIN_FUZZY_TERM_LENGTH ? isSubstringMatch : isFuzzyMatch)
      .where('user.handle', 'not like', `${escapedTerm}%`)
      .orderBy(sql`similarity(handle, ${term})`, 'desc')
      .orderBy('user.handle')
      .limit(PAGE_SIZE - rows.length)
      .execute();
    rows.push(...similarRows);
  }
  return rows.map((row) => buildListedUser(publicUrl, row));
}
